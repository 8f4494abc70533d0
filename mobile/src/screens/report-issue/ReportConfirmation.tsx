import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StackScreen } from '../../components/common/StackScreen';
import { StorageFailureNotice } from '../../components/outbox/OutboxNotices';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OutboxItem } from '../../store/outbox-slice';

const STATUS_ICONS = {
  sending: 'send-outline',
  queued: 'clock-outline',
  sent: 'check-circle-outline',
} as const;

/** `item` is the report in the outbox, and undefined once the server has stored it. */
export function ReportConfirmation({ item }: { item?: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentStatus = useIsOnline() && !item?.hasFailed ? 'sending' : 'queued';
  const status = item ? unsentStatus : 'sent';
  const title = t(`issueReport.${status}Title`);
  useAnnouncement(title);

  return (
    <StackScreen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      {item && <StorageFailureNotice />}
      <EmptyState
        icon={STATUS_ICONS[status]}
        tone={status === 'sent' ? 'success' : 'primary'}
        title={title}
        message={t(`issueReport.${status}Message`)}
      />
    </StackScreen>
  );
}

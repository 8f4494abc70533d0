import type { AuditEvent, AuditEventType, AuditUser } from '@frostcall/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RESPONSE_STYLES } from '../../../components/alerts/response-styles';
import { IconTile } from '../../../components/common/Avatar';
import { GroupedItem } from '../../../components/common/GroupedItem';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import { formatTime } from '../../../i18n/format-time';
import type { ToneName } from '../../../theme/themes';

const EVENT_STYLES: Record<AuditEventType | 'help_closed', { icon: IconName; tone: ToneName }> = {
  drafted: { icon: 'file-document-outline', tone: 'neutral' },
  refreshed: { icon: 'weather-snowy', tone: 'neutral' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  held: { icon: 'pause', tone: 'neutral' },
  released: { icon: 'play-outline', tone: 'neutral' },
  discarded: { icon: 'trash-can-outline', tone: 'neutral' },
  expired: { icon: 'clock-outline', tone: 'neutral' },
  approved: { icon: 'check-decagram-outline', tone: 'primary' },
  sent: { icon: 'send-outline', tone: 'primary' },
  delivered: { icon: 'check-all', tone: 'success' },
  delivery_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  delivery_retried: { icon: 'refresh', tone: 'neutral' },
  reminded: { icon: 'bell-ring-outline', tone: 'primary' },
  responded: { icon: 'account-check-outline', tone: 'primary' },
  help_requested: { icon: 'lifebuoy', tone: 'danger' },
  help_acknowledged: { icon: 'account-arrow-right-outline', tone: 'primary' },
  help_resolved: { icon: 'check-circle-outline', tone: 'success' },
  help_closed: { icon: 'account-off-outline', tone: 'warning' },
};

function getUserName(t: TFunction, user: AuditUser): string {
  return user.displayName ?? t('dashboard.record.deletedAccount');
}

function describeEvent(t: TFunction, event: AuditEvent, now: Date): string {
  const { actor, subject, details } = event;
  const people = [
    actor && t('dashboard.record.actor', { name: getUserName(t, actor) }),
    subject && t('dashboard.record.subject', { name: getUserName(t, subject) }),
  ];
  return [
    people.filter(Boolean).join(' '),
    details.channelType && t(`common.deliveryType.${details.channelType}`),
    details.recipientCount !== undefined &&
      t('dashboard.record.recipients', { count: details.recipientCount }),
    details.deviceTime &&
      t('dashboard.record.deviceTime', { time: formatTime(details.deviceTime, now) }),
  ]
    .filter(Boolean)
    .join('\n');
}

interface AuditEventRowProps {
  event: AuditEvent;
  isFirst: boolean;
  isLast: boolean;
}

export const AuditEventRow = memo(function AuditEventRow({
  event,
  isFirst,
  isLast,
}: AuditEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { response, resolution } = event.details;
  const type = resolution === 'account_deleted' ? 'help_closed' : event.type;
  const { icon, tone } = response ? RESPONSE_STYLES[response] : EVENT_STYLES[type];
  const isLargeText = useIsLargeText();
  const now = new Date();
  const time = formatTime(event.createdAt, now);
  const description = describeEvent(t, event, now);
  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        title={t(response ? `common.response.${response}` : `dashboard.record.event.${type}`)}
        subtitle={isLargeText ? `${time}\n${description}`.trim() : description}
        value={isLargeText ? undefined : time}
      />
    </GroupedItem>
  );
});

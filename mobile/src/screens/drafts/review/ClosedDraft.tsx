import type { Draft, DraftText } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { EmptyState } from '../../../components/common/EmptyState';
import { StackScreen } from '../../../components/common/StackScreen';
import type { ScreenProps } from '../../../navigation/types';
import { TypedTextCard } from './TypedTextCard';

const STATUS_ICONS = {
  approved: 'send-outline',
  sent: 'check-circle-outline',
  discarded: 'trash-can-outline',
  expired: 'clock-outline',
} as const;

interface ClosedDraftProps {
  draft: Draft;
  typedTexts: DraftText[];
}

/** A draft that was approved, sent, discarded or expired. */
export function ClosedDraft({ draft, typedTexts }: ClosedDraftProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DraftReview'>['navigation']>();
  const { id, status, siteId, siteName } = draft;
  const [reusedText, setReusedText] = useState<DraftText | null>(null);
  // This runs after the guard below has lifted.
  useEffect(() => {
    if (reusedText) navigation.replace('NewMessage', { siteId, ...reusedText });
  }, [reusedText, siteId, navigation]);
  if (status === 'pending' || status === 'held') return null;

  return (
    <StackScreen
      footer={
        <Button
          label={t('drafts.closed.back')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Drafts' })}
        />
      }
    >
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`drafts.closed.${status}.title`)}
        message={t(`drafts.closed.${status}.message`, { siteName })}
        action={
          status === 'sent'
            ? {
                label: t('drafts.closed.viewAlert'),
                onPress: () => navigation.navigate('AlertDetail', { alertId: id }),
              }
            : undefined
        }
      />
      {typedTexts.map(({ title, body }, index) => (
        <TypedTextCard
          key={index}
          text={{ title, body }}
          actionLabel={t('drafts.closed.reuseText')}
          onPress={() => setReusedText({ title, body })}
        />
      ))}
      <DiscardChangesGuard hasChanges={typedTexts.length > 0 && !reusedText} />
    </StackScreen>
  );
}

import type { Draft } from '@frostcall/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { OfflineActionNotice } from '../../../components/common/QueryStates';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme/tokens';
import { formatMemberCount } from './recipient-text';
import type { DraftActions } from './useDraftActions';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

interface ReviewFooterProps {
  draft: Draft;
  memberCount: number;
  actions: DraftActions;
}

export function ReviewFooter({ draft, memberCount, actions }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isDisabled = !isOnline || actions.runningAction !== null || actions.isFinished;
  const isHeld = draft.status === 'held' && !actions.isFinished;

  return (
    <>
      <OfflineActionNotice message={t('drafts.review.offline')} />
      <Button
        label={t('drafts.review.approve', { people: formatMemberCount(memberCount) })}
        icon="send"
        disabled={isDisabled}
        onPress={actions.requestApproval}
      />
      {/* A small phone has no room for this row between the keyboard and the text. */}
      {!isKeyboardVisible && (
        <View style={styles.row}>
          <Button
            label={t(isHeld ? 'drafts.release' : 'drafts.review.hold')}
            icon={isHeld ? 'play' : 'pause'}
            variant="outlined"
            tone="neutral"
            isCompact
            isLoading={actions.runningAction === (isHeld ? 'release' : 'hold')}
            disabled={isDisabled}
            onPress={isHeld ? actions.releaseDraft : actions.holdDraft}
            style={styles.button}
          />
          <Button
            label={t('drafts.review.discard')}
            icon="trash-can-outline"
            variant="outlined"
            tone="danger"
            isCompact
            disabled={isDisabled}
            onPress={actions.requestDiscard}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

/** Replaces the actions while the form holds typed changes to an older version. */
export function OutdatedFooter({
  onShowLatestVersion,
}: {
  onShowLatestVersion: () => void;
}): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('drafts.change.title'));
  return (
    <>
      <Notice
        tone="warning"
        icon="update"
        title={t('drafts.change.title')}
        message={t('drafts.change.outdated')}
      />
      <Button label={t('drafts.change.showNewVersion')} onPress={onShowLatestVersion} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 0 },
});

import type { Draft } from '@frostcall/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { OfflineActionNotice } from '../../../components/common/QueryStates';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme/tokens';
import { formatMemberCount } from './recipient-text';
import type { DraftActions } from './useDraftActions';

function useIsActionDisabled({ runningAction, isFinished }: DraftActions): boolean {
  return !useIsOnline() || runningAction !== null || isFinished;
}

interface ReviewFooterProps extends PropsWithChildren {
  memberCount: number;
  actions: DraftActions;
}

export function ReviewFooter({ memberCount, actions, children }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsActionDisabled(actions);
  const isLargeText = useIsLargeText();
  const label = t('drafts.review.approve', { people: formatMemberCount(memberCount) });
  return (
    <>
      <OfflineActionNotice message={t('drafts.review.offline')} />
      <Button
        // The confirmation repeats the count that the short label leaves out.
        label={isLargeText ? t('drafts.review.approveShort') : label}
        aria-label={label}
        icon="send"
        disabled={isDisabled}
        onPress={actions.requestApproval}
      />
      {children}
    </>
  );
}

/** Hold or Release, and Discard. */
export function SecondaryActions({
  draft,
  actions,
}: {
  draft: Draft;
  actions: DraftActions;
}): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsActionDisabled(actions);
  const isHeld = draft.status === 'held' && !actions.isFinished;
  return (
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

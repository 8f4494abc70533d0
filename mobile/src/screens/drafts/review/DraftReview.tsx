import { isDraftStatus, type DraftDetail } from '@frostcall/contract';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { Notice } from '../../../components/common/Notice';
import { StackScreen } from '../../../components/common/StackScreen';
import { showToast } from '../../../components/common/Toast';
import { DraftTextFields } from '../DraftTextFields';
import { ApprovalSheet } from './ApprovalSheet';
import { ChannelChips } from './ChannelChips';
import { ClosedDraft } from './ClosedDraft';
import { DiscardSheet } from './DiscardSheet';
import { DraftSummary } from './DraftSummary';
import { OfficialTextRow } from './OfficialTextRow';
import { ChangedSitesNotice, OtherSites } from './OtherSites';
import { OutdatedFooter, ReviewFooter, SecondaryActions } from './ReviewFooter';
import { SaveEditHeaderButton } from './SaveEditHeaderButton';
import { SourceChangeNotice } from './SourceChangeNotice';
import { TypedTextCard } from './TypedTextCard';
import { useDraftActions } from './useDraftActions';
import { useDraftForm } from './useDraftForm';
import { useIsFooterCompact } from './useIsFooterCompact';
import { includesVersion, useRecipients } from './useRecipients';

interface DraftReviewProps {
  latestDraft: DraftDetail;
  staleDataNotice: ReactNode;
}

export function DraftReview({ latestDraft, staleDataNotice }: DraftReviewProps): ReactElement {
  const { t } = useTranslation();
  const draftForm = useDraftForm(latestDraft);
  const recipients = useRecipients(latestDraft, draftForm);
  const actions = useDraftActions(draftForm, recipients);
  const isFooterCompact = useIsFooterCompact();
  const { draft, hasChanges, hasTextChanges, replacedTexts, versionChange } = draftForm;

  // The lead's own request also produces a new version or status, which can arrive before its response.
  const isIdle = !actions.runningAction && !actions.isFinished;
  const isClosed = isIdle && !isDraftStatus(latestDraft.status);
  const isOutdated = isIdle && !isClosed && draftForm.isOutdated;
  // While the lead is typing or confirming, a newer version waits until they ask for it.
  const shouldShowLatestVersion = isOutdated && !hasChanges && !actions.openSheet;

  function showLatestVersion(): void {
    actions.closeSheet();
    if (!isOutdated) return;
    draftForm.showVersion(latestDraft);
    showToast('info', t('drafts.change.shown'));
  }

  const handleNewVersion = useEffectEvent(showLatestVersion);
  useEffect(() => {
    if (shouldShowLatestVersion) handleNewVersion();
  }, [shouldShowLatestVersion, latestDraft.version]);

  if (isClosed) {
    const typedTexts = hasTextChanges ? [draftForm.values, ...replacedTexts] : replacedTexts;
    return <ClosedDraft draft={latestDraft} typedTexts={typedTexts} />;
  }

  const versionNotice = versionChange && (
    <Notice
      tone="warning"
      icon="update"
      title={t('drafts.change.title')}
      message={t(`drafts.change.${replacedTexts.length > 0 ? 'textReplaced' : versionChange}`)}
    />
  );
  const secondaryActions = <SecondaryActions draft={draft} actions={actions} />;
  const hasChangedAdditionalDraft = actions.approval?.additionalDrafts.some(
    additionalDraft => !includesVersion(recipients.relatedDrafts, additionalDraft),
  );

  return (
    <StackScreen
      footer={
        isOutdated && hasChanges ? (
          <OutdatedFooter onShowLatestVersion={showLatestVersion} />
        ) : (
          <ReviewFooter memberCount={recipients.memberCount} actions={actions}>
            {!isFooterCompact && secondaryActions}
          </ReviewFooter>
        )
      }
    >
      <SaveEditHeaderButton isEnabled={isIdle && hasChanges} onPress={actions.saveEdit} />
      {staleDataNotice}
      {versionNotice}
      <DraftSummary draft={draft} />
      <SourceChangeNotice draft={draft} />
      <DraftTextFields
        control={draftForm.form.control}
        isEditable={isIdle}
        hint={
          hasTextChanges && draft.sourceEvent
            ? t('drafts.review.editedAttribution')
            : t('drafts.review.attribution', { attribution: draft.attribution })
        }
      />
      {replacedTexts.map((text, index) => (
        <TypedTextCard
          key={index}
          text={text}
          actionLabel={t('drafts.change.restore')}
          onPress={() => draftForm.restoreText(text)}
        />
      ))}
      <ChannelChips recipients={recipients} isDisabled={!isIdle} />
      <OtherSites recipients={recipients} />
      <OfficialTextRow draft={draft} />
      {isFooterCompact && !isOutdated && secondaryActions}

      <ApprovalSheet
        actions={actions}
        siteName={draft.siteName}
        isOutdated={isOutdated || (isIdle && Boolean(hasChangedAdditionalDraft))}
        onReviewChange={showLatestVersion}
      >
        {versionNotice}
        <ChangedSitesNotice drafts={recipients.changedDrafts} />
      </ApprovalSheet>
      <DiscardSheet
        actions={actions}
        siteName={draft.siteName}
        isOutdated={isOutdated}
        onReviewChange={showLatestVersion}
      />
      <DiscardChangesGuard
        hasChanges={!actions.isFinished && (hasChanges || replacedTexts.length > 0)}
        shouldClose={actions.shouldClose}
      />
    </StackScreen>
  );
}

import { isDraftStatus, type DraftContent, type RelatedDraft } from '@frostcall/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  draftsApi,
  useApproveDraftMutation,
  useDiscardDraftMutation,
  useEditDraftMutation,
  useHoldDraftMutation,
  useReleaseDraftMutation,
} from '../../../api/drafts';
import { toRequestError } from '../../../api/request-error';
import { showToast } from '../../../components/common/Toast';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch } from '../../../store/hooks';
import { formatMemberCount, getUnreachableMessage } from './recipient-text';
import type { DraftForm } from './useDraftForm';
import type { Recipients, RecipientSite } from './useRecipients';

type ActionName = 'save' | 'hold' | 'release' | 'approve' | 'discard';

/** What the confirmation shows and sends. It is fixed when the confirmation opens. */
export interface Approval extends DraftContent {
  version: number;
  additionalDrafts: RelatedDraft[];
  sites: RecipientSite[];
  memberCount: number;
}

export interface DraftActions {
  runningAction: ActionName | null;
  /** True once the review is over. */
  isFinished: boolean;
  /** True once the review is over and its sheet is hidden. iOS can strand the modal of a removed screen. */
  shouldClose: boolean;
  openSheet: 'approve' | 'discard' | null;
  /** Why the open sheet's action failed. */
  sheetError: string | undefined;
  approval: Approval | null;
  saveEdit: () => void;
  holdDraft: () => void;
  releaseDraft: () => void;
  requestApproval: () => void;
  confirmApproval: (approval: Approval) => void;
  requestDiscard: () => void;
  confirmDiscard: () => void;
  closeSheet: () => void;
  handleSheetHidden: () => void;
}

const CONFLICT_STATUS = 409;

export function useDraftActions(draftForm: DraftForm, recipients: Recipients): DraftActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { form, draft } = draftForm;
  const { id, version } = draft;
  const [editDraft] = useEditDraftMutation();
  const [approveDraft] = useApproveDraftMutation();
  const [holdDraft] = useHoldDraftMutation();
  const [releaseDraft] = useReleaseDraftMutation();
  const [discardDraft] = useDiscardDraftMutation();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [openSheet, setOpenSheet] = useState<DraftActions['openSheet']>(null);
  const [isSheetPresented, setIsSheetPresented] = useState(false);
  const [sheetError, setSheetError] = useState<string>();
  const [approval, setApproval] = useState<Approval | null>(null);

  async function handleFailure(actionName: ActionName, error: unknown): Promise<void> {
    const { status, code } = toRequestError(error);
    if (status !== CONFLICT_STATUS) {
      if (openSheet) setSheetError(getErrorMessage(error));
      else showToast('error', getErrorMessage(error));
      return;
    }
    const { data: latestDraft } = await dispatch(
      draftsApi.endpoints.getDraft.initiate(id, { subscribe: false, forceRefetch: true }),
    );
    setOpenSheet(null);
    // A draft that is no longer open has its own screen state.
    if (latestDraft && !isDraftStatus(latestDraft.status)) return;
    if (latestDraft && latestDraft.version > version) draftForm.showVersion(latestDraft);
    const isApprovalConflict = actionName === 'approve' && code === 'version_conflict';
    showToast('error', isApprovalConflict ? t('drafts.approval.conflict') : getErrorMessage(error));
  }

  function runAction(actionName: ActionName, sendRequests: () => Promise<void>): void {
    setRunningAction(actionName);
    setSheetError(undefined);
    void sendRequests()
      .catch((error: unknown) => handleFailure(actionName, error))
      .finally(() => setRunningAction(null));
  }

  /** Calls `onValid` with the form's content, or shows what is wrong with it. */
  function submitForm(onValid: (content: DraftContent) => void): void {
    const unreachableMessage = getUnreachableMessage(recipients);
    if (unreachableMessage) showToast('error', unreachableMessage);
    else void form.handleSubmit(content => onValid(content))();
  }

  async function saveContent(content: DraftContent): Promise<void> {
    draftForm.acceptOwnChange(await editDraft({ id, version, ...content }).unwrap());
    // Validation can normalize the text, and the form must match what was saved.
    form.reset(content);
  }

  function finishReview(message: string): void {
    setOpenSheet(null);
    setIsFinished(true);
    showToast('success', message);
  }

  function showSheet(sheetName: 'approve' | 'discard'): void {
    Keyboard.dismiss();
    setSheetError(undefined);
    setOpenSheet(sheetName);
    setIsSheetPresented(true);
  }

  function saveAndHold(content?: DraftContent): void {
    runAction('hold', async () => {
      if (content) await saveContent(content);
      draftForm.acceptOwnChange(await holdDraft(id).unwrap());
      // Closing the screen would lose text that the lead can still restore.
      if (draftForm.replacedTexts.length > 0) showToast('success', t('drafts.review.held'));
      else finishReview(t('drafts.review.held'));
    });
  }

  return {
    runningAction,
    isFinished,
    shouldClose: isFinished && !isSheetPresented,
    openSheet,
    sheetError,
    approval,
    saveEdit: () =>
      submitForm(content =>
        runAction('save', async () => {
          await saveContent(content);
          showToast('success', t('drafts.review.saved'));
        }),
      ),
    holdDraft: () => (draftForm.hasChanges ? submitForm(saveAndHold) : saveAndHold()),
    releaseDraft: () =>
      runAction('release', async () => {
        draftForm.acceptOwnChange(await releaseDraft(id).unwrap());
        showToast('success', t('drafts.released'));
      }),
    requestApproval: () =>
      submitForm(content => {
        const { chosenChannels, selectedDrafts, sites, memberCount } = recipients;
        setApproval({
          ...content,
          channels: chosenChannels,
          version,
          additionalDrafts: selectedDrafts,
          sites,
          memberCount,
        });
        showSheet('approve');
      }),
    confirmApproval: ({ sites, memberCount, additionalDrafts, ...content }) =>
      runAction('approve', async () => {
        const references = additionalDrafts.map(other => ({
          id: other.id,
          version: other.version,
        }));
        await approveDraft({ id, ...content, additionalDrafts: references }).unwrap();
        finishReview(t('drafts.approval.approved', { people: formatMemberCount(memberCount) }));
      }),
    requestDiscard: () => showSheet('discard'),
    confirmDiscard: () =>
      runAction('discard', async () => {
        await discardDraft(id).unwrap();
        finishReview(t('drafts.review.discarded'));
      }),
    closeSheet() {
      // A request in flight cannot be cancelled, so its sheet stays until it has answered.
      if (!runningAction) setOpenSheet(null);
    },
    handleSheetHidden: () => setIsSheetPresented(false),
  };
}

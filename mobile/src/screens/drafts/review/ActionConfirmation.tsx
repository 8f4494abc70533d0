import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { DraftActions } from './useDraftActions';

export interface ConfirmationState {
  actions: DraftActions;
  /** True when a draft that the action applies to changed after the sheet opened. */
  isOutdated: boolean;
  onReviewChange: () => void;
}

interface ActionConfirmationProps extends ConfirmationState, PropsWithChildren {
  actionName: 'approve' | 'discard';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** The confirmation of a final action. It cannot be confirmed while offline or outdated. */
export function ActionConfirmation({
  actionName,
  actions,
  isOutdated,
  onReviewChange,
  ...props
}: ActionConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isVisible = actions.openSheet === actionName;
  const errorMessage = isOnline ? actions.sheetError : t('errors.network_error');

  return (
    <ConfirmSheet
      {...props}
      isVisible={isVisible}
      onClose={actions.closeSheet}
      onHidden={actions.handleSheetHidden}
      isDestructive={actionName === 'discard'}
      isLoading={actions.runningAction === actionName}
      // A second tap can land here while the sheet slides away.
      isConfirmDisabled={!isVisible || !isOnline || isOutdated}
      errorMessage={isOutdated ? t('drafts.approval.outdated') : errorMessage}
      {...(isOutdated && {
        cancelLabel: t('drafts.approval.reviewChange'),
        onClose: onReviewChange,
      })}
    />
  );
}

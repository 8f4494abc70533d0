import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionConfirmation, type ConfirmationState } from './ActionConfirmation';

export function DiscardSheet({
  siteName,
  ...state
}: ConfirmationState & { siteName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionConfirmation
      {...state}
      actionName="discard"
      title={t('drafts.discard.title')}
      message={t('drafts.discard.message', { siteName })}
      confirmLabel={t('drafts.discard.confirm')}
      cancelLabel={t('drafts.discard.cancel')}
      onConfirm={state.actions.confirmDiscard}
    />
  );
}

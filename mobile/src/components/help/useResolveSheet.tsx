import type { HelpRequest } from '@frostcall/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolveHelpRequestMutation } from '../../api/check-ins';
import { getErrorMessage } from '../../i18n/error-message';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { showToast } from '../common/Toast';

/** The confirmation for Resolve. The list renders it, because the request's row disappears. */
export function useResolveSheet(): {
  openResolveSheet: (request: HelpRequest) => void;
  resolveSheet: ReactElement | null;
} {
  const { t } = useTranslation();
  const [request, setRequest] = useState<HelpRequest>();
  const [isVisible, setIsVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resolveHelpRequest, { isLoading }] = useResolveHelpRequestMutation();

  const openResolveSheet = useCallback((selectedRequest: HelpRequest) => {
    setRequest(selectedRequest);
    setErrorMessage(undefined);
    setIsVisible(true);
  }, []);

  async function handleConfirm(helpRequestId: string): Promise<void> {
    const { error } = await resolveHelpRequest(helpRequestId);
    if (error) return setErrorMessage(getErrorMessage(error));
    setIsVisible(false);
    showToast('success', t('dashboard.help.resolved'));
  }

  const resolveSheet = request ? (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('dashboard.help.resolveTitle')}
      message={t('dashboard.help.resolveMessage', { name: request.displayName })}
      confirmLabel={t('dashboard.help.resolveConfirm')}
      isLoading={isLoading}
      errorMessage={errorMessage}
      onConfirm={() => void handleConfirm(request.id)}
      onClose={() => setIsVisible(false)}
    />
  ) : null;
  return { openResolveSheet, resolveSheet };
}

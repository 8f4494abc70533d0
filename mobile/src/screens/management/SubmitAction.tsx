import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { OfflineActionNotice } from '../../components/common/QueryStates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';

/** A footer's main button, below the reason why it is disabled or why its last request failed. */
export function SubmitAction({
  error,
  disabled,
  ...props
}: ButtonProps & { error?: unknown }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineActionNotice />
      {error && isOnline ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      <Button {...props} disabled={disabled || !isOnline} />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import type { IconName } from '../../components/common/Icon';
import { showToast } from '../../components/common/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';

interface ConfirmedActionProps {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  successMessage: string;
  isDestructive: boolean;
  disabled?: boolean;
  sendRequest: () => Promise<unknown>;
  /** Called once the sheet is hidden, because iOS can strand the modal of a removed screen. */
  onSuccess?: () => void;
}

/** A button that asks in a sheet, sends its request, and shows a failure in that sheet. */
export function ConfirmedAction({
  label,
  icon,
  successMessage,
  disabled,
  sendRequest,
  onSuccess,
  ...sheetProps
}: ConfirmedActionProps): ReactElement {
  const isOnline = useIsOnline();
  const [phase, setPhase] = useState<'closed' | 'asking' | 'sending' | 'succeeded'>('closed');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAction(): Promise<void> {
    setPhase('sending');
    setErrorMessage(undefined);
    try {
      await sendRequest();
      setPhase('succeeded');
      showToast('success', successMessage);
    } catch (error) {
      setPhase('asking');
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="outlined"
        tone={sheetProps.isDestructive ? 'danger' : 'primary'}
        disabled={disabled || !isOnline}
        onPress={() => {
          setErrorMessage(undefined);
          setPhase('asking');
        }}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={phase === 'asking' || phase === 'sending'}
        confirmLabel={label}
        isLoading={phase === 'sending'}
        errorMessage={errorMessage}
        isConfirmDisabled={phase === 'succeeded'}
        onConfirm={() => void confirmAction()}
        onClose={() => {
          if (phase === 'asking') setPhase('closed');
        }}
        onHidden={() => {
          if (phase === 'succeeded') onSuccess?.();
        }}
      />
    </>
  );
}

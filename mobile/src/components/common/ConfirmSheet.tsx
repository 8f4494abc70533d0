import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  errorMessage,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...props}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            tone="neutral"
            onPress={props.onClose}
          />
        </>
      }
    />
  );
}

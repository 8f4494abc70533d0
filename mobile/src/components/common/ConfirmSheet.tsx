import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsLargeText } from './useIsLargeText';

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
  const isLargeText = useIsLargeText();
  // One row of buttons leaves room for a field above the keyboard.
  const isSingleRow = useIsKeyboardVisible() && !isLargeText;
  return (
    <BottomSheet
      {...props}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <View style={[styles.buttons, isSingleRow && styles.singleRow]}>
            <Button
              label={confirmLabel}
              tone={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
              style={isSingleRow && styles.fill}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="outlined"
              tone="neutral"
              onPress={props.onClose}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  singleRow: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
});

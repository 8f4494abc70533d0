import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { fonts, radius, sizes, spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept and fails validation, so a paste is never cut. */
  characterLimit?: number;
  /** A control at the end of the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = props.value?.length ?? 0;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="secondary" weight="medium" color="secondary" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={length > characterLimit ? 'danger' : 'caption'}>
            {t('common.characterCount', { length, maxLength: characterLimit })}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.caption}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A `TextField` bound to one field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primaryFill },
  invalid: { borderColor: colors.dangerFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
}));

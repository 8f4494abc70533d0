import { LIMITS } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { FormTextField, type TextFieldProps } from '../../components/common/TextField';

interface FieldProps<Values extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={t(isNew ? 'auth.newPassword' : 'auth.password')}
      hint={isNew ? t('auth.passwordHint', { count: LIMITS.passwordMinLength }) : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          color="caption"
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

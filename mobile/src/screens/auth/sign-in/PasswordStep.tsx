import { passwordFormSchema } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toRequestError } from '../../../api/request-error';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/session-thunks';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, spacing } from '../../../theme/tokens';
import { AuthHeading } from '../AuthHeading';
import { PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';

interface PasswordStepProps {
  email: string;
  onChangeEmail: () => void;
  onForgotPassword: () => void;
  onNotSetUp: () => void;
}

export function PasswordStep({
  email,
  onChangeEmail,
  onForgotPassword,
  onNotSetUp,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, formState } = useSchemaForm(passwordFormSchema, {
    defaultValues: { password: '' },
  });

  function showError(error: unknown): void {
    const { code } = toRequestError(error);
    if (code === 'not_set_up') return onNotSetUp();
    setError(code === 'invalid_credentials' ? 'password' : 'root', {
      message: getErrorMessage(error),
    });
  }

  const submitForm = (): void =>
    void handleSubmit(({ password }) => dispatch(signIn({ email, password })).catch(showError))();

  return (
    <>
      <AuthHeading title={t('auth.passwordStep.title')} />
      <View style={styles.emailRow}>
        <Text color="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
          {email}
        </Text>
        <IconButton
          icon="pencil-outline"
          size={20}
          label={t('auth.passwordStep.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
      <PasswordField control={control} name="password" autoFocus onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.signIn')} formState={formState} onPress={submitForm} />
      <Button
        label={t('auth.passwordStep.forgotPassword')}
        variant="text"
        style={styles.forgotButton}
        onPress={onForgotPassword}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.base,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  email: { flex: 1 },
  // Cancels the layout's gap before the next text button.
  forgotButton: { marginBottom: -spacing.md },
}));

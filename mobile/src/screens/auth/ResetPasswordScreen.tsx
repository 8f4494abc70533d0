import { passwordResetSchema } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/request-error';
import { Button } from '../../components/common/Button';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../i18n/error-message';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { resetPassword } from '../../store/session-thunks';
import { AccountSwitchNotice } from './AccountSwitchNotice';
import { AuthHeading, AuthOutcome } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { PasswordField } from './fields';
import { LeaveButton } from './LeaveButton';
import { SubmitButton } from './SubmitButton';

const formSchema = passwordResetSchema.omit({ token: true });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { token } = route.params;
  const [invalidToken, setInvalidToken] = useState<string>();
  const { control, handleSubmit, setError, formState } = useSchemaForm(formSchema, {
    defaultValues: { password: '' },
  });

  function showError(error: unknown): void {
    if (toRequestError(error).code === 'reset_link_invalid') setInvalidToken(token);
    else setError('root', { message: getErrorMessage(error) });
  }

  const submitForm = (): void =>
    void handleSubmit(({ password }) =>
      dispatch(resetPassword({ token, password })).catch(showError),
    )();

  if (token === invalidToken) {
    return (
      <AuthLayout>
        <AuthOutcome
          icon="link-variant-off"
          title={t('auth.reset.invalidTitle')}
          message={t('errors.reset_link_invalid')}
        />
        <Button
          label={t('auth.reset.requestAgain')}
          onPress={() => navigation.replace('ForgotPassword')}
        />
        <LeaveButton />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout>
      <AuthHeading title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <AccountSwitchNotice />
      <PasswordField isNew control={control} name="password" onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.reset.save')} formState={formState} onPress={submitForm} />
      <LeaveButton />
    </AuthLayout>
  );
}

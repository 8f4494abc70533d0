import { emailFormSchema, PASSWORD_RESET_LIFETIME_MINUTES } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetEmail } from '../../api/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../i18n/error-message';
import type { ScreenProps } from '../../navigation/types';
import { useRuntime } from '../../runtime/runtime';
import { AuthHeading, AuthOutcome } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import { LeaveButton } from './LeaveButton';
import { SubmitButton } from './SubmitButton';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useRuntime();
  const [sentEmail, setSentEmail] = useState<string>();
  const { control, handleSubmit, setError, formState } = useSchemaForm(emailFormSchema, {
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = (): void =>
    void handleSubmit(({ email }) =>
      requestResetEmail(apiClient, email).then(
        () => setSentEmail(email),
        (error: unknown) => setError('root', { message: getErrorMessage(error) }),
      ),
    )();

  if (sentEmail) {
    return (
      <AuthLayout>
        <AuthOutcome
          icon="email-check-outline"
          tone="success"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sentMessage', {
            email: sentEmail,
            count: PASSWORD_RESET_LIFETIME_MINUTES,
          })}
        />
        <LeaveButton variant="filled" />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout>
      <AuthHeading title={t('auth.forgot.title')} message={t('auth.forgot.message')} />
      <EmailField control={control} name="email" onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.forgot.send')} formState={formState} onPress={submitForm} />
      <LeaveButton />
    </AuthLayout>
  );
}

import { passwordFormSchema } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch } from '../../../store/hooks';
import { unlockWithPassword } from '../../../store/session-lock-thunks';
import { PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';

export function PasswordUnlockForm({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, formState } = useSchemaForm(passwordFormSchema, {
    defaultValues: { password: '' },
  });

  function showError(error: unknown): void {
    if (toRequestError(error).code === 'invalid_credentials') {
      setError('password', { message: t('auth.lock.wrongPassword') });
    } else setError('root', { message: getErrorMessage(error) });
  }

  function submitForm(): void {
    // The keyboard's Go key stays active, and a repeat would count one mistake twice.
    if (formState.isSubmitting) return;
    void handleSubmit(({ password }) =>
      dispatch(unlockWithPassword(password)).then(onUnlocked, showError),
    )();
  }

  return (
    <>
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <SubmitButton
        label={t('auth.lock.unlock')}
        formState={formState}
        offlineMessage={t('auth.lock.passwordNeedsConnection')}
        onPress={submitForm}
      />
    </>
  );
}

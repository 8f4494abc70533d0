import { inviteAcceptanceSchema, type Invite } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError, type RequestErrorCode } from '../../../api/request-error';
import { FormTextField } from '../../../components/common/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorMessage } from '../../../i18n/error-message';
import { useAppDispatch } from '../../../store/hooks';
import { acceptInvite } from '../../../store/session-thunks';
import { AccountSwitchNotice } from '../AccountSwitchNotice';
import { AuthHeading } from '../AuthHeading';
import { PasswordField } from '../fields';
import { LeaveButton } from '../LeaveButton';
import { SubmitButton } from '../SubmitButton';
import { isInviteRefusal } from './InviteProblem';

const formSchema = inviteAcceptanceSchema.omit({ token: true });

interface AcceptInviteFormProps {
  token: string;
  invite: Invite;
  onRefused: (code: RequestErrorCode) => void;
}

export function AcceptInviteForm({
  token,
  invite,
  onRefused,
}: AcceptInviteFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(formSchema, {
    defaultValues: { displayName: '', password: '' },
  });

  function showError(error: unknown): void {
    const { code } = toRequestError(error);
    if (isInviteRefusal(code)) onRefused(code);
    else setError('root', { message: getErrorMessage(error) });
  }

  const submitForm = (): void =>
    void handleSubmit(values => dispatch(acceptInvite({ ...values, token })).catch(showError))();

  return (
    <>
      <AuthHeading
        title={t('auth.invite.title', { organizationName: invite.organizationName })}
        message={t(`auth.invite.${invite.role}`, { email: invite.email })}
      />
      <AccountSwitchNotice />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.invite.name')}
        hint={t('auth.invite.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.invite.password')}
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={t('auth.invite.accept')} formState={formState} onPress={submitForm} />
      <LeaveButton />
    </>
  );
}

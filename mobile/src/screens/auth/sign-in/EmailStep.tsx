import { emailFormSchema } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useAppSelector } from '../../../store/hooks';
import { selectSessionEndReason } from '../../../store/session-slice';
import { AuthHeading } from '../AuthHeading';
import { EmailField } from '../fields';

interface EmailStepProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, onContinue }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const endReason = useAppSelector(selectSessionEndReason);
  const { control, handleSubmit } = useSchemaForm(emailFormSchema, {
    defaultValues: { email: initialEmail },
  });
  const submitForm = (): void => void handleSubmit(({ email }) => onContinue(email))();

  return (
    <>
      <AuthHeading title={t('auth.signIn')} message={t('auth.emailStep.message')} />
      {endReason && endReason !== 'signed_out' && (
        <Notice
          tone={endReason === 'account_deleted' ? 'neutral' : 'warning'}
          message={t(`auth.sessionEnd.${endReason}`)}
        />
      )}
      <EmailField control={control} name="email" onSubmitEditing={submitForm} />
      <Button label={t('auth.continue')} onPress={submitForm} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { AuthOutcome } from '../AuthHeading';

interface NotSetUpStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function NotSetUpStep({ email, onChangeEmail }: NotSetUpStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AuthOutcome
        icon="domain-off"
        title={t('errors.not_set_up')}
        message={t('auth.notSetUp.detail')}
      />
      <Notice message={t('auth.notSetUp.help', { email })} />
      <Button label={t('auth.notSetUp.otherEmail')} onPress={onChangeEmail} />
    </>
  );
}

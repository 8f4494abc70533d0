import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { UnsentHelpNotice } from '../../../components/outbox/UnsentHelpNotice';
import type { ScreenProps } from '../../../navigation/types';
import { AuthLayout } from '../AuthLayout';
import { useAndroidBack } from '../useAndroidBack';
import { EmailStep } from './EmailStep';
import { InviteLinkStep } from './InviteLinkStep';
import { NotSetUpStep } from './NotSetUpStep';
import { PasswordStep } from './PasswordStep';

type Step = 'email' | 'password' | 'not_set_up' | 'invite_link';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('email');
  const [email, setEmail] = useState(route.params?.email ?? '');
  const showEmailStep = useCallback(() => setStep('email'), []);
  useAndroidBack(useIsFocused() && step !== 'email' ? showEmailStep : null);

  return (
    <AuthLayout>
      <UnsentHelpNotice />
      {step === 'email' && (
        <EmailStep
          initialEmail={email}
          onContinue={enteredEmail => {
            setEmail(enteredEmail);
            setStep('password');
          }}
        />
      )}
      {step === 'password' && (
        <PasswordStep
          email={email}
          onChangeEmail={showEmailStep}
          onForgotPassword={() => navigation.navigate('ForgotPassword', { email })}
          onNotSetUp={() => setStep('not_set_up')}
        />
      )}
      {step === 'not_set_up' && <NotSetUpStep email={email} onChangeEmail={showEmailStep} />}
      {step === 'invite_link' ? (
        <InviteLinkStep
          onContinue={token => navigation.navigate('AcceptInvite', { token })}
          onBack={showEmailStep}
        />
      ) : (
        <Button
          label={t('auth.haveInviteLink')}
          variant="text"
          onPress={() => setStep('invite_link')}
        />
      )}
    </AuthLayout>
  );
}

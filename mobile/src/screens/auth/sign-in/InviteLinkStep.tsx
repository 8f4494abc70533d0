import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { AuthHeading } from '../AuthHeading';
import { parseInviteLink } from './parse-invite-link';

interface InviteLinkStepProps {
  onContinue: (token: string) => void;
  onBack: () => void;
}

export function InviteLinkStep({ onContinue, onBack }: InviteLinkStepProps): ReactElement {
  const { t } = useTranslation();
  const [link, setLink] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const token = parseInviteLink(link);

  function submitLink(): void {
    setIsSubmitted(true);
    if (token) onContinue(token);
  }

  return (
    <>
      <AuthHeading title={t('auth.inviteLink.title')} message={t('auth.inviteLink.message')} />
      <TextField
        label={t('auth.inviteLink.label')}
        value={link}
        error={isSubmitted && !token ? t('auth.inviteLink.invalid') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onChangeText={setLink}
        onSubmitEditing={submitLink}
      />
      <Button label={t('auth.continue')} onPress={submitLink} />
      <Button label={t('auth.backToSignIn')} variant="text" onPress={onBack} />
    </>
  );
}

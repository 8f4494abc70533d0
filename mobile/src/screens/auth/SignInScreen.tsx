import { credentialsSchema } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/common/Button';
import { HeroScreen, HeroTitle } from '../../components/common/HeroScreen';
import { Notice } from '../../components/common/Notice';
import { FormTextField } from '../../components/common/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../i18n/error-message';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/session-thunks';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { control, handleSubmit, formState } = useSchemaForm(credentialsSchema, {
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials =>
    dispatch(signIn(credentials)).catch((error: unknown) =>
      setErrorMessage(getErrorMessage(error)),
    ),
  );

  return (
    <HeroScreen header={<HeroTitle title={t('common.appName')} subtitle={t('common.tagline')} />}>
      <ScrollView contentContainerStyle={{ padding: 24, gap: 16 }}>
        <FormTextField control={control} name="email" label={t('auth.email')} />
        <FormTextField
          control={control}
          name="password"
          label={t('auth.password')}
          secureTextEntry
        />
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={t('auth.signIn')}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScrollView>
    </HeroScreen>
  );
}

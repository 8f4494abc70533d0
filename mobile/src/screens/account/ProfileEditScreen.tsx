import { profileSchema } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../api/account';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { StackScreen } from '../../components/common/StackScreen';
import { FormTextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/Toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../i18n/error-message';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session-slice';
import { SubmitButton } from '../auth/SubmitButton';

export function ProfileEditScreen(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const [updateAccount, { isSuccess }] = useUpdateAccountMutation();
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(profileSchema, {
    defaultValues: { displayName: account?.user.displayName, phone: account?.user.phone ?? '' },
  });
  if (!account) return null;

  const submitForm = (): void =>
    void handleSubmit(async profile => {
      const { error } = await updateAccount(profile);
      if (error) setError('root', { message: getErrorMessage(error) });
      else showToast('success', t('account.profile.saved'));
    })();

  return (
    <StackScreen
      footer={<SubmitButton label={t('common.save')} formState={formState} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        placeholder={t('account.profile.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
      <ListGroup title={t('account.profile.managed')}>
        <ListRow icon="email-outline" title={account.user.email} subtitle={t('auth.email')} />
        <ListRow
          icon="domain"
          title={account.organization.name}
          subtitle={t(`common.role.${account.membership.role}`)}
        />
      </ListGroup>
      <DiscardChangesGuard hasChanges={formState.isDirty} shouldClose={isSuccess} />
    </StackScreen>
  );
}

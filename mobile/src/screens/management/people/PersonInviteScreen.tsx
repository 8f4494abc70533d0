import {
  INVITE_LIFETIME_DAYS,
  personInviteSchema,
  type PersonInvite,
  type Site,
} from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInvitePersonMutation } from '../../../api/people';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { FieldError } from '../../../components/common/FieldError';
import { StackScreen } from '../../../components/common/StackScreen';
import { FormTextField } from '../../../components/common/TextField';
import { showToast } from '../../../components/common/Toast';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { SitesGate } from '../SitesGate';
import { SubmitAction } from '../SubmitAction';
import { RoleField, SitesField } from './AccessFields';
import { getPersonName } from './person-display';

function InviteForm({ sites }: { sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const [invitePerson, inviteState] = useInvitePersonMutation();
  const { control, formState, handleSubmit } = useSchemaForm<PersonInvite, PersonInvite>(
    personInviteSchema,
    {
      defaultValues: {
        email: '',
        role: 'employee',
        siteIds: sites.length === 1 ? sites.map(site => site.id) : [],
      },
    },
  );
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: siteIdsField } = useController({ control, name: 'siteIds' });

  async function submitInvite(invite: PersonInvite): Promise<void> {
    const { data: person } = await invitePerson(invite);
    if (!person) return;
    showToast(
      'success',
      person.status === 'invited'
        ? t('people.invite.sent', { email: person.email })
        : t(`people.invite.alreadyMember.${person.role}`, { name: getPersonName(person) }),
    );
  }

  return (
    <StackScreen
      footer={
        <>
          <FieldError message={formState.errors.siteIds && t('people.fields.noSitesError')} />
          <SubmitAction
            label={t('people.invite.send')}
            icon="send"
            error={inviteState.error}
            isLoading={inviteState.isLoading}
            onPress={() => void handleSubmit(submitInvite)()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('people.fields.email')}
        placeholder={t('people.fields.emailPlaceholder')}
        hint={t('people.invite.emailHint', { count: INVITE_LIFETIME_DAYS })}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RoleField role={roleField.value} onChange={roleField.onChange} />
      <SitesField sites={sites} siteIds={siteIdsField.value} onChange={siteIdsField.onChange} />
      <DiscardChangesGuard hasChanges={formState.isDirty} shouldClose={inviteState.isSuccess} />
    </StackScreen>
  );
}

export function PersonInviteScreen(): ReactElement {
  return <SitesGate>{sites => <InviteForm sites={sites} />}</SitesGate>;
}

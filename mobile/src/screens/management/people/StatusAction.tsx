import type { Person } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeInviteMutation, useUpdatePersonMutation } from '../../../api/people';
import { ConfirmedAction } from '../ConfirmedAction';
import { getPersonName } from './person-display';

const ACTIONS = {
  deactivate: { icon: 'account-off-outline', isDestructive: true },
  revoke: { icon: 'email-remove-outline', isDestructive: true },
  reactivate: { icon: 'account-check-outline', isDestructive: false },
  reinvite: { icon: 'account-check-outline', isDestructive: false },
} as const;

function getActionName({ status, userId }: Person): keyof typeof ACTIONS {
  if (status === 'active') return 'deactivate';
  if (status === 'invited') return 'revoke';
  return userId ? 'reactivate' : 'reinvite';
}

interface StatusActionProps {
  person: Person;
  disabled: boolean;
  /** Called when the person has lost their access, which leaves nothing to edit. */
  onAccessRemoved: () => void;
}

/** The one change of status that applies to the person now. */
export function StatusAction({
  person,
  disabled,
  onAccessRemoved,
}: StatusActionProps): ReactElement {
  const { t } = useTranslation();
  const [updatePerson] = useUpdatePersonMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const actionName = getActionName(person);
  const action = ACTIONS[actionName];
  const name = getPersonName(person);

  function sendRequest(): Promise<unknown> {
    if (actionName === 'revoke') return revokeInvite(person.id).unwrap();
    const status = actionName === 'deactivate' ? 'deactivated' : 'active';
    return updatePerson({ id: person.id, body: { status } }).unwrap();
  }

  return (
    <ConfirmedAction
      {...action}
      label={t(`people.statusActions.${actionName}.action`)}
      title={t(`people.statusActions.${actionName}.title`, { name })}
      message={t(`people.statusActions.${actionName}.message`, { name })}
      successMessage={t(`people.statusActions.${actionName}.done`, { name })}
      disabled={disabled}
      sendRequest={sendRequest}
      onSuccess={action.isDestructive ? onAccessRemoved : undefined}
    />
  );
}

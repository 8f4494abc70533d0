import type { membershipRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { updatePerson } from './change-membership';
import { getSetupStatus } from './get-setup-status';
import { getImportProgress, importPeople } from './import/import-people';
import { invitePerson, resendInvite, revokeInvite } from './invite-person';
import { getPerson, listPeople } from './select-people';

export function createMembershipModule(context: Context): ServerModule<typeof membershipRoutes> {
  return {
    handlers: {
      listPeople: ({ caller, query }) => listPeople(context, caller, query),
      getPerson: ({ caller, params }) => getPerson(context, caller, params.id),
      invitePerson: ({ caller, body }) => invitePerson(context, caller, body),
      updatePerson: ({ caller, params, body }) => updatePerson(context, caller, params.id, body),
      resendInvite: ({ caller, params }) => resendInvite(context, caller, params.id),
      revokeInvite: ({ caller, params }) => revokeInvite(context, caller, params.id),
      importPeople: ({ caller, body, query }) => importPeople(context, caller, body, query),
      getImportProgress: ({ caller, query }) =>
        getImportProgress(context, caller, new Date(query.importedAt)),
      getSetupStatus: ({ caller }) => getSetupStatus(context, caller),
    },
  };
}

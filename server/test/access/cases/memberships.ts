import type { membershipRoutes } from '@frostcall/contract';
import type { AccessCase, AccessCases, AccessFixture } from '../access-case';

async function createInviteeCase({
  lead,
  site,
}: AccessFixture): Promise<AccessCase<{ params: { id: string } }>> {
  const invitee = await lead.invitePerson({
    body: { email: 'ana@example.com', role: 'employee', siteIds: [site.id] },
  });
  return {
    input: { params: invitee },
    outsiderResult: 'not_found',
    privateValues: [invitee.email],
  };
}

export const membershipCases: AccessCases<typeof membershipRoutes> = {
  listPeople: () => ({ input: { query: {} }, outsiderResult: 'success' }),
  getPerson: ({ employee }) => ({
    input: { params: { id: employee.membershipId } },
    outsiderResult: 'not_found',
  }),
  invitePerson: ({ site }) => ({
    input: { body: { email: 'ana@example.com', role: 'employee', siteIds: [site.id] } },
    outsiderResult: 'not_found',
  }),
  updatePerson: ({ employee }) => ({
    input: { params: { id: employee.membershipId }, body: { status: 'deactivated' } },
    outsiderResult: 'not_found',
  }),
  resendInvite: createInviteeCase,
  revokeInvite: createInviteeCase,
  importPeople: ({ site }) => ({
    input: { body: Buffer.from(`email,site\nana@example.com,${site.name.toUpperCase()}`) },
    outsiderResult: 'success',
  }),
  getImportProgress: () => ({
    input: { query: { importedAt: new Date().toISOString() } },
    outsiderResult: 'success',
  }),
  getSetupStatus: () => ({ input: {}, outsiderResult: 'success' }),
};

import { insertSite } from '@frostcall/dev/seed/factories';
import type { TestServer } from '@frostcall/dev/testing/test-server';

/** `lead` holds only `site`, and `seniorLead` holds both sites. `sharedEmployee` works at both. */
export async function createTwoSiteOrganization(server: TestServer) {
  const records = await server.createOrganization();
  const orgId = records.organization.id;
  const otherSite = await insertSite(server.context, orgId, { name: 'Erie Depot' });
  const siteIds = [records.site.id, otherSite.id];
  return {
    ...records,
    otherSite,
    seniorLead: await server.createMember(orgId, { role: 'lead', siteIds }),
    sharedEmployee: await server.createMember(orgId, { siteIds }),
  };
}

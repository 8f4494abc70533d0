import {
  insertDraft,
  insertOrganization,
  insertSite,
  insertSourceEvent,
} from '@frostcall/dev/seed/factories';
import type { TestServer } from '@frostcall/dev/testing/test-server';
import { eq } from 'drizzle-orm';
import { auditEvents } from '../../src/modules/audit/schema';

/** Creates a lead of three sites, each with a pending draft from the same source event. */
export async function createStormFixture(server: TestServer) {
  const { context } = server;
  const organization = await insertOrganization(context);
  const sourceEvent = await insertSourceEvent(context);
  const insertSiteDraft = async (name: string) =>
    insertDraft(context, await insertSite(context, organization.id, { name }), {
      sourceEventId: sourceEvent.id,
    });

  const buffaloDraft = await insertSiteDraft('Buffalo Hub');
  const erieDraft = await insertSiteDraft('Erie Depot');
  const bataviaDraft = await insertSiteDraft('Batavia Yard');
  const siteIds = [buffaloDraft.siteId, erieDraft.siteId, bataviaDraft.siteId];
  const lead = await server.createMember(organization.id, { role: 'lead', siteIds });
  return { organization, lead, siteIds, buffaloDraft, erieDraft, bataviaDraft, insertSiteDraft };
}

export function listAuditEvents({ context }: TestServer, alertId: string) {
  return context.db
    .select({ type: auditEvents.type, actorUserId: auditEvents.actorUserId })
    .from(auditEvents)
    .where(eq(auditEvents.alertId, alertId))
    .orderBy(auditEvents.id);
}

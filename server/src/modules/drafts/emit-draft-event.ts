import type { Realtime } from '../../infrastructure/realtime/realtime';

/** Tells the leads of the draft's site to refetch it. Call after the transaction has committed. */
export function emitDraftEvent(
  realtime: Realtime,
  eventName: 'draft:new' | 'draft:updated',
  { id, siteId }: { id: string; siteId: string },
): void {
  realtime.emitToSiteLeads(siteId, eventName, { draftId: id, siteId });
}

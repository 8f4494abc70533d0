import type { Realtime } from '../../infrastructure/realtime/realtime';

export interface DraftReference {
  id: string;
  siteId: string;
}

/** Call after the transaction has committed. */
export function emitDraftEvents(
  realtime: Realtime,
  eventName: 'draft:new' | 'draft:updated',
  drafts: DraftReference[],
): void {
  for (const { id: draftId, siteId } of drafts) {
    realtime.emitToSiteLeads(siteId, eventName, { draftId, siteId });
  }
}

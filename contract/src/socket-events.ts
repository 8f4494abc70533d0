import type { SentAlert } from './alerts';
import type { PushPayload } from './push';

/** Every event that the server emits. Clients emit none. */
export interface SocketEvents {
  /** To the site's members. */
  'alert:sent': (alert: SentAlert) => void;
  /** To the member whose check-in or help request changed on the server. */
  'alert:updated': (event: { alertId: string }) => void;
  /** To the site's leads. */
  'draft:new': (event: { draftId: string; siteId: string }) => void;
  /** To the site's leads, when a draft's text, source or status changed. */
  'draft:updated': (event: { draftId: string; siteId: string }) => void;
  /** To the site's leads. One event can stand for a burst of check-ins or receipts. */
  'checkin:updated': (event: { alertId: string }) => void;
  /** To the leads who can act on the help request. */
  'help:updated': (event: { alertId: string }) => void;
  /** To the site's leads, when a channel's delivery succeeded or failed. */
  'delivery:updated': (event: { alertId: string }) => void;
  /** To the site's members, when a zone outline of a sent alert became available. */
  'map:updated': () => void;
  /** To the recipients of a notification. */
  push: (payload: PushPayload) => void;
  /** To every client of a server process that may have missed events. Clients refetch. */
  resync: () => void;
}

export type SocketEventName = keyof SocketEvents;

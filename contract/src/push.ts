import type { SentAlert } from './alerts';
import type { Severity } from './severity';

export type PushKind = 'alert' | 'reminder' | 'help_request' | 'help_update';

export interface PushPayload {
  /** A device displays each `id` once. For kind `alert` it is the alert's id. */
  id: string;
  kind: PushKind;
  alertId: string;
  title: string;
  body: string;
  severity: Severity;
}

/** The notification for a sent alert, whether the server pushes it or a background fetch finds it. */
export function buildAlertPush({ id, title, siteName, severity }: SentAlert): PushPayload {
  return { id, kind: 'alert', alertId: id, title, body: siteName, severity };
}

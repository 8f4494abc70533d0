import { randomUUID } from 'node:crypto';
import type { AuditEvent, DashboardRow, HelpRequest } from '@frostcall/contract';
import { getRelativeTime } from './builders';

export function buildHelpRequest(values: Partial<HelpRequest> = {}): HelpRequest {
  return {
    id: randomUUID(),
    alertId: randomUUID(),
    alertTitle: 'Blizzard Warning',
    siteName: 'Buffalo Hub',
    userId: randomUUID(),
    displayName: 'Theo Brandt',
    phone: '+1 716 555 0142',
    note: 'Car is stuck on Route 5 by the north entrance.',
    status: 'open',
    requestedAt: getRelativeTime(-2),
    response: 'need_help',
    handledBy: null,
    leadName: null,
    handledAt: null,
    ...values,
  };
}

export function buildDashboardRow(values: Partial<DashboardRow> = {}): DashboardRow {
  return {
    userId: randomUUID(),
    displayName: 'June Lee',
    response: null,
    note: null,
    updatedAt: values.response ? getRelativeTime(-3) : null,
    isSiteMember: true,
    receivedAt: null,
    emailedAt: null,
    helpRequest: null,
    ...values,
  };
}

/** The dashboard row of the member who opened `helpRequest`. */
export function buildHelpRow(helpRequest: HelpRequest): DashboardRow {
  const { userId, displayName, response, note } = helpRequest;
  return buildDashboardRow({ userId, displayName, response, note, helpRequest });
}

let lastAuditEventId = 0;

export function buildAuditEvent(values: Partial<AuditEvent> = {}): AuditEvent {
  lastAuditEventId += 1;
  return {
    id: lastAuditEventId,
    type: 'drafted',
    actor: null,
    subject: null,
    details: {},
    createdAt: getRelativeTime(-5),
    ...values,
  };
}

import type { AuditEvent, AuditUser, HelpRequest } from '@frostcall/contract';
import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import type { Context } from '../../../context';
import { selectAuditEvents } from '../../audit/select-audit-events';
import type { Caller } from '../../auth/caller';
import { getAlertSummary } from '../alert-summary';
import { selectHelpRequests } from '../help/select-help-requests';
import { listRoster, type RosterRow } from '../roster';
import { helpRequests } from '../schema';
import { DELIVERY_TYPE_LABELS, EVENT_LABELS, RESPONSE_LABELS } from './labels';

const COLUMN_HEADERS = {
  section: 'Section',
  name: 'Name',
  email: 'Email',
  event: 'Event',
  response: 'Response',
  time: 'Time',
  deviceTime: 'Device time',
  timeZone: 'Time zone',
  note: 'Note',
  details: 'Details',
};

type TextColumn = Exclude<keyof typeof COLUMN_HEADERS, 'time' | 'deviceTime' | 'timeZone'>;
type RecordRow = Partial<Record<TextColumn, string | null>> & {
  time?: Date | null;
  deviceTime?: Date;
};

function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('; ');
}

function getUserName(user: AuditUser): string {
  return user.displayName ?? 'Deleted account';
}

function toMemberRow(member: RosterRow, helpRequest: HelpRequest | undefined): RecordRow {
  const hasNoReach = !member.response && !member.receivedAt && !member.emailedAt;
  return {
    section: 'Member',
    name: member.displayName,
    email: member.email,
    response: RESPONSE_LABELS[member.response ?? 'no_response'],
    time: member.updatedAt,
    note: member.note ?? helpRequest?.note,
    details: joinDetails([
      helpRequest && `Help request ${helpRequest.status}`,
      member.receivedAt && 'Reached the app',
      member.emailedAt && 'Emailed',
      hasNoReach && 'Not reached',
      !member.isSiteMember && 'No longer at this site',
    ]),
  };
}

function toLogRow({ type, actor, subject, details, createdAt }: AuditEvent): RecordRow {
  const { response, deviceTime, channelType, recipientCount, resolution } = details;
  return {
    section: 'Log',
    name: actor ? getUserName(actor) : 'Frostcall',
    event: resolution ? 'Help request closed: account deleted' : EVENT_LABELS[type],
    response: response && RESPONSE_LABELS[response],
    time: new Date(createdAt),
    deviceTime: deviceTime ? new Date(deviceTime) : undefined,
    details: joinDetails([
      subject && `For ${getUserName(subject)}`,
      channelType && DELIVERY_TYPE_LABELS[channelType],
      recipientCount !== undefined && `Recipients: ${recipientCount}`,
    ]),
  };
}

function stringifyRows(rows: RecordRow[], timeZone: string): string {
  // The Swedish locale writes `2027-01-11 06:41:00`, which Excel reads as a date in every region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone,
  });
  const zoneFormat = new Intl.DateTimeFormat('en-US', { timeZoneName: 'short', timeZone });
  const getZoneName = (time: Date): string | undefined =>
    zoneFormat.formatToParts(time).find(part => part.type === 'timeZoneName')?.value;

  return stringify(
    rows.map(row => ({ ...row, timeZone: row.time && getZoneName(row.time) })),
    {
      columns: COLUMN_HEADERS,
      header: true,
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
      cast: { date: time => timeFormat.format(time) },
    },
  );
}

/** One table, so that a spreadsheet can filter it: the alert, each member's response, then the log. */
export async function exportAlertRecord(
  { db }: Context,
  caller: Caller,
  alertId: string,
): Promise<string> {
  const alert = await getAlertSummary(db, caller, alertId);
  const [members, requests, events] = await Promise.all([
    listRoster(db, alert),
    selectHelpRequests(db, eq(helpRequests.alertId, alert.id)),
    selectAuditEvents(db, alert.id),
  ]);
  const requestsById = new Map(requests.map(request => [request.id, request]));
  const alertRow = {
    section: 'Alert',
    name: alert.title,
    time: alert.sentAt,
    note: alert.body,
    details: alert.siteName,
  };
  return stringifyRows(
    [
      alertRow,
      ...members.map(member => toMemberRow(member, requestsById.get(member.helpRequestId ?? ''))),
      ...events.map(toLogRow),
    ],
    alert.siteTimeZone ?? 'UTC',
  );
}

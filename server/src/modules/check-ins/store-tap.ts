import type { CheckInInput } from '@frostcall/contract';
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database, Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { isVisibleAlert } from '../alerts/sent-alerts';
import type { Actor } from '../auth/caller';

/** One press of a check-in button. */
export interface Tap extends CheckInInput {
  actor: Actor;
  alertId: string;
  /** The server's time of arrival. */
  receivedAt: Date;
}

export interface StoredTap {
  siteId: string;
  /** The device's time, clamped between the alert's `sentAt` and `receivedAt`. */
  clampedAt: Date;
  /** False when nothing was written. */
  isRecorded: boolean;
  /** True when the member's check-in now consists of this tap alone, with no help request. */
  isWholeCheckIn: boolean;
}

type StatementRow = Omit<StoredTap, 'clampedAt'> & { clampedAt: string };

const MAX_STORED_SUPERSEDED_IDS = 100;

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Checks the scope, logs the tap and updates the check-in. The audit event's unique `request_id`
 * makes a repeat write nothing, and so does a false `precondition`.
 */
function buildStatement(tap: Tap, precondition: SQL): SQL {
  const { actor, alertId, requestId, response, note, updatedAt, receivedAt } = tap;
  const details = JSON.stringify({ response, deviceTime: updatedAt });
  return sql`
    with alert as (
      select id, site_id,
        greatest(sent_at, least(${new Date(updatedAt)}::timestamptz, ${receivedAt}::timestamptz)) as clamped_at
      from alerts
      where id = ${alertId} and ${isVisibleAlert(actor)}
    ), audit_event as (
      insert into audit_events (alert_id, type, actor_user_id, request_id, details, created_at)
      select id, 'responded', ${actor.userId}, ${requestId}, ${details}, ${receivedAt}
      from alert
      where ${precondition}
      on conflict (alert_id, actor_user_id, request_id) do nothing
      returning id
    ), check_in as (
      insert into check_ins (alert_id, user_id, response, note, updated_at, superseded_request_ids)
      select alert.id, ${actor.userId}, ${response}, ${note || null}, clamped_at,
        ${sql.param(tap.supersededRequestIds ?? [])}
      from alert, audit_event
      on conflict (alert_id, user_id) do update
        set response = excluded.response, note = excluded.note, updated_at = excluded.updated_at,
          superseded_request_ids =
            (excluded.superseded_request_ids || check_ins.superseded_request_ids)[:${MAX_STORED_SUPERSEDED_IDS}]
        where check_ins.updated_at <= excluded.updated_at
          and ${requestId} <> all(check_ins.superseded_request_ids)
      returning help_request_id
    )
    select site_id as "siteId", to_json(clamped_at) as "clampedAt",
      exists (select from audit_event) as "isRecorded",
      exists (select from check_in where help_request_id is null) as "isWholeCheckIn"
    from alert`;
}

function toStoredTap(rows: StatementRow[]): StoredTap {
  const row = getRowOrNotFound(rows, 'Alert');
  return { ...row, clampedAt: new Date(row.clampedAt) };
}

/** Stores a tap. A recorded tap locks the member's check-in until `transaction` ends. */
export async function storeTap(transaction: Executor, tap: Tap): Promise<StoredTap> {
  const { rows } = await transaction.execute<StatementRow>(buildStatement(tap, sql`true`));
  return toStoredTap(rows);
}

/** Stores a tap in one prepared statement, unless the member has a help request for the alert. */
export async function storeTapWithoutHelpRequest(db: Database, tap: Tap): Promise<StoredTap> {
  const hasNoHelpRequest = sql`(
    select help_request_id from check_ins where alert_id = alert.id and user_id = ${tap.actor.userId}
  ) is null`;
  const query = dialect.sqlToQuery(buildStatement(tap, hasNoHelpRequest));
  const { rows } = await db.$client.query<StatementRow>({
    name: 'store_tap',
    text: query.sql,
    values: query.params,
  });
  return toStoredTap(rows);
}

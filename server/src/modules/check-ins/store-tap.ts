import type { CheckInInput } from '@frostcall/contract';
import { sql, type Param, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { createGroupedLoader } from '../../infrastructure/db/batch-loader';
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

type StatementRow = Omit<StoredTap, 'clampedAt'> & { userId: string; clampedAt: string };
type TapLoader = (tap: Tap) => Promise<StatementRow | undefined>;

const MAX_STORED_SUPERSEDED_IDS = 100;

const dialect = new PgDialect({ casing: 'snake_case' });
const tapLoaders = new WeakMap<Database, TapLoader>();

/**
 * Checks the scope, logs each tap and updates its check-in. `taps` have one alert and one scope, and
 * each has a different member. The audit event's unique `request_id` makes a repeat write nothing,
 * and so does a false `precondition`. Rows are locked in the order of `user_id`, so concurrent
 * statements cannot deadlock.
 */
function buildStatement({ alertId, actor }: Tap, taps: Tap[], precondition: SQL): SQL {
  const toArray = (getValue: (tap: Tap) => unknown): Param => sql.param(taps.map(getValue));
  return sql`
    with tap as (
      select input.*, alerts.id as alert_id, alerts.site_id,
        greatest(alerts.sent_at, least(device_at, received_at)) as clamped_at
      from unnest(
        ${toArray(tap => tap.actor.userId)}::uuid[],
        ${toArray(tap => tap.requestId)}::uuid[],
        ${toArray(tap => tap.response)}::text[],
        ${toArray(tap => tap.note || null)}::text[],
        ${toArray(tap => tap.updatedAt)}::text[],
        ${toArray(tap => new Date(tap.updatedAt))}::timestamptz[],
        ${toArray(tap => tap.receivedAt)}::timestamptz[],
        ${toArray(tap => tap.supersededRequestIds?.join(',') ?? '')}::text[]
      ) as input (user_id, request_id, response, note, device_time, device_at, received_at, superseded_ids)
      join alerts on alerts.id = ${alertId} and ${isVisibleAlert(actor)}
      -- Skips an account that is being deleted, whose foreign key would fail the other taps too.
      where exists (select from users where users.id = input.user_id for key share)
    ), audit_event as (
      insert into audit_events (alert_id, type, actor_user_id, request_id, details, created_at)
      select alert_id, 'responded', user_id, request_id,
        jsonb_build_object('response', response, 'deviceTime', device_time), received_at
      from tap
      where ${precondition}
      order by user_id
      on conflict (alert_id, actor_user_id, request_id) do nothing
      returning actor_user_id
    ), check_in as (
      insert into check_ins (alert_id, user_id, request_id, response, note, updated_at, superseded_request_ids)
      select alert_id, user_id, request_id, response, note, clamped_at, string_to_array(superseded_ids, ',')::uuid[]
      from tap
      where user_id in (select actor_user_id from audit_event)
      order by user_id
      on conflict (alert_id, user_id) do update
        set request_id = excluded.request_id, response = excluded.response, note = excluded.note,
          updated_at = excluded.updated_at,
          superseded_request_ids =
            (excluded.superseded_request_ids || check_ins.superseded_request_ids)[:${MAX_STORED_SUPERSEDED_IDS}]
        where check_ins.updated_at <= excluded.updated_at
          and excluded.request_id <> all(check_ins.superseded_request_ids)
      returning user_id, help_request_id
    )
    select user_id as "userId", site_id as "siteId", to_json(clamped_at) as "clampedAt",
      user_id in (select actor_user_id from audit_event) as "isRecorded",
      user_id in (select user_id from check_in where help_request_id is null) as "isWholeCheckIn"
    from tap`;
}

function toStoredTap(row: StatementRow): StoredTap {
  return { ...row, clampedAt: new Date(row.clampedAt) };
}

/** Stores a tap. A recorded tap locks the member's check-in until `transaction` ends. */
export async function storeTap(transaction: Executor, tap: Tap): Promise<StoredTap> {
  const { rows } = await transaction.execute<StatementRow>(buildStatement(tap, [tap], sql`true`));
  return toStoredTap(getRowOrNotFound(rows, 'Alert'));
}

const hasNoHelpRequest = sql`(
  select help_request_id from check_ins where alert_id = tap.alert_id and user_id = tap.user_id
) is null`;

/** Returns one result per tap. Only the first tap of each member is stored. */
async function storeTapBatch(
  db: Database,
  taps: [Tap, ...Tap[]],
): Promise<(StatementRow | undefined)[]> {
  const firstTaps = new Map<string, Tap>();
  for (const tap of taps) {
    if (!firstTaps.has(tap.actor.userId)) firstTaps.set(tap.actor.userId, tap);
  }

  const query = dialect.sqlToQuery(
    buildStatement(taps[0], [...firstTaps.values()], hasNoHelpRequest),
  );
  const { rows } = await db.$client.query<StatementRow>({
    name: 'store_taps',
    text: query.sql,
    values: query.params,
  });
  const rowsByTap = new Map(rows.map(row => [firstTaps.get(row.userId), row]));
  return taps.map(tap => rowsByTap.get(tap));
}

/**
 * Stores a tap without a transaction, in one prepared statement that simultaneous taps share.
 * Returns null when it wrote nothing, as for a repeat or for a member with a help request.
 */
export async function tryStoreTap(db: Database, tap: Tap): Promise<StoredTap | null> {
  const loadTap =
    tapLoaders.get(db) ??
    createGroupedLoader(
      ({ alertId, actor }: Tap) => [alertId, actor.orgId, actor.siteIds].join(),
      taps => storeTapBatch(db, taps),
    );
  tapLoaders.set(db, loadTap);
  const row = await loadTap(tap);
  return row?.isRecorded ? toStoredTap(row) : null;
}

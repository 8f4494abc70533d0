import { sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../../infrastructure/db/conditions';
import type { Executor } from '../../../infrastructure/db/database';
import type { DraftReference } from '../../alerts/draft-events';
import { expireDrafts } from '../../alerts/expire-drafts';
import { alerts, type AlertRow } from '../../alerts/schema';
import { recordAuditEvents, type NewAuditEvent } from '../../audit/record-audit-events';
import { loadDeliveryTypes } from '../../channels/delivery-types';
import type { DraftChange } from './plan-draft-changes';

export type SiteDraftChange = DraftChange & { site: { id: string; orgId: string } };
type ChangeOfType<Type> = Extract<SiteDraftChange, { type: Type }>;

interface AppliedChanges {
  createdDrafts: DraftReference[];
  updatedDrafts: DraftReference[];
}

function recordChanges(
  transaction: Executor,
  drafts: DraftReference[],
  type: NewAuditEvent['type'],
  now: Date,
): Promise<void> {
  return recordAuditEvents(
    transaction,
    drafts.map(draft => ({ alertId: draft.id, type, createdAt: now })),
  );
}

async function updateDrafts(
  transaction: Executor,
  drafts: DraftReference[],
  values: PgUpdateSetSource<typeof alerts>,
): Promise<void> {
  if (drafts.length === 0) return;
  await transaction
    .update(alerts)
    .set(values)
    .where(
      isAnyOf(
        alerts.id,
        drafts.map(draft => draft.id),
      ),
    );
}

function toRefreshedRow({ draft, values }: ChangeOfType<'refresh'>): AlertRow {
  const isEditOutdated = draft.isEdited && values.sourceEventId !== draft.sourceEventId;
  return {
    ...draft,
    ...values,
    version: draft.version + 1,
    editedSourceEventId: draft.editedSourceEventId ?? (isEditOutdated ? draft.sourceEventId : null),
  };
}

/** Every row exists and is locked. The upsert writes different values to each in one statement. */
async function refreshDrafts(
  transaction: Executor,
  changes: ChangeOfType<'refresh'>[],
  now: Date,
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(toRefreshedRow);
  await transaction
    .insert(alerts)
    .values(rows)
    .onConflictDoUpdate({
      target: alerts.id,
      set: {
        sourceEventId: sql`excluded.source_event_id`,
        editedSourceEventId: sql`excluded.edited_source_event_id`,
        kind: sql`excluded.kind`,
        title: sql`excluded.title`,
        body: sql`excluded.body`,
        severity: sql`excluded.severity`,
        matchReason: sql`excluded.match_reason`,
        updateReasons: sql`excluded.update_reasons`,
        replacedEvent: sql`excluded.replaced_event`,
        previousAlertId: sql`excluded.previous_alert_id`,
        version: sql`excluded.version`,
      },
    });
  await recordChanges(transaction, rows, 'refreshed', now);
}

async function createDrafts(
  transaction: Executor,
  changes: ChangeOfType<'create'>[],
  now: Date,
): Promise<DraftReference[]> {
  if (changes.length === 0) return [];
  const getDeliveryTypes = await loadDeliveryTypes(
    transaction,
    changes.map(({ site }) => site.id),
  );
  const drafts = await transaction
    .insert(alerts)
    .values(
      changes.map(({ site, values }) => ({
        ...values,
        orgId: site.orgId,
        siteId: site.id,
        channels: getDeliveryTypes(site.id),
        createdAt: now,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: alerts.id, siteId: alerts.siteId });
  await recordChanges(transaction, drafts, 'drafted', now);
  return drafts;
}

export async function applyDraftChanges(
  transaction: Executor,
  changes: SiteDraftChange[],
  now: Date,
): Promise<AppliedChanges> {
  const draftChanges = changes.filter(change => change.type !== 'create');
  const listDrafts = (type: DraftChange['type']): AlertRow[] =>
    draftChanges.filter(change => change.type === type).map(change => change.draft);

  // Expiry comes first, because a hazard can have only one open draft per site.
  await expireDrafts(transaction, listDrafts('expire'), now);
  await refreshDrafts(
    transaction,
    changes.filter(change => change.type === 'refresh'),
    now,
  );
  await updateDrafts(transaction, listDrafts('unlist'), { unlistedAt: now });
  await updateDrafts(transaction, listDrafts('relist'), { unlistedAt: null });
  const creations = changes.filter(change => change.type === 'create');
  return {
    createdDrafts: await createDrafts(transaction, creations, now),
    updatedDrafts: [...new Set(draftChanges.map(change => change.draft))],
  };
}

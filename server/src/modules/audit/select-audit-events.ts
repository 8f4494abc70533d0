import {
  AUDIT_TYPES_BY_CATEGORY,
  auditDetailsSchema,
  type AuditCategory,
  type AuditEvent,
} from '@frostcall/contract';
import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../infrastructure/db/database';
import { users } from '../account/schema';
import { auditEvents } from './schema';

const subjects = alias(users, 'subjects');

/** Selects an alert's events, oldest first. The caller checks the scope. */
export async function selectAuditEvents(
  executor: Executor,
  alertId: string,
  { category, afterId, limit }: { category?: AuditCategory; afterId?: number; limit?: number } = {},
): Promise<AuditEvent[]> {
  const query = executor
    .select({ event: auditEvents, actorName: users.displayName, subjectName: subjects.displayName })
    .from(auditEvents)
    .leftJoin(users, eq(users.id, auditEvents.actorUserId))
    .leftJoin(subjects, eq(subjects.id, auditEvents.subjectUserId))
    .where(
      and(
        eq(auditEvents.alertId, alertId),
        category && inArray(auditEvents.type, AUDIT_TYPES_BY_CATEGORY[category]),
        afterId === undefined ? undefined : gt(auditEvents.id, afterId),
      ),
    )
    .orderBy(asc(auditEvents.id));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ event, actorName, subjectName }) => ({
    id: event.id,
    type: event.type,
    actor: event.actorUserId ? { displayName: actorName } : null,
    subject: event.subjectUserId ? { displayName: subjectName } : null,
    details: auditDetailsSchema.parse(event.details ?? {}),
    createdAt: event.createdAt.toISOString(),
  }));
}

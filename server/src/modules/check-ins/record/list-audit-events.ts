import type { AuditEvent, AuditQuery, Page } from '@frostcall/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { decodeCursor, toPage } from '../../../infrastructure/db/pagination';
import { selectAuditEvents } from '../../audit/select-audit-events';
import type { Caller } from '../../auth/caller';
import { getAlertSummary } from '../alert-summary';

const sortKeySchema = z.tuple([z.int()]);

export async function listAuditEvents(
  { db }: Context,
  caller: Caller,
  alertId: string,
  { cursor, limit, category }: AuditQuery,
): Promise<Page<AuditEvent>> {
  const afterId = cursor ? decodeCursor(cursor, sortKeySchema)[0] : undefined;
  const alert = await getAlertSummary(db, caller, alertId);
  const events = await selectAuditEvents(db, alert.id, { category, afterId, limit: limit + 1 });
  return toPage(events, limit, event => [event.id]);
}

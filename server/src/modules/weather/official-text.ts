import type { OfficialText } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { sourceEvents } from './schema';

export async function getOfficialText(
  executor: Executor,
  sourceEventId: string | null,
): Promise<OfficialText | null> {
  if (!sourceEventId) return null;
  const row = getOnlyRow(
    await executor.select().from(sourceEvents).where(eq(sourceEvents.id, sourceEventId)),
  );
  return {
    senderName: row.senderName,
    severity: row.severity,
    headline: row.headline,
    description: row.description,
    instruction: row.instruction,
    issuedAt: row.issuedAt.toISOString(),
    effective: row.effective.toISOString(),
    expires: row.expires.toISOString(),
  };
}

import type { CheckIn } from '@frostcall/contract';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { checkIns, helpRequests } from '../check-ins/schema';
import { checkInColumns, toCheckIn } from './check-in-columns';

/** Selects the check-ins of any of `userIds` for any of `alertIds`. */
export async function selectCheckIns(
  executor: Executor,
  alertIds: string[],
  userIds: string[],
): Promise<CheckIn[]> {
  const rows = await executor
    .select(checkInColumns)
    .from(checkIns)
    .leftJoin(helpRequests, eq(helpRequests.id, checkIns.helpRequestId))
    .where(
      sql`${checkIns.alertId} = any(${sql.param(alertIds)}) and ${checkIns.userId} = any(${sql.param(userIds)})`,
    );
  return rows.map(toCheckIn);
}

import type { SetupStatus } from '@frostcall/contract';
import { and, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { alerts } from '../alerts/schema';
import { isInScope, type Caller } from '../auth/caller';
import { channels } from '../channels/schema';
import { isMemberInScope, loadLeadScope } from './lead-scope';
import { memberships } from './schema';

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function getSetupStatus({ db }: Context, caller: Caller): Promise<SetupStatus> {
  const scope = await loadLeadScope(db, caller);
  const lead = { ...caller, siteIds: [...scope.heldSiteIds] };
  const [peopleRows, channelRows, sentAlerts] = await Promise.all([
    db
      .select({ personCount: count(), invitedCount: countWhere(eq(memberships.status, 'invited')) })
      .from(memberships)
      .where(and(isMemberInScope(scope), ne(memberships.status, 'deactivated'))),
    db
      .select({
        channelCount: count(),
        testedChannelCount: countWhere(eq(channels.lastTestResult, 'ok')),
      })
      .from(channels)
      .where(isInScope(lead, channels)),
    db
      .select({ id: alerts.id })
      .from(alerts)
      .where(and(isInScope(lead, alerts), eq(alerts.status, 'sent')))
      .limit(1),
  ]);
  return {
    siteCount: scope.heldSiteIds.size,
    ...getOnlyRow(peopleRows),
    ...getOnlyRow(channelRows),
    hasSentAlert: sentAlerts.length > 0,
  };
}

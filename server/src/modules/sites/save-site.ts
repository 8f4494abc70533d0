import { ApiError, DEFAULT_EVENT_TYPES, type Site, type SiteInput } from '@frostcall/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import type { Caller } from '../auth/caller';
import { lockLeadScope, type LeadScope } from '../memberships/lead-scope';
import { memberships } from '../memberships/schema';
import { enqueueSiteRefresh, lookUpSiteLocation } from '../weather/site-location';
import { sites, weatherRules, type SiteRow } from './schema';
import { getSite, lockSite } from './select-site';
import { normalizeSiteName } from './site-name';

type LocationValues = Pick<SiteRow, 'zoneCodes' | 'lookupZoneCodes' | 'timeZone'>;

function assertNameIsUnique(scope: LeadScope, name: string, ownSiteId?: string): void {
  const normalizedName = normalizeSiteName(name);
  for (const [id, otherName] of scope.siteNames) {
    if (id !== ownSiteId && normalizeSiteName(otherName) === normalizedName) {
      throw new ApiError('duplicate_site_name', 'body.name: another site has this name');
    }
  }
}

/** A code that was both typed and found counts as typed, so that it survives a move. */
function buildLocationValues(
  typedCodes: string[],
  lookup: Pick<SiteRow, 'zoneCodes' | 'timeZone'> | null,
): LocationValues {
  const lookupZoneCodes = lookup?.zoneCodes.filter(code => !typedCodes.includes(code)) ?? [];
  return {
    zoneCodes: [...new Set([...typedCodes, ...lookupZoneCodes])],
    lookupZoneCodes,
    timeZone: lookup?.timeZone ?? null,
  };
}

function getTypedCodes(site: SiteRow, zoneCodes = site.zoneCodes): string[] {
  return zoneCodes.filter(code => !site.lookupZoneCodes.includes(code));
}

async function resolveLocation(
  context: Context,
  site: SiteRow,
  input: SiteInput,
): Promise<LocationValues> {
  const typedCodes = getTypedCodes(site, input.zoneCodes);
  if (input.lat !== site.lat || input.lon !== site.lon) {
    return buildLocationValues(typedCodes, await lookUpSiteLocation(context, input));
  }

  const storedLookup = { zoneCodes: site.lookupZoneCodes, timeZone: site.timeZone };
  if (getTypedCodes(site).every(code => typedCodes.includes(code))) {
    return buildLocationValues(typedCodes, storedLookup);
  }

  // A removed code may be the site's own zone. A null `timeZone` makes the refresh job look it up.
  const lookup = await lookUpSiteLocation(context, input);
  return buildLocationValues(typedCodes, lookup ?? { ...storedLookup, timeZone: null });
}

export async function createSite(
  context: Context,
  caller: Caller,
  input: SiteInput,
): Promise<Site> {
  const lookup = await lookUpSiteLocation(context, input);
  const location = buildLocationValues(input.zoneCodes ?? [], lookup);

  const createdSite = await context.db.transaction(async transaction => {
    assertNameIsUnique(await lockLeadScope(transaction, caller), input.name);
    const site = getOnlyRow(
      await transaction
        .insert(sites)
        .values({ ...input, ...location, orgId: caller.orgId })
        .returning(),
    );
    await transaction.insert(weatherRules).values({
      siteId: site.id,
      eventTypes: DEFAULT_EVENT_TYPES,
      minSeverity: 'Minor',
      autoDraft: true,
    });
    await transaction
      .update(memberships)
      .set({ siteIds: sql`array_append(${memberships.siteIds}, ${site.id}::uuid)` })
      .where(eq(memberships.id, caller.membershipId));
    await enqueueSiteRefresh(transaction, site.id);
    return site;
  });
  context.realtime.disconnectUsers([caller.userId]);
  return createdSite;
}

export async function updateSite(
  context: Context,
  caller: Caller,
  id: string,
  input: SiteInput,
): Promise<Site> {
  // The lookup is a network call, so it runs before any lock is taken.
  const location = await resolveLocation(context, await getSite(context.db, caller, id), input);

  return context.db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const site = await lockSite(transaction, caller, id);
    if (input.name !== site.name) assertNameIsUnique(scope, input.name, site.id);
    const rows = await transaction
      .update(sites)
      .set({ ...input, ...location })
      .where(eq(sites.id, id))
      .returning();
    await enqueueSiteRefresh(transaction, site.id);
    return getOnlyRow(rows);
  });
}

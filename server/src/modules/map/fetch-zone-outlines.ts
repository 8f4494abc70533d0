import { ZONE_CODE_PATTERN, DRAFT_STATUSES } from '@frostcall/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, arrayOverlaps, desc, eq, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import type { Geometry } from 'geojson';
import { z } from 'zod';
import type { Context } from '../../context';
import { alerts } from '../alerts/schema';
import { fetchNwsJson, NwsStatusError } from '../weather/nws-client';
import { sourceEvents } from '../weather/schema';
import { isCurrentAlert } from './current-alerts';
import { zoneOutlines } from './schema';
import {
  COARSE_POINT_LIMIT,
  countPoints,
  DETAILED_POINT_LIMIT,
  simplifyArea,
} from './simplify-area';

export const FETCH_INTERVAL_MS = 10_000;
export const MAX_ZONES_PER_RUN = 25;
export const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60 * 1000;
/** The weather service redraws some zones about twice a year. */
export const OUTLINE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const ringsSchema = z.array(z.array(z.array(z.number()).min(2)));
const geometrySchema: z.ZodType<Geometry> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  z.object({
    type: z.literal('GeometryCollection'),
    // A collection can hold stray points and lines, which are treated as empty polygons.
    geometries: z.array(z.lazy(() => geometrySchema.catch({ type: 'Polygon', coordinates: [] }))),
  }),
]);
const zoneSchema = z.object({ geometry: geometrySchema });

interface DueZone {
  zoneCode: string;
  failureCount: number | null;
}

/** The zones of drafts and current alerts whose outline is missing or stale, sent alerts first. */
function listDueZones({ db, clock }: Context): Promise<DueZone[]> {
  const now = clock.now();
  const usedZones = db
    .select({
      code: sql<string>`unnest(${sourceEvents.zoneCodes})`.as('code'),
      isSent: sql<boolean>`bool_or(${alerts.status} = 'sent')`.as('is_sent'),
    })
    .from(alerts)
    .innerJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(
      and(
        inArray(alerts.status, [...DRAFT_STATUSES, 'approved', 'sent']),
        isCurrentAlert(now),
        isNull(sourceEvents.areaPolygon),
      ),
    )
    .groupBy(sourceEvents.id)
    .as('used_zones');

  return db
    .select({ zoneCode: usedZones.code, failureCount: zoneOutlines.failureCount })
    .from(usedZones)
    .leftJoin(zoneOutlines, eq(zoneOutlines.zoneCode, usedZones.code))
    .where(
      and(
        sql`${usedZones.code} ~ ${ZONE_CODE_PATTERN.source}`,
        or(isNull(zoneOutlines.nextFetchAt), lte(zoneOutlines.nextFetchAt, now)),
      ),
    )
    .groupBy(sql`${usedZones.code}`, zoneOutlines.zoneCode)
    .orderBy(desc(sql`bool_or(${usedZones.isSent})`), sql`${usedZones.code}`)
    .limit(MAX_ZONES_PER_RUN);
}

async function upsertOutline(
  { db }: Context,
  values: typeof zoneOutlines.$inferInsert,
): Promise<void> {
  await db
    .insert(zoneOutlines)
    .values(values)
    .onConflictDoUpdate({ target: zoneOutlines.zoneCode, set: values });
}

async function fetchOutline(context: Context, zoneCode: string): Promise<void> {
  const zoneType = zoneCode[2] === 'C' ? 'county' : 'forecast';
  const zone = zoneSchema.parse(await fetchNwsJson(context, `/zones/${zoneType}/${zoneCode}`));
  const detailedGeometry = simplifyArea(zone.geometry, DETAILED_POINT_LIMIT);
  if (!detailedGeometry) throw new Error(`The outline of zone ${zoneCode} encloses no area`);

  await upsertOutline(context, {
    zoneCode,
    detailedGeometry,
    detailedPointCount: countPoints(detailedGeometry),
    coarseGeometry: simplifyArea(detailedGeometry, COARSE_POINT_LIMIT),
    failureCount: 0,
    nextFetchAt: addMilliseconds(context.clock.now(), OUTLINE_LIFETIME_MS),
  });
}

/** Postpones the zone with exponential backoff. A previously stored outline stays in use. */
async function recordFailure(context: Context, zone: DueZone): Promise<void> {
  const previousFailureCount = zone.failureCount ?? 0;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  await upsertOutline(context, {
    zoneCode: zone.zoneCode,
    failureCount: previousFailureCount + 1,
    nextFetchAt: addMilliseconds(context.clock.now(), delayMs),
  });
}

async function emitMapUpdates(context: Context, zoneCodes: string[]): Promise<void> {
  const affectedSites = await context.db
    .selectDistinct({ id: alerts.siteId })
    .from(alerts)
    .innerJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(
      and(
        eq(alerts.status, 'sent'),
        isCurrentAlert(context.clock.now()),
        arrayOverlaps(sourceEvents.zoneCodes, zoneCodes),
      ),
    );
  for (const site of affectedSites) context.realtime.emitToSiteMembers(site.id, 'map:updated');
}

export async function fetchZoneOutlines(context: Context): Promise<void> {
  const fetchedZoneCodes: string[] = [];
  for (const zone of await listDueZones(context)) {
    try {
      await fetchOutline(context, zone.zoneCode);
      fetchedZoneCodes.push(zone.zoneCode);
    } catch (error) {
      context.logger.warn({ err: error, zoneCode: zone.zoneCode }, 'Zone outline fetch failed');
      await recordFailure(context, zone);
      // Any failure other than an unknown zone can be an outage or a rate limit, and ends the run.
      if (!(error instanceof NwsStatusError && error.status === 404)) break;
    }
  }
  if (fetchedZoneCodes.length > 0) await emitMapUpdates(context, fetchedZoneCodes);
}

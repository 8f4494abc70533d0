import type { MapArea } from '@frostcall/contract';
import { inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { sourceEvents } from '../weather/schema';
import { zoneOutlines } from './schema';
import {
  COARSE_POINT_LIMIT,
  countPoints,
  DETAILED_POINT_LIMIT,
  simplifyArea,
} from './simplify-area';

export const MAX_AREA_COUNT = 500;
/** About 400 KB of JSON. A response whose detailed areas would exceed it holds coarse ones. */
export const RESPONSE_POINT_LIMIT = MAX_AREA_COUNT * COARSE_POINT_LIMIT;

interface AreaReference extends Omit<MapArea, 'geometry'> {
  /** Null for a zone. */
  polygon: (typeof sourceEvents.$inferSelect)['areaPolygon'];
}

/** Lists each area of the source events once. Beyond the limit, zones with no site are dropped first. */
async function listAreaReferences(
  db: Executor,
  sourceEventIds: string[],
  siteZoneCodes: Set<string>,
): Promise<AreaReference[]> {
  const events = await db
    .select({
      id: sourceEvents.id,
      polygon: sourceEvents.areaPolygon,
      zoneCodes: sourceEvents.zoneCodes,
    })
    .from(sourceEvents)
    .where(inArray(sourceEvents.id, sourceEventIds))
    .orderBy(sourceEvents.id);

  const references = new Map<string, AreaReference>();
  for (const { id: sourceEventId, polygon, zoneCodes } of events) {
    for (const id of polygon ? [sourceEventId] : zoneCodes) {
      const reference = references.get(id) ?? { id, polygon, sourceEventIds: [] };
      reference.sourceEventIds.push(sourceEventId);
      references.set(id, reference);
    }
  }

  const getPriority = ({ id, polygon }: AreaReference): number =>
    Number(polygon !== null || siteZoneCodes.has(id));
  return [...references.values()]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_AREA_COUNT);
}

/** The areas of the source events, without the zones whose outline has not been fetched yet. */
export async function listAreas(
  db: Executor,
  sourceEventIds: string[],
  siteZoneCodes: Set<string>,
): Promise<MapArea[]> {
  const references = await listAreaReferences(db, sourceEventIds, siteZoneCodes);
  const isReferenced = inArray(
    zoneOutlines.zoneCode,
    references.map(({ id }) => id),
  );

  const { zonePointCount } = getOnlyRow(
    await db
      .select({
        zonePointCount: sql<number>`coalesce(sum(${zoneOutlines.detailedPointCount}), 0)::int`,
      })
      .from(zoneOutlines)
      .where(isReferenced),
  );
  const detailedPolygons = references.map(
    ({ polygon }) => polygon && simplifyArea(polygon, DETAILED_POINT_LIMIT),
  );
  const polygonPointCount = countPoints({
    coordinates: detailedPolygons.flatMap(geometry => geometry?.coordinates ?? []),
  });
  const isDetailed = zonePointCount + polygonPointCount <= RESPONSE_POINT_LIMIT;

  const outlines = await db
    .select({
      zoneCode: zoneOutlines.zoneCode,
      geometry: isDetailed ? zoneOutlines.detailedGeometry : zoneOutlines.coarseGeometry,
    })
    .from(zoneOutlines)
    .where(isReferenced);
  const zoneGeometries = new Map(outlines.map(({ zoneCode, geometry }) => [zoneCode, geometry]));

  return references.flatMap(({ polygon, ...area }, index) => {
    const polygonGeometry = isDetailed
      ? detailedPolygons[index]
      : polygon && simplifyArea(polygon, COARSE_POINT_LIMIT);
    const geometry = polygonGeometry ?? zoneGeometries.get(area.id);
    return geometry ? [{ ...area, geometry }] : [];
  });
}

import type { MatchReason } from '@frostcall/contract';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { addEnclosingZoneCodes } from '../../weather/parsing/same-codes';
import type { SourceEvent } from '../../weather/schema';

export interface SiteArea {
  lat: number;
  lon: number;
  zoneCodes: string[];
  /** The result of the site's latest point query. */
  pointEventIds: string[] | null;
}

export interface AreaMatch {
  sourceEvent: SourceEvent;
  reason: MatchReason;
  /** The site's zone codes that the source event lists. */
  zoneCodes: string[];
}

function hasArea({ zoneCodes, areaPolygon }: SourceEvent): boolean {
  return zoneCodes.length > 0 || areaPolygon !== null;
}

function getZoneMatchReason(sourceEvent: SourceEvent, zoneCode: string): MatchReason {
  if (zoneCode[2] === 'Z') return 'forecast_zone';
  return sourceEvent.areaPolygon ? 'county_outside_polygon' : 'county';
}

/** Indexes `sourceEvents` by zone code and bounding box. Returns the lookup of those that cover a site. */
export function createAreaIndex(sourceEvents: SourceEvent[]): (site: SiteArea) => AreaMatch[] {
  const eventsById = new Map(sourceEvents.map(sourceEvent => [sourceEvent.id, sourceEvent]));
  const eventsByZoneCode = new Map<string, SourceEvent[]>();
  for (const sourceEvent of sourceEvents) {
    for (const zoneCode of sourceEvent.zoneCodes) {
      eventsByZoneCode.set(zoneCode, [...(eventsByZoneCode.get(zoneCode) ?? []), sourceEvent]);
    }
  }
  const polygons = sourceEvents.flatMap(sourceEvent => {
    const { areaPolygon } = sourceEvent;
    // Turf rejects a point outside a geometry's `bbox` before it tests the rings.
    return areaPolygon ? { sourceEvent, area: { ...areaPolygon, bbox: bbox(areaPolygon) } } : [];
  });

  return site => {
    const matches = new Map<SourceEvent, AreaMatch>();
    function addMatch(sourceEvent: SourceEvent, reason: MatchReason): AreaMatch {
      const match = matches.get(sourceEvent) ?? { sourceEvent, reason, zoneCodes: [] };
      matches.set(sourceEvent, match);
      return match;
    }

    const position = [site.lon, site.lat];
    for (const { sourceEvent, area } of polygons) {
      if (booleanPointInPolygon(position, area)) addMatch(sourceEvent, 'polygon');
    }
    for (const zoneCode of addEnclosingZoneCodes(site.zoneCodes)) {
      for (const sourceEvent of eventsByZoneCode.get(zoneCode) ?? []) {
        addMatch(sourceEvent, getZoneMatchReason(sourceEvent, zoneCode)).zoneCodes.push(zoneCode);
      }
    }
    // The point query decides only where zone codes cannot.
    for (const sourceEvent of (site.pointEventIds ?? []).flatMap(id => eventsById.get(id) ?? [])) {
      if (site.zoneCodes.length === 0 || !hasArea(sourceEvent)) {
        addMatch(sourceEvent, 'point_query');
      }
    }
    return [...matches.values()];
  };
}

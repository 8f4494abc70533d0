import { randomInt, randomUUID } from 'node:crypto';
import { EVENT_TYPES } from '@frostcall/contract';
import { addHours } from 'date-fns/addHours';
import type { MultiPolygon, Polygon } from 'geojson';

const VTEC_PRODUCT_CODES: Record<string, string> = {
  'Blizzard Warning': 'BZ.W',
  'Lake Effect Snow Warning': 'LE.W',
  'Winter Storm Warning': 'WS.W',
  'Winter Storm Watch': 'WS.A',
  'Snow Squall Warning': 'SQ.W',
  'Winter Weather Advisory': 'WW.Y',
  'Ice Storm Warning': 'IS.W',
  'Freezing Fog Advisory': 'ZF.Y',
  'Extreme Cold Warning': 'EC.W',
  'Extreme Cold Watch': 'EC.A',
  'Cold Weather Advisory': 'CW.Y',
};

const DEFAULT_DESCRIPTION = `* WHAT...Heavy snow expected. Total snow accumulations between 8 and
14 inches. Winds gusting as high as 40 mph.

* WHERE...Northern Erie county.

* WHEN...Through tomorrow evening.

* IMPACTS...Travel could be very difficult. The hazardous conditions
could impact the morning and evening commutes.`;

const DEFAULT_INSTRUCTION = `If you must travel, keep an extra flashlight, food, and water in
your vehicle in case of an emergency.`;

export interface NwsFeatureValues {
  id?: string;
  /** An event with no VTEC product code, such as an avalanche warning, gets no VTEC. */
  event?: string;
  severity?: string;
  status?: string;
  zoneCodes?: string[];
  geometry?: Polygon | MultiPolygon | null;
  action?: 'NEW' | 'CON' | 'EXT' | 'EXA' | 'EXB' | 'COR' | 'UPG' | 'CAN' | 'EXP';
  /** Features with the same event and number are one hazard. The default is a new hazard. */
  eventNumber?: number;
  headline?: string | null;
  description?: string | null;
  instruction?: string | null;
  sent?: Date;
  onset?: Date | null;
  expires?: Date;
  ends?: Date | null;
}

export interface NwsFeature {
  id: string;
  type: 'Feature';
  geometry: Polygon | MultiPolygon | null;
  properties: { id: string; event: string } & Record<string, unknown>;
}

let lastEventNumber = randomInt(1000, 5000);

function formatVtecTime(time: Date | null): string {
  return time ? `${time.toISOString().replace(/[-:]/g, '').slice(2, 13)}Z` : '000000T0000Z';
}

/** Builds an alert as `/alerts/active` lists it. The default is a new Winter Storm Warning for Buffalo. */
export function buildNwsFeature(values: NwsFeatureValues = {}): NwsFeature {
  const {
    id = `urn:oid:2.49.0.1.840.0.${randomUUID()}.001.1`,
    event = 'Winter Storm Warning',
    severity = EVENT_TYPES.find(({ name }) => name === event)?.typicalSeverity ?? 'Moderate',
    status = 'Actual',
    zoneCodes = ['NYZ010'],
    geometry = null,
    action = 'NEW',
    eventNumber = (lastEventNumber = (lastEventNumber % 9999) + 1),
    headline = `${event} issued by NWS Buffalo NY`,
    description = DEFAULT_DESCRIPTION,
    instruction = DEFAULT_INSTRUCTION,
    sent = new Date(),
    onset = sent,
    expires = addHours(sent, 8),
    ends = addHours(sent, 24),
  } = values;
  const productCode = VTEC_PRODUCT_CODES[event];
  const number = String(eventNumber).padStart(4, '0');
  const vtec = `/O.${action}.KBUF.${productCode}.${number}.${formatVtecTime(onset)}-${formatVtecTime(ends)}/`;

  return {
    id: `https://api.weather.gov/alerts/${id}`,
    type: 'Feature',
    geometry,
    properties: {
      id,
      event,
      severity,
      status,
      // The real feed labels CAN and UPG notices as new alerts.
      messageType: ['NEW', 'CAN', 'UPG'].includes(action) ? 'Alert' : 'Update',
      urgency: ['CAN', 'UPG'].includes(action) ? 'Past' : 'Expected',
      senderName: 'NWS Buffalo NY',
      headline,
      description,
      instruction,
      geocode: { UGC: zoneCodes },
      references: [],
      parameters: productCode ? { VTEC: [vtec] } : {},
      sent: sent.toISOString(),
      effective: sent.toISOString(),
      onset: onset?.toISOString() ?? null,
      expires: expires.toISOString(),
      ends: ends?.toISOString() ?? null,
    },
  };
}

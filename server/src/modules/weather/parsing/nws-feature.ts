import { z } from 'zod';
import type { SourceEvent } from '../schema';
import { feedIdSchema, feedSeveritySchema, feedTimeSchema, type FeedMessage } from './feed-message';
import { geometrySchema, toAreaPolygon } from './geometry';
import { normalizeLine, normalizeText } from './normalize-text';
import { parseVtec, type Vtec } from './vtec';

const VTEC_ENDINGS: Record<string, SourceEvent['action']> = {
  CAN: 'cancel',
  UPG: 'upgrade',
  EXP: 'expire',
};

const featureIdSchema = z.object({
  id: feedIdSchema.optional().catch(undefined),
  properties: z.object({ id: feedIdSchema.nullish() }),
});

const featureSchema = z.object({
  // The zone codes still locate an alert whose polygon is unusable.
  geometry: geometrySchema.catch([]),
  properties: z.object({
    status: z.string().default('Actual'),
    messageType: z.string().nullish(),
    urgency: z.string().nullish(),
    event: z.string().max(100).transform(normalizeLine).pipe(z.string()),
    severity: feedSeveritySchema,
    senderName: z.string().max(200).nullish(),
    headline: z.string().nullish(),
    description: z.string().nullish(),
    instruction: z.string().nullish(),
    geocode: z.object({ UGC: z.array(z.string().regex(/^\w{6}$/)).nullish() }).nullish(),
    references: z.array(z.object({ identifier: feedIdSchema })).catch([]),
    parameters: z.object({ VTEC: z.array(z.string()).nullish() }).nullish(),
    sent: feedTimeSchema.nullish(),
    effective: feedTimeSchema.nullish(),
    onset: feedTimeSchema.nullish(),
    expires: feedTimeSchema.nullish(),
    ends: feedTimeSchema.nullish(),
  }),
});
type FeatureProperties = z.infer<typeof featureSchema>['properties'];

/** Prefers `properties.id`. The feature's own `id` is that id or a URL that ends with it. */
export function getFeatureId(feature: unknown): string | undefined {
  const { data } = featureIdSchema.safeParse(feature);
  return data?.properties.id ?? data?.id?.replace(/^https?:.*\//, '');
}

function getAction(properties: FeatureProperties, vtec: Vtec | null): SourceEvent['action'] {
  if (vtec) return VTEC_ENDINGS[vtec.action] ?? 'issue';
  if (properties.messageType === 'Cancel') return 'cancel';
  return properties.urgency === 'Past' ? 'expire' : 'issue';
}

/** Returns null for a test or exercise message. Throws for a malformed feature. */
export function parseNwsFeature(feature: unknown, receivedAt: Date): FeedMessage | null {
  const { geometry, properties } = featureSchema.parse(feature);
  const vtec = parseVtec(properties.parameters?.VTEC?.[0] ?? '');
  if (properties.status !== 'Actual' || vtec?.isOperational === false) return null;

  const id = getFeatureId(feature);
  if (!id) throw new Error('Expected id or properties.id');
  const endsAt = properties.ends ?? properties.expires;
  if (!endsAt) throw new Error('Expected properties.ends or properties.expires');
  const effective = properties.effective ?? properties.sent ?? receivedAt;
  const senderName = normalizeLine(properties.senderName);

  return {
    id,
    source: 'nws',
    // Without VTEC, reissues often have no references either. The office and event link them.
    hazardKey: vtec?.hazardKey ?? `${senderName ?? 'NWS'}:${properties.event}`,
    referencedIds: vtec ? [] : properties.references.map(reference => reference.identifier),
    action: getAction(properties, vtec),
    event: properties.event,
    severity: properties.severity,
    senderName,
    headline: normalizeLine(properties.headline),
    description: normalizeText(properties.description),
    instruction: normalizeText(properties.instruction),
    areaPolygon: toAreaPolygon(geometry),
    zoneCodes: properties.geocode?.UGC ?? [],
    issuedAt: properties.sent ?? effective,
    effective,
    expires: properties.expires ?? endsAt,
    startsAt: properties.onset ?? effective,
    endsAt,
    hasStatedEnd: Boolean(properties.ends),
  };
}

import { z } from 'zod';

const TIME_PROPERTIES = ['sent', 'effective', 'onset', 'expires', 'ends'];
const DEFAULT_DURATION_MS = 45 * 60_000;

const featureSchema = z.looseObject({ properties: z.record(z.string(), z.unknown()) });
const responseSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.transform(feature => [feature]),
]);

function parseTime(value: unknown): number {
  return typeof value === 'string' ? Date.parse(value) : NaN;
}

/** A file that was reduced to end times counts as captured shortly before the first of them. */
function getCaptureTime(messages: Record<string, unknown>[]): number {
  const issueTimes = messages
    .map(({ sent, effective }) => parseTime(sent ?? effective))
    .filter(Boolean);
  if (issueTimes.length > 0) return Math.max(...issueTimes);
  const endTimes = messages.map(({ ends }) => parseTime(ends)).filter(Boolean);
  return Math.min(...endTimes) - DEFAULT_DURATION_MS;
}

/**
 * Returns the features of a captured FeatureCollection or Feature, with every time moved by the
 * same offset, so that the newest message was issued at `now`. Times in the text stay as they were.
 */
export function shiftNwsResponseToNow(json: unknown, now: Date = new Date()): object[] {
  const result = responseSchema.safeParse(json);
  if (!result.success) {
    throw new Error('Expected a GeoJSON Feature, or an object with a features array');
  }
  const offsetMs = now.getTime() - getCaptureTime(result.data.map(feature => feature.properties));

  return result.data.map(feature => {
    const properties = { ...feature.properties };
    for (const name of TIME_PROPERTIES) {
      const time = parseTime(properties[name]);
      if (time) properties[name] = new Date(time + offsetMs).toISOString();
    }
    return { ...feature, properties };
  });
}

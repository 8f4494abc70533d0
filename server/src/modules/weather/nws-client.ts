import { z } from 'zod';
import type { Context } from '../../context';
import { fetchText, type TextResponse } from './fetch-text';

export interface Point {
  lat: number;
  lon: number;
}

export class NwsStatusError extends Error {
  readonly status: number;
  /** problem+json or HTML. */
  readonly body: string;
  /** The `Retry-After` header, or 0. */
  readonly retryAfterMs: number;

  constructor({ status, headers, text }: TextResponse) {
    super(`Expected status 200 from the NWS API, received ${status}`);
    this.status = status;
    this.body = text;
    this.retryAfterMs = (Number(headers.get('Retry-After')) || 0) * 1000;
  }
}

/** Requests `path`, which starts with a slash. Rejects with `NwsStatusError` unless the status is 200. */
export async function fetchNwsJson(
  { config }: Pick<Context, 'config'>,
  path: string,
  timeoutMs?: number,
): Promise<unknown> {
  const response = await fetchText(config.NWS_BASE_URL + path, {
    headers: { 'User-Agent': config.NWS_USER_AGENT, Accept: 'application/geo+json' },
    timeoutMs,
  });
  if (response.status !== 200) throw new NwsStatusError(response);
  return JSON.parse(response.text);
}

/** The API accepts at most four decimals, and redirects a coordinate with trailing zeros. */
export function formatPoint({ lat, lon }: Point): string {
  return [lat, lon].map(coordinate => Number(coordinate.toFixed(4))).join(',');
}

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

/** Returns the unvalidated features of the active alerts at `point`, or in the whole country. */
export async function fetchActiveFeatures(
  context: Pick<Context, 'config'>,
  point?: Point,
): Promise<unknown[]> {
  const query = point ? `point=${formatPoint(point)}` : 'status=actual';
  const result = featureCollectionSchema.safeParse(
    await fetchNwsJson(context, `/alerts/active?${query}`),
  );
  if (!result.success) throw new Error('Expected a features array in the NWS response');
  return result.data.features;
}

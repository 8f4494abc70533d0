import { ApiError, idSchema } from '@frostcall/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJob, type Job } from '../../infrastructure/jobs/job';
import { fetchNwsJson, formatPoint, NwsStatusError, type Point } from './nws-client';

/** A lead waits for the lookup while a site is saved. */
const LOOKUP_TIMEOUT_MS = 5000;

const zoneCodeFromUrlSchema = z
  .string()
  .regex(/\/[A-Z]{2}[CZ]\d{3}$/)
  .transform(url => url.slice(-6));

const pointResponseSchema = z.object({
  properties: z.object({
    forecastZone: zoneCodeFromUrlSchema.nullish(),
    county: zoneCodeFromUrlSchema.nullish(),
    timeZone: z.string(),
  }),
});

export interface SiteLocation {
  zoneCodes: string[];
  timeZone: string;
}

/** A 404 from a proxy or a wrong base URL says nothing about the point, so the body must name it. */
function isOutsideCoverageError(error: unknown): boolean {
  return (
    error instanceof NwsStatusError &&
    error.status === 404 &&
    /InvalidPoint|requested point/i.test(error.body)
  );
}

/** Returns null when the lookup is down. Throws `outside_coverage` for a point that NWS does not serve. */
export async function lookUpSiteLocation(
  context: Pick<Context, 'config' | 'logger'>,
  point: Point,
): Promise<SiteLocation | null> {
  try {
    const json = await fetchNwsJson(context, `/points/${formatPoint(point)}`, LOOKUP_TIMEOUT_MS);
    const { forecastZone, county, timeZone } = pointResponseSchema.parse(json).properties;
    return { zoneCodes: [forecastZone ?? [], county ?? []].flat(), timeZone };
  } catch (error) {
    if (isOutsideCoverageError(error)) {
      throw new ApiError(
        'outside_coverage',
        `lat,lon ${formatPoint(point)} is outside NWS coverage`,
      );
    }
    context.logger.warn({ err: error }, 'NWS point lookup failed');
    return null;
  }
}

export const refreshSiteJob: Job<{ siteId: string }> = {
  name: 'refresh-site',
  payloadSchema: z.object({ siteId: idSchema }),
  workerPool: 'background',
};

/** Call after a site is created or moved, or its zone codes or rule change. */
export function enqueueSiteRefresh(transaction: Executor, siteId: string): Promise<void> {
  return enqueueJob(transaction, refreshSiteJob, { siteId });
}

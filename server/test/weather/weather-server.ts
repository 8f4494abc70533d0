import type { Draft } from '@frostcall/contract';
import {
  buildNwsFeature,
  type NwsFeature,
  type NwsFeatureValues,
} from '@frostcall/dev/fakes/weather/nws-features';
import type { SiteRow } from '@frostcall/dev/seed/factories';
import type { TestMember, TestServerOptions } from '@frostcall/dev/testing/test-server';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { pollNws } from '../../src/modules/weather/ingest-nws';
import { sites, weatherRules } from '../../src/modules/sites/schema';
import { setUpServer } from '../setup-server';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export async function listDrafts(lead: TestMember): Promise<Draft[]> {
  return (await lead.listDrafts()).items;
}

/** Starts a server with helpers for driving its feeds. Each test starts with empty, healthy feeds and no site. */
export async function setUpWeatherServer(options?: TestServerOptions) {
  const server = await setUpServer(options);
  const { context, weather } = server;
  let zoneCount = 0;

  beforeEach(async () => {
    weather.nwsFeatures.length = 0;
    weather.ipawsAlerts.length = 0;
    weather.forcedReplies.clear();
    await context.db.update(sites).set({ archivedAt: context.clock.now() });
  });

  /** The server's time plus `hourCount`. */
  function getTime(hourCount = 0): Date {
    return new Date(context.clock.now().getTime() + hourCount * HOUR_MS);
  }

  /** Makes `features` the whole national list, and waits until they are matched. */
  async function publish(...features: object[]): Promise<void> {
    await server.waitForIdleJobs();
    weather.nwsFeatures.splice(0, Infinity, ...features);
    await pollNws(context);
    await server.waitForIdleJobs();
  }

  async function approveDrafts(lead: TestMember): Promise<Draft[]> {
    const drafts = await listDrafts(lead);
    for (const draft of drafts) {
      await lead.approveDraft({ params: draft, body: { version: draft.version } });
    }
    await server.waitForIdleJobs();
    return drafts;
  }

  /** Creates an organization whose site has a forecast zone that no other test uses. */
  async function createSite(values: Partial<SiteRow> = {}) {
    zoneCount += 1;
    const zoneCode = `VTZ${String(zoneCount).padStart(3, '0')}`;
    const organization = await server.createOrganization({ zoneCodes: [zoneCode], ...values });
    const defaults = { zoneCodes: [zoneCode], eventNumber: zoneCount, ends: getTime(24) };

    return {
      ...organization,
      zoneCode,
      /** By default, the messages of one event are one hazard with one end time. */
      buildFeature: (featureValues?: NwsFeatureValues): NwsFeature =>
        buildNwsFeature({ ...defaults, sent: getTime(), ...featureValues }),
      setRule: (rule: Partial<typeof weatherRules.$inferInsert>) =>
        context.db
          .update(weatherRules)
          .set(rule)
          .where(eq(weatherRules.siteId, organization.site.id)),
    };
  }

  return { server, getTime, publish, approveDrafts, createSite };
}

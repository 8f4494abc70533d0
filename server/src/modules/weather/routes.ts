import type { weatherRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler, createRecurringJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { getWeatherStatus, listPolledSources } from './feed-status';
import { pollIpaws } from './ingest-ipaws';
import { pollNws } from './ingest-nws';
import { sendOutageEmail, sendOutageEmailJob } from './outage-email';
import { queryUnlocatedSites, refreshSite } from './query-site';
import { runPoll, type Feed } from './run-poll';
import { refreshSiteJob } from './site-location';
import { pruneSourceEvents } from './source-events';

const PRUNE_INTERVAL_MS = 60 * 60_000;

export function createWeatherModule(context: Context): ServerModule<typeof weatherRoutes> {
  const nwsIntervalMs = context.config.NWS_POLL_INTERVAL_SECONDS * 1000;
  const ipawsIntervalMs = context.config.IPAWS_POLL_INTERVAL_SECONDS * 1000;
  const feeds: Feed[] = [
    { source: 'nws', intervalMs: nwsIntervalMs, poll: pollNws },
    { source: 'ipaws', intervalMs: ipawsIntervalMs, poll: pollIpaws },
  ];

  return {
    handlers: { getWeatherStatus: ({ caller }) => getWeatherStatus(context, caller) },
    jobHandlers: [
      ...feeds
        .filter(feed => listPolledSources(context).includes(feed.source))
        .map(feed =>
          createRecurringJobHandler(`poll-${feed.source}`, feed.intervalMs, () =>
            runPoll(context, feed),
          ),
        ),
      createRecurringJobHandler('query-unlocated-sites', nwsIntervalMs, () =>
        queryUnlocatedSites(context),
      ),
      createRecurringJobHandler('prune-source-events', PRUNE_INTERVAL_MS, () =>
        pruneSourceEvents(context),
      ),
      createJobHandler(refreshSiteJob, ({ siteId }) => refreshSite(context, siteId)),
      createJobHandler(sendOutageEmailJob, payload => sendOutageEmail(context, payload)),
    ],
  };
}

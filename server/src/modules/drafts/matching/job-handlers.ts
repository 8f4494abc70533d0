import type { Context } from '../../../context';
import {
  createJobHandler,
  createRecurringJobHandler,
  type JobHandler,
} from '../../../infrastructure/jobs/job';
import { matchSiteJob, matchSourceEventsJob } from '../../weather/match-jobs';
import { expireEndedDrafts } from './expire-ended-drafts';
import { matchSites, matchSourceEvents } from './match-sites';

export function createMatchingJobHandlers(context: Context): JobHandler[] {
  return [
    createJobHandler(matchSourceEventsJob, ({ sourceEventIds }) =>
      matchSourceEvents(context, sourceEventIds),
    ),
    createJobHandler(matchSiteJob, ({ siteId }) => matchSites(context, [siteId])),
    createRecurringJobHandler(
      'expire-ended-drafts',
      context.config.NWS_POLL_INTERVAL_SECONDS * 1000,
      () => expireEndedDrafts(context),
    ),
  ];
}

import type { Routes } from '@frostcall/contract';
import type { FastifyPluginCallback } from 'fastify';
import type { Context } from '../context';
import type { JobHandler } from '../infrastructure/jobs/job';
import { createAccountModule } from './account/routes';
import { createAlertModule } from './alerts/routes';
import { createAppLinksPlugin } from './app-links/routes';
import { createAuthModule } from './auth/routes';
import { createChannelModule } from './channels/routes';
import { createCheckInModule } from './check-ins/routes';
import { createDeliveryModule } from './delivery/routes';
import { createDraftModule } from './drafts/routes';
import { createHealthModule } from './health/routes';
import { createIssueReportModule } from './issue-reports/routes';
import { createMapModule } from './map/routes';
import { createMembershipModule } from './memberships/routes';
import { createSiteModule } from './sites/routes';
import { createWeatherModule } from './weather/routes';
import type { Handlers } from './module';

interface Modules {
  handlers: Handlers<Routes>;
  jobHandlers: JobHandler[];
  pagesPlugins: FastifyPluginCallback[];
}

export function createModules(context: Context): Modules {
  const modules = {
    account: createAccountModule(context),
    alert: createAlertModule(context),
    auth: createAuthModule(context),
    channel: createChannelModule(context),
    checkIn: createCheckInModule(context),
    delivery: createDeliveryModule(context),
    draft: createDraftModule(context),
    health: createHealthModule(context),
    issueReport: createIssueReportModule(context),
    map: createMapModule(context),
    membership: createMembershipModule(context),
    site: createSiteModule(context),
    weather: createWeatherModule(context),
  };
  return {
    handlers: {
      ...modules.account.handlers,
      ...modules.alert.handlers,
      ...modules.auth.handlers,
      ...modules.channel.handlers,
      ...modules.checkIn.handlers,
      ...modules.delivery.handlers,
      ...modules.draft.handlers,
      ...modules.health.handlers,
      ...modules.issueReport.handlers,
      ...modules.map.handlers,
      ...modules.membership.handlers,
      ...modules.site.handlers,
      ...modules.weather.handlers,
    },
    jobHandlers: Object.values(modules).flatMap(module => module.jobHandlers ?? []),
    pagesPlugins: [
      ...Object.values(modules).flatMap(module => module.pagesPlugin ?? []),
      createAppLinksPlugin(context.config),
    ],
  };
}

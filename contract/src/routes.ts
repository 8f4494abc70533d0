import { accountRoutes } from './account';
import { alertRoutes } from './alerts';
import { authRoutes } from './auth';
import { channelRoutes } from './channels';
import { checkInRoutes } from './check-ins';
import { deliveryRoutes } from './delivery';
import { draftRoutes } from './drafts';
import { healthRoutes } from './health';
import { issueReportRoutes } from './issue-reports';
import { mapRoutes } from './map';
import { membershipRoutes } from './memberships';
import { siteRoutes } from './sites';
import { weatherRoutes } from './weather';

/** Every API route. The server, the API stub and the access test are all typed by this table. */
export const routes = {
  ...accountRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...channelRoutes,
  ...checkInRoutes,
  ...deliveryRoutes,
  ...draftRoutes,
  ...healthRoutes,
  ...issueReportRoutes,
  ...mapRoutes,
  ...membershipRoutes,
  ...siteRoutes,
  ...weatherRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

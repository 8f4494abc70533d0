import type { RequestErrorCode } from '../../api/request-error';
import { commonErrors, commonStrings } from './common';
import { accountStrings } from './account';
import { alertsStrings } from './alerts';
import { authErrors, authStrings } from './auth';
import { channelsErrors, channelsStrings } from './channels';
import { dashboardErrors, dashboardStrings } from './dashboard';
import { deliveryStrings } from './delivery';
import { draftsErrors, draftsStrings } from './drafts';
import { issueReportStrings } from './issue-report';
import { managementStrings } from './management';
import { mapStrings } from './map';
import { notificationsStrings } from './notifications';
import { peopleErrors, peopleStrings } from './people';
import { sitesErrors, sitesStrings } from './sites';
import { weatherStrings } from './weather';

export const en = {
  common: commonStrings,
  account: accountStrings,
  alerts: alertsStrings,
  auth: authStrings,
  channels: channelsStrings,
  dashboard: dashboardStrings,
  delivery: deliveryStrings,
  drafts: draftsStrings,
  issueReport: issueReportStrings,
  management: managementStrings,
  map: mapStrings,
  notifications: notificationsStrings,
  people: peopleStrings,
  sites: sitesStrings,
  weather: weatherStrings,
  errors: {
    ...commonErrors,
    ...authErrors,
    ...channelsErrors,
    ...dashboardErrors,
    ...draftsErrors,
    ...peopleErrors,
    ...sitesErrors,
  } satisfies Record<RequestErrorCode, string>,
} as const;

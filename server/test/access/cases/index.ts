import type { Routes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';
import { accountCases } from './account';
import { alertCases } from './alerts';
import { authCases } from './auth';
import { channelCases } from './channels';
import { checkInCases } from './check-ins';
import { deliveryCases } from './delivery';
import { draftCases } from './drafts';
import { healthCases } from './health';
import { issueReportCases } from './issue-reports';
import { mapCases } from './map';
import { membershipCases } from './memberships';
import { siteCases } from './sites';
import { weatherCases } from './weather';

/** A route without a case fails the type check and the access test. */
export const accessCases: AccessCases<Routes> = {
  ...accountCases,
  ...alertCases,
  ...authCases,
  ...channelCases,
  ...checkInCases,
  ...deliveryCases,
  ...draftCases,
  ...healthCases,
  ...issueReportCases,
  ...mapCases,
  ...membershipCases,
  ...siteCases,
  ...weatherCases,
};

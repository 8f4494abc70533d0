import type { Routes } from '@frostcall/contract';
import { createAccountStub } from './modules/account';
import { createAlertStub } from './modules/alerts';
import { createAuthStub } from './modules/auth';
import { createChannelStub } from './modules/channels';
import { createCheckInStub } from './modules/check-ins';
import { createDeliveryStub } from './modules/delivery';
import { createDraftStub } from './modules/drafts';
import { createHealthStub } from './modules/health';
import { createIssueReportStub } from './modules/issue-reports';
import { createMapStub } from './modules/map';
import { createMembershipStub } from './modules/memberships';
import { createSiteStub } from './modules/sites';
import { createWeatherStub } from './modules/weather';
import type { SharedRecords, StubHandlers } from './stub-module';

const moduleFactories = [
  createAccountStub,
  createAlertStub,
  createAuthStub,
  createChannelStub,
  createCheckInStub,
  createDeliveryStub,
  createDraftStub,
  createHealthStub,
  createIssueReportStub,
  createMapStub,
  createMembershipStub,
  createSiteStub,
  createWeatherStub,
] as const;

type AnyModule = ReturnType<(typeof moduleFactories)[number]>;
type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;

export type StubRecords = SharedRecords & Intersection<AnyModule['records']>;

/** Merges the modules. A route without a handler fails the type check here. */
export function createStubModules(sharedRecords: SharedRecords): {
  records: StubRecords;
  handlers: StubHandlers<Routes>;
} {
  const modules = moduleFactories.map(createModule => createModule(sharedRecords));
  return {
    records: Object.assign(sharedRecords, ...modules.map(module => module.records)) as StubRecords,
    handlers: Object.assign({}, ...modules.map(module => module.handlers)) as Intersection<
      AnyModule['handlers']
    >,
  };
}

import type { RouteInput, RouteTable } from '@frostcall/contract';
import type { TestOrganization, TestServer } from '@frostcall/dev/testing/test-server';
import type { AlertRow } from '../../src/modules/alerts/schema';

/** One site's records, which no caller from outside that site may read or change. */
export interface AccessFixture extends TestOrganization {
  server: TestServer;
  alert: AlertRow;
  draft: AlertRow;
}

export interface AccessCase<Input> {
  /** A request that succeeds for the site's lead. */
  input: Input;
  /** `not_found` when the request names one of the site's records; `success` when it names none. */
  outsiderResult: 'not_found' | 'success';
  /** Values of records that the case created, in addition to the fixture's. */
  privateValues?: string[];
}

/** One case for every route of `Table` that needs a session. */
export type AccessCases<Table extends RouteTable> = {
  [Name in keyof Table as Table[Name]['access'] extends 'public' ? never : Name]: (
    fixture: AccessFixture,
  ) => AccessCase<RouteInput<Table[Name]>> | Promise<AccessCase<RouteInput<Table[Name]>>>;
};

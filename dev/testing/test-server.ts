import type { SessionTokens } from '@frostcall/contract';
import { createSession } from '@frostcall/server/modules/auth/sessions';
import { startEnvironment, type Environment, type EnvironmentOptions } from '../environment';
import { createTemporaryDatabase } from '../postgres';
import {
  insertMembers,
  insertOrganization,
  insertSite,
  type Member,
  type MemberValues,
  type OrganizationRow,
  type SiteRow,
} from '../seed/factories';
import { createApiClient, type ApiClient } from './api-client';
import { connectSocket, type RecordingSocket } from './socket-client';
import { waitUntil } from './wait-until';

/** A signed-in member, with one method per API route. */
export interface TestMember extends Member, SessionTokens, ApiClient {
  connectSocket(): Promise<RecordingSocket>;
}

export interface TestOrganization {
  organization: OrganizationRow;
  site: SiteRow;
  lead: TestMember;
  employee: TestMember;
}

export interface TestServer extends Environment {
  /** A client with no session. */
  anonymous: ApiClient;
  createMember(orgId: string, values: MemberValues): Promise<TestMember>;
  /** Creates an organization with one site, its lead and one employee. */
  createOrganization(siteValues?: Partial<SiteRow>): Promise<TestOrganization>;
  /** Starts a new session for `member`, as needed after the clock passed the session token's lifetime. */
  signIn(member: Member): Promise<TestMember>;
  /** Resolves when no job is running or due. */
  waitForIdleJobs(): Promise<void>;
  /** Moves the server's clock and every scheduled job forward, then runs the jobs that became due. */
  advanceClock(durationMs: number): Promise<void>;
}

export type TestServerOptions = Omit<EnvironmentOptions, 'databaseUrl' | 'clock'>;

/** Starts the real server on a new database, which `close` drops. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const environment = await startEnvironment({ ...options, databaseUrl: database.url, clock });
  const { context, url } = environment;
  const pool = context.db.$client;

  async function signIn(member: Member): Promise<TestMember> {
    const tokens = await createSession(context, member.membershipId);
    return {
      ...member,
      ...tokens,
      ...createApiClient(url, tokens.sessionToken),
      connectSocket: () => connectSocket(url, tokens.sessionToken),
    };
  }

  async function createMember(orgId: string, values: MemberValues): Promise<TestMember> {
    const [member] = (await insertMembers(context, orgId, [values])) as [Member];
    return signIn(member);
  }

  async function createOrganization(siteValues?: Partial<SiteRow>): Promise<TestOrganization> {
    const organization = await insertOrganization(context);
    const site = await insertSite(context, organization.id, siteValues);
    const lead = await createMember(organization.id, { role: 'lead', siteIds: [site.id] });
    const employee = await createMember(organization.id, { siteIds: [site.id] });
    return { organization, site, lead, employee };
  }

  async function waitForIdleJobs(): Promise<void> {
    await waitUntil(async () => {
      const { rowCount } = await pool.query(
        'select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts)',
      );
      return rowCount === 0;
    }, 50_000);
  }

  async function advanceClock(durationMs: number): Promise<void> {
    await waitForIdleJobs();
    clockOffsetMs += durationMs;
    await pool.query(
      `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1 * interval '1 millisecond')
       from graphile_worker.jobs`,
      [durationMs],
    );
    await waitForIdleJobs();
  }

  return {
    ...environment,
    anonymous: createApiClient(url),
    createMember,
    createOrganization,
    signIn,
    waitForIdleJobs,
    advanceClock,
    async close() {
      await environment.close();
      await database.drop();
    },
  };
}

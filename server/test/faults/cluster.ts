import { getServerVariables, startFakes } from '@frostcall/dev/environment';
import { createTemporaryDatabase } from '@frostcall/dev/postgres';
import {
  insertDraft,
  insertMembers,
  insertOrganization,
  insertSite,
  type Member,
} from '@frostcall/dev/seed/factories';
import { createApiClient } from '@frostcall/dev/testing/api-client';
import {
  getTypeScriptArguments,
  startServerProcess,
  type ServerProcess,
} from '@frostcall/dev/testing/server-process';
import { connectSocket } from '@frostcall/dev/testing/socket-client';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config';
import { systemClock } from '../../src/infrastructure/clock';
import { openDatabase } from '../../src/infrastructure/db/database';
import { createLogger } from '../../src/infrastructure/logger';
import { createSession } from '../../src/modules/auth/sessions';
import { channels } from '../../src/modules/channels/schema';

const ENTRY_POINT = new URL('../../../dev/testing/stubbed-server-main.ts', import.meta.url);
export const SLACK_URL = 'https://hooks.slack.example/services/T0/B0/secret';
export const CHANNEL_ADDRESS = 'dispatch@lakeside.example';

/** One database, one set of fakes and one site with two channels, for server processes to share. */
export async function createCluster() {
  const database = await createTemporaryDatabase();
  const fakes = await startFakes();
  const variables = {
    ...getServerVariables(database.url, fakes),
    NWS_POLL_INTERVAL_SECONDS: '1',
    WEBHOOK_STUB_URL: fakes.webhooks.url,
  };
  const db = await openDatabase(database.url, createLogger('silent'));
  const context = { db, clock: systemClock, config: parseConfig(variables) };
  const processes: ServerProcess[] = [];
  onTestFinished(async () => {
    await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')));
    await Promise.all([fakes.close(), db.$client.end()]);
    await database.drop();
  });

  const { id: orgId } = await insertOrganization(context);
  const site = await insertSite(context, orgId);
  await db.insert(channels).values([
    { orgId, siteId: site.id, type: 'slack', target: SLACK_URL },
    { orgId, siteId: site.id, type: 'email', target: CHANNEL_ADDRESS },
  ]);

  async function createMember(role: Member['role']) {
    const [member] = await insertMembers(context, orgId, [{ role, siteIds: [site.id] }]);
    const { sessionToken } = await createSession(context, member!.membershipId);
    return {
      ...member!,
      sessionToken,
      getClient: ({ url }: ServerProcess) => createApiClient(url, sessionToken),
      connectSocket: ({ url }: ServerProcess) => connectSocket(url, sessionToken),
    };
  }

  return {
    ...fakes,
    db,
    database,
    site,
    lead: await createMember('lead'),
    employee: await createMember('employee'),
    insertDraft: () => insertDraft(context, site, { channels: ['push', 'slack', 'email'] }),
    /** `databaseUrl` can name a proxy in front of the cluster's database. */
    startProcess: async (databaseUrl = database.url) => {
      const serverProcess = await startServerProcess(getTypeScriptArguments(ENTRY_POINT), {
        ...variables,
        DATABASE_URL: databaseUrl,
      });
      processes.push(serverProcess);
      return serverProcess;
    },
    /** Counts the jobs that are running or due. */
    countActiveJobs: async (namePattern = '%') => {
      const { rowCount } = await db.$client.query(
        'select from graphile_worker.jobs where (locked_at is not null or run_at <= now()) and task_identifier like $1',
        [namePattern],
      );
      return rowCount;
    },
  };
}

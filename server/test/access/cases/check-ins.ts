import { randomUUID } from 'node:crypto';
import type { checkInRoutes } from '@frostcall/contract';
import type { AccessCases, AccessFixture } from '../access-case';

function createAlertCase({ alert }: AccessFixture) {
  return { input: { params: alert }, outsiderResult: 'not_found' } as const;
}

async function createHelpRequest({ server, alert, employee, lead }: AccessFixture) {
  const note = randomUUID();
  await employee.putCheckIn({
    params: alert,
    body: {
      requestId: randomUUID(),
      response: 'need_help',
      note,
      updatedAt: new Date().toISOString(),
    },
  });
  await server.waitForIdleJobs();
  const { id } = (await lead.listHelpRequests()).items[0]!;
  return { params: { id }, privateValues: [id, note] };
}

async function createHelpRequestCase(fixture: AccessFixture) {
  const { params, privateValues } = await createHelpRequest(fixture);
  return { input: { params }, outsiderResult: 'not_found', privateValues } as const;
}

export const checkInCases: AccessCases<typeof checkInRoutes> = {
  getCheckIn: createAlertCase,
  putCheckIn: ({ alert }) => ({
    input: {
      params: alert,
      body: { requestId: randomUUID(), response: 'safe', updatedAt: new Date().toISOString() },
    },
    outsiderResult: 'not_found',
  }),
  listCheckIns: createAlertCase,
  remindMembers: createAlertCase,
  listAuditEvents: createAlertCase,
  exportAlertRecord: createAlertCase,
  listHelpRequests: async fixture => ({
    input: {},
    outsiderResult: 'success',
    privateValues: (await createHelpRequest(fixture)).privateValues,
  }),
  acknowledgeHelpRequest: createHelpRequestCase,
  resolveHelpRequest: createHelpRequestCase,
};

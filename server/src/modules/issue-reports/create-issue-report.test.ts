import type { IssueReportInput } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { issueReports } from './schema';

const server = await setUpServer();

function buildInput(values: Partial<IssueReportInput> = {}): IssueReportInput {
  return {
    id: crypto.randomUUID(),
    category: 'map',
    description: 'The map stays blank.',
    appVersion: '1.0.0',
    createdAt: '2025-01-10T11:41:00.000Z',
    ...values,
  };
}

test("a report is stored with the caller's ids and the device's time", async () => {
  const { employee, organization } = await server.createOrganization();
  const body = buildInput();

  const report = await employee.createIssueReport({ body });

  expect(report).toEqual({ ...body, userId: employee.userId, orgId: organization.id });
});

test('simultaneous repeats store one report', async () => {
  const { employee } = await server.createOrganization();
  const body = buildInput();

  await Promise.all([employee.createIssueReport({ body }), employee.createIssueReport({ body })]);

  expect(await server.context.db.$count(issueReports, eq(issueReports.id, body.id))).toBe(1);
});

test('a repeated id returns the first report unchanged', async () => {
  const { employee } = await server.createOrganization();
  const body = buildInput();
  const firstReport = await employee.createIssueReport({ body });

  const repeat = await employee.createIssueReport({ body: { ...body, description: 'Other text' } });

  expect(repeat).toEqual(firstReport);
});

test("another user's id does not return that user's report", async () => {
  const { employee, lead } = await server.createOrganization();
  const body = buildInput();
  await employee.createIssueReport({ body });

  const report = await lead.createIssueReport({ body: { ...body, description: 'Other text' } });

  expect(report).toMatchObject({ userId: lead.userId, description: 'Other text' });
});

test("a future createdAt is clamped to the server's clock", async () => {
  const { employee } = await server.createOrganization();

  const report = await employee.createIssueReport({
    body: buildInput({ createdAt: '2999-01-01T00:00:00.000Z' }),
  });

  expect(Date.parse(report.createdAt)).toBeLessThanOrEqual(server.context.clock.now().getTime());
});

test.each([
  ['blank', '   '],
  ['1,001-character', 'x'.repeat(1001)],
])('a %s description is a 400 that names the field', async (_name, description) => {
  const { employee } = await server.createOrganization();

  await expect(
    employee.createIssueReport({ body: buildInput({ description }) }),
  ).rejects.toMatchObject({ status: 400, message: expect.stringContaining('body.description') });
});

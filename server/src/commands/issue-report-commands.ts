import { desc, eq } from 'drizzle-orm';
import { users } from '../modules/account/schema';
import { issueReports } from '../modules/issue-reports/schema';
import { getOrganization } from '../modules/organizations/get-organization';
import { organizations } from '../modules/organizations/schema';
import { printLines } from './print-lines';
import type { CommandContext } from './run-command';

export async function runListIssueReports(
  { db }: CommandContext,
  { orgId, limit }: { orgId?: string; limit: number },
): Promise<void> {
  const organization = orgId ? await getOrganization(db, orgId) : undefined;
  const rows = await db
    .select({ report: issueReports, email: users.email, orgName: organizations.name })
    .from(issueReports)
    .innerJoin(users, eq(users.id, issueReports.userId))
    .innerJoin(organizations, eq(organizations.id, issueReports.orgId))
    .where(organization && eq(issueReports.orgId, organization.id))
    .orderBy(desc(issueReports.createdAt))
    .limit(limit);

  if (rows.length === 0) printLines('No issue reports.');
  for (const { report, email, orgName } of rows) {
    printLines(
      `${report.createdAt.toISOString()}  ${report.category}  app ${report.appVersion}  ${email} (${orgName})`,
      ...report.description.split('\n').map(line => `  ${line}`),
      '',
    );
  }
}

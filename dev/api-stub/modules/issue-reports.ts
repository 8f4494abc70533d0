import type { IssueReport, issueReportRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createIssueReportStub(
  records: SharedRecords,
): StubModule<typeof issueReportRoutes, { issueReports: Map<string, IssueReport> }> {
  const issueReports = new Map<string, IssueReport>();
  return {
    records: { issueReports },
    handlers: {
      createIssueReport({ body }) {
        const { user, organization } = records.account;
        const report = { ...body, userId: user.id, orgId: organization.id };
        issueReports.set(report.id, report);
        return report;
      },
    },
  };
}

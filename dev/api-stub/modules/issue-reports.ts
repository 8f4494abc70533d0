import type { issueReportRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export function createIssueReportStub(
  records: SharedRecords,
): StubModule<typeof issueReportRoutes> {
  return {
    records: {},
    handlers: {},
  };
}

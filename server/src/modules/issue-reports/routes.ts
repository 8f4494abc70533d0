import type { issueReportRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { createIssueReport } from './create-issue-report';

export function createIssueReportModule(context: Context): ServerModule<typeof issueReportRoutes> {
  return {
    handlers: {
      createIssueReport: ({ caller, body }) => createIssueReport(context, caller, body),
    },
  };
}

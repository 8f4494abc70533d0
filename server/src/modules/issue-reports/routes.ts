import type { issueReportRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';

export function createIssueReportModule(context: Context): ServerModule<typeof issueReportRoutes> {
  return {
    handlers: {},
  };
}

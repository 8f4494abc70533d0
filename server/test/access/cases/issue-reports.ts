import type { issueReportRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const issueReportCases: AccessCases<typeof issueReportRoutes> = {};

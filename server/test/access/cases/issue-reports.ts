import type { issueReportRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const issueReportCases: AccessCases<typeof issueReportRoutes> = {
  createIssueReport: () => ({
    input: {
      body: {
        id: crypto.randomUUID(),
        category: 'other',
        description: 'The app closes on launch.',
        appVersion: '1.0.0',
        createdAt: new Date().toISOString(),
      },
    },
    outsiderResult: 'success',
  }),
};

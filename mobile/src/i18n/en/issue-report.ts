export const issueReportStrings = {} as const;

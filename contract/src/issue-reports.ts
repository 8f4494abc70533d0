import type { RouteTable } from './route';

export const issueReportRoutes = {} satisfies RouteTable;

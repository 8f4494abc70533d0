import type { RouteTable } from './route';

export const mapRoutes = {} satisfies RouteTable;

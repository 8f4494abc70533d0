import type { alertRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const alertCases: AccessCases<typeof alertRoutes> = {
  listAlerts: () => ({ input: { query: {} }, outsiderResult: 'success' }),
  getAlert: ({ alert }) => ({ input: { params: alert }, outsiderResult: 'not_found' }),
};

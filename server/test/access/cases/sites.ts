import type { siteRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const siteCases: AccessCases<typeof siteRoutes> = {
  listSites: () => ({ input: { query: {} }, outsiderResult: 'success' }),
};

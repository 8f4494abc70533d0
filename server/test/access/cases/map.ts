import type { mapRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const mapCases: AccessCases<typeof mapRoutes> = {
  getMap: () => ({ input: {}, outsiderResult: 'success' }),
};

import type { authRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const authCases: AccessCases<typeof authRoutes> = {
  logOut: () => ({ input: {}, outsiderResult: 'success' }),
};

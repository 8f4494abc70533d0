import type { accountRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const accountCases: AccessCases<typeof accountRoutes> = {
  getAccount: () => ({ input: {}, outsiderResult: 'success' }),
  updateAccount: () => ({ input: { body: { phone: '716 555 0142' } }, outsiderResult: 'success' }),
  listSolelyLedSites: () => ({ input: {}, outsiderResult: 'success' }),
  deleteAccount: () => ({ input: { body: { confirmation: 'DELETE' } }, outsiderResult: 'success' }),
};

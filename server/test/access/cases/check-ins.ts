import type { checkInRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const checkInCases: AccessCases<typeof checkInRoutes> = {
  putCheckIn: ({ alert }) => ({
    input: {
      params: alert,
      body: {
        requestId: crypto.randomUUID(),
        response: 'safe',
        updatedAt: new Date().toISOString(),
      },
    },
    outsiderResult: 'not_found',
  }),
};

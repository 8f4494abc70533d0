import type { authRoutes } from '@frostcall/contract';
import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import type { AccessCases } from '../access-case';

export const authCases: AccessCases<typeof authRoutes> = {
  verifyPassword: () => ({
    input: { body: { password: TEST_PASSWORD } },
    outsiderResult: 'success',
  }),
};

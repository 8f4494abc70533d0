import type { membershipRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const membershipCases: AccessCases<typeof membershipRoutes> = {};

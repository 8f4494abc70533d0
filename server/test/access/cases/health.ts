import type { healthRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const healthCases: AccessCases<typeof healthRoutes> = {};

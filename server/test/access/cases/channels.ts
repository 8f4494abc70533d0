import type { channelRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const channelCases: AccessCases<typeof channelRoutes> = {};

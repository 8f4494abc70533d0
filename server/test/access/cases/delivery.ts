import type { deliveryRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const deliveryCases: AccessCases<typeof deliveryRoutes> = {};

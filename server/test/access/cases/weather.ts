import type { weatherRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const weatherCases: AccessCases<typeof weatherRoutes> = {
  getWeatherStatus: () => ({ input: {}, outsiderResult: 'success' }),
};

import type { siteRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

const siteInput = { name: 'Batavia Yard', lat: 42.8864, lon: -78.8784 };

export const siteCases: AccessCases<typeof siteRoutes> = {
  listSites: () => ({ input: { query: {} }, outsiderResult: 'success' }),
  createSite: () => ({ input: { body: siteInput }, outsiderResult: 'success' }),
  updateSite: ({ site }) => ({
    input: { params: site, body: siteInput },
    outsiderResult: 'not_found',
  }),
  archiveSite: ({ site }) => ({ input: { params: site }, outsiderResult: 'not_found' }),
  getWeatherRule: ({ site }) => ({ input: { params: site }, outsiderResult: 'not_found' }),
  updateWeatherRule: ({ site }) => ({
    input: {
      params: site,
      body: { eventTypes: ['Blizzard Warning'], minSeverity: 'Severe', autoDraft: true },
    },
    outsiderResult: 'not_found',
  }),
};

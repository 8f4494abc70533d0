import type { channelRoutes } from '@frostcall/contract';
import type { AccessCases, AccessFixture } from '../access-case';

const body = { type: 'email', target: 'dispatch@lakeside.example' } as const;

function createChannel({ lead, site }: AccessFixture) {
  return lead.createChannel({ params: site, body });
}

export const channelCases: AccessCases<typeof channelRoutes> = {
  listChannels: ({ site }) => ({ input: { params: site }, outsiderResult: 'not_found' }),
  createChannel: ({ site }) => ({ input: { params: site, body }, outsiderResult: 'not_found' }),
  updateChannel: async fixture => ({
    input: { params: await createChannel(fixture), body: { target: 'night@lakeside.example' } },
    outsiderResult: 'not_found',
  }),
  deleteChannel: async fixture => ({
    input: { params: await createChannel(fixture) },
    outsiderResult: 'not_found',
  }),
  testChannel: async fixture => ({
    input: { params: await createChannel(fixture) },
    outsiderResult: 'not_found',
  }),
};

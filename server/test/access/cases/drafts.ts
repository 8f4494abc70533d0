import type { draftRoutes } from '@frostcall/contract';
import type { AccessCases } from '../access-case';

export const draftCases: AccessCases<typeof draftRoutes> = {
  listDrafts: () => ({ input: { query: {} }, outsiderResult: 'success' }),
  createDraft: ({ site }) => ({
    input: {
      body: { siteId: site.id, title: 'Site closed', body: 'Stay home.', severity: 'Severe' },
    },
    outsiderResult: 'not_found',
  }),
  getDraft: ({ draft }) => ({ input: { params: draft }, outsiderResult: 'not_found' }),
  editDraft: ({ draft }) => ({
    input: {
      params: draft,
      body: { title: draft.title, body: 'Edited', channels: ['push'], version: 1 },
    },
    outsiderResult: 'not_found',
  }),
  approveDraft: ({ draft }) => ({
    input: { params: draft, body: { version: 1 } },
    outsiderResult: 'not_found',
  }),
  holdDraft: ({ draft }) => ({ input: { params: draft }, outsiderResult: 'not_found' }),
  releaseDraft: async ({ draft, lead }) => {
    await lead.holdDraft({ params: draft });
    return { input: { params: draft }, outsiderResult: 'not_found' };
  },
  discardDraft: ({ draft }) => ({ input: { params: draft }, outsiderResult: 'not_found' }),
};

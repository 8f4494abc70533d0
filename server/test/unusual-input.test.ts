import { insertDraft } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { setUpServer } from './setup-server';

const server = await setUpServer();
const { lead, site } = await server.createOrganization();

test('a draft id that is repeated in another letter case is named', async () => {
  const draft = await insertDraft(server.context, site);
  const additionalDrafts = [{ id: draft.id.toUpperCase(), version: 1 }];

  const approval = lead.approveDraft({ params: draft, body: { version: 1, additionalDrafts } });

  await expect(approval).rejects.toThrow('body.additionalDrafts');
});

test.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-14:00'])(
  'the progress of an import at %s is empty',
  async importedAt => {
    expect(await lead.getImportProgress({ query: { importedAt } })).toEqual({
      unsentInviteCount: 0,
    });
  },
);

test('an oversized password reset form is a 413', async () => {
  const response = await fetch(`${server.url}/reset-password/token`, {
    method: 'POST',
    body: new URLSearchParams({ password: 'x'.repeat(300_000) }),
  });

  expect(response.status).toBe(413);
});

import { expect, test } from 'vitest';
import { parseInChildProcess } from './parse-in-child-process';

const scope = { siteNames: new Map([['hub', 'Buffalo Hub']]), heldSiteIds: new Set(['hub']) };

function parseText(text: string) {
  return parseInChildProcess({ bytes: Buffer.from(text), scope });
}

test('a refused file gives its error, and the file behind it is parsed', async () => {
  const results = await Promise.allSettled([
    parseText('name,sites\nAna,Buffalo Hub'),
    parseText('email,sites\nana@example.com,Buffalo Hub'),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'import_missing_email_column', status: 400 } },
    { value: { entries: [{ email: 'ana@example.com', siteIds: ['hub'] }] } },
  ]);
});

test('a result larger than the pipe buffer arrives whole', async () => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `p${index}@example.com,Buffalo Hub`);

  const { entries } = await parseText(['email,sites', ...lines].join('\n'));

  expect(entries).toHaveLength(20_000);
});

import { expect, test } from 'vitest';
import { planImport } from './plan-import';

test('a site that the caller lost after the file was parsed is not granted', () => {
  const entry = { lineNumber: 2, email: 'ana@example.com', role: null, siteIds: ['hub'] };
  const scope = {
    orgId: 'lakeside',
    siteNames: new Map([['hub', 'Buffalo Hub']]),
    heldSiteIds: new Set<string>(),
    archivedSiteIds: new Set<string>(),
  };

  expect(planImport({ entries: [entry], skippedRows: [] }, [], scope)).toMatchObject({
    rows: [{ importStatus: 'unknown_site', invalidValue: 'Buffalo Hub' }],
    insertions: [],
  });
});

import { expect, test } from 'vitest';
import { parseTextSections } from './text-sections';

test('a label starts a section, with or without a blank line before it', () => {
  expect(parseTextSections('Stay inside.\nWHAT: Heavy snow.\n\nWHERE: Erie county.')).toEqual([
    { text: 'Stay inside.' },
    { label: 'WHAT', text: 'Heavy snow.' },
    { label: 'WHERE', text: 'Erie county.' },
  ]);
});

test("a lead's own line breaks and colons stay text", () => {
  expect(parseTextSections('Note: gates close at 6:00\nUse the east door')).toEqual([
    { text: 'Note: gates close at 6:00\nUse the east door' },
  ]);
});

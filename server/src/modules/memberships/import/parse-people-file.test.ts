import { LIMITS } from '@frostcall/contract';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parsePeopleFile } from './parse-people-file';
import { MAX_EXPANDED_BYTES } from './workbook-limits';

const SITE_NAMES = {
  hub: 'Buffalo Hub',
  depot: 'Cañon City Depot',
  yard: "O'Hare Yard, North",
  mill: 'Béliveau Mill',
};
const siteNames = new Map(Object.entries(SITE_NAMES));
const scope = { siteNames, heldSiteIds: new Set(siteNames.keys()) };

function parseFile(file: string | Uint8Array) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return parsePeopleFile(bytes, scope);
}

function buildWorkbook(...sheets: (string | number | null)[][][]) {
  return writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index}` }))).toBuffer();
}

test('a list gives the same people however it is saved', async () => {
  const peopleArbitrary = fc.uniqueArray(
    fc.record({
      email: fc.stringMatching(/^[a-z]{1,8}(\.[a-z]{1,8})?@example\.com$/),
      role: fc.constantFrom('employee', 'lead', null),
      siteIds: fc.shuffledSubarray([...siteNames.keys()], { minLength: 1 }),
    }),
    { selector: person => person.email, minLength: 1, maxLength: 12 },
  );
  const formatArbitrary = fc.record({
    encoding: fc.constantFrom('utf8', 'utf8 with BOM', 'windows-1252', 'utf16le with BOM', 'xlsx'),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    siteSeparator: fc.constantFrom(';', ', ', ' | ', '\n'),
    letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    padding: fc.constantFrom('', ' ', '\u00a0'),
    titleRows: fc.subarray([
      ['Staff report; all sites, January'],
      [''],
      ['Email', 'hr@example.com'],
    ]),
    emptyRows: fc.subarray([[''], ['', '', '', '']]),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });

  const property = fc.asyncProperty(peopleArbitrary, formatArbitrary, async (people, format) => {
    const formatRow = (cells: string[]) =>
      format.columnOrder.map(index => cells[index]![format.letterCase]() + format.padding);
    const table = [
      ...format.titleRows,
      formatRow(['Work Email', 'Role', 'Site(s)', 'Manager Email']),
      ...people.flatMap(({ email, role, siteIds }) => [
        formatRow([
          email,
          role ?? '',
          siteIds.map(id => siteNames.get(id)).join(format.siteSeparator),
          'manager@example.com',
        ]),
        ...format.emptyRows,
      ]),
    ];
    const [encoding = '', bomSuffix] = format.encoding.split(' ');
    const file =
      encoding === 'xlsx'
        ? await buildWorkbook(table)
        : iconv.encode(Papa.unparse(table, format), encoding, { addBOM: Boolean(bomSuffix) });

    expect(await parseFile(file)).toMatchObject({ entries: people, skippedRows: [] });
  });

  await fc.assert(property, { seed: 2027, numRuns: 500 });
});

describe('a row', () => {
  test.each([
    [
      'an address with a name',
      'Ana Diaz <ana@example.com>,,Buffalo Hub',
      { email: 'ana@example.com' },
    ],
    ['a mailto link', 'mailto:ana@example.com,,Buffalo Hub', { email: 'ana@example.com' }],
    ["the app's name for a role", 'ana@example.com,Safety Lead,Buffalo Hub', { role: 'lead' }],
    ['a role with a period', 'ana@example.com,Lead.,Buffalo Hub', { role: 'lead' }],
    ['a site without its accent', 'ana@example.com,,Canon City Depot', { siteIds: ['depot'] }],
    ['a typographic apostrophe', 'ana@example.com,,"O’Hare Yard, North"', { siteIds: ['yard'] }],
    [
      'unquoted sites at its end',
      'ana@example.com,,Buffalo Hub,Béliveau Mill',
      { siteIds: ['hub', 'mill'] },
    ],
  ])('with %s is read', async (_label, line, entry) => {
    expect((await parseFile(`email,role,sites\n${line}`)).entries).toMatchObject([entry]);
  });

  test.each([
    ['missing_email', ',Buffalo Hub,lead'],
    ['invalid_email', 'ana@example.com ben@example.com,Buffalo Hub,'],
    ['unknown_role', 'ana@example.com,Buffalo Hub,Team lead'],
    ['missing_site', 'ana@example.com,,lead'],
    ['unknown_site', 'ana@example.com,Buffalo Hub;Erie,'],
    ['extra_cells', 'ana@example.com,Buffalo Hub,Béliveau Mill,lead'],
    ['malformed_quotes', 'ana@example.com,"Buffalo Hub,\nben@example.com,Buffalo Hub,'],
  ])('is skipped as %s', async (importStatus, line) => {
    expect(await parseFile(`email,sites,role\n${line}`)).toMatchObject({
      entries: [],
      skippedRows: [{ lineNumber: 2, importStatus }],
    });
  });
});

test.each(['utf8', 'windows-1252'])(
  'one accent at the end of long English text in %s is read',
  async encoding => {
    const line =
      'ben@example.com,Buffalo Hub,working in the receiving and distribution department\n';
    const text = `email,site,notes\n${line.repeat(500)}ana@example.com,Cañon City Depot,`;

    expect((await parseFile(iconv.encode(text, encoding))).skippedRows).toEqual([]);
  },
);

test('line numbers count title rows, empty rows and line breaks in cells', async () => {
  const file =
    'Staff\n\nemail,sites\nana@example.com,"Buffalo Hub\nBéliveau Mill"\n\nben,Buffalo Hub';

  expect((await parseFile(file)).skippedRows).toMatchObject([{ lineNumber: 7 }]);
});

test("a person's lines are merged", async () => {
  const file = 'email,role,site\nana@example.com,,Buffalo Hub\nANA@example.com,lead,Béliveau Mill';

  expect((await parseFile(file)).entries).toEqual([
    { lineNumber: 2, email: 'ana@example.com', role: 'lead', siteIds: ['hub', 'mill'] },
  ]);
});

test('two roles for one person skip both lines', async () => {
  const file =
    'email,role,site\nana@example.com,employee,Buffalo Hub\nana@example.com,lead,Béliveau Mill';

  expect(await parseFile(file)).toMatchObject({
    entries: [],
    skippedRows: [
      { lineNumber: 2, importStatus: 'conflicting_roles' },
      { lineNumber: 3, importStatus: 'conflicting_roles' },
    ],
  });
});

test('several site columns are combined', async () => {
  const file = 'Email,Site 1,Site 2\nana@example.com,Buffalo Hub,Béliveau Mill';

  expect((await parseFile(file)).entries).toMatchObject([{ siteIds: ['hub', 'mill'] }]);
});

test('a repeated header is ignored', async () => {
  const file = 'email,site\nana@example.com,Buffalo Hub\nemail,site';

  expect((await parseFile(file)).skippedRows).toEqual([]);
});

test.each([
  ['import_no_people', ''],
  ['import_no_people', 'email,sites\n,\n'],
  ['import_missing_email_column', 'ana@example.com,Buffalo Hub'],
  ['import_missing_site_column', 'email,plant\nana@example.com,Buffalo Hub'],
  [
    'import_duplicate_column',
    'email,work email,sites\nana@example.com,ben@example.com,Buffalo Hub',
  ],
  ['import_unreadable_file', '%PDF-1.7\0\0\0'],
  ['import_unreadable_file', 'PK\x03\x04 truncated'],
])('the error is %s for %j', async (code, file) => {
  await expect(parseFile(file)).rejects.toMatchObject({ code });
});

test('the row limit is exact, and does not count empty rows', async () => {
  const buildFile = (rowCount: number) =>
    `email,sites\n${'ana@example.com,Buffalo Hub\n,\n'.repeat(rowCount)}`;

  expect((await parseFile(buildFile(LIMITS.importRowCount))).entries).toHaveLength(1);
  await expect(parseFile(buildFile(LIMITS.importRowCount + 1))).rejects.toMatchObject({
    code: 'import_too_many_rows',
  });
});

describe('a workbook', () => {
  const peopleSheet = [['Id', 'Email', 'Site'], [null], [17, 'ana@example.com', 'Buffalo Hub']];

  async function replaceSheetXml(xml: string) {
    const parts = unzipSync(await buildWorkbook(peopleSheet));
    return Buffer.from(
      zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) }, { level: 1 }),
    );
  }

  test('is read from the sheet that lists people', async () => {
    const { entries } = await parseFile(await buildWorkbook([['Notes']], peopleSheet));

    expect(entries).toMatchObject([{ lineNumber: 3, email: 'ana@example.com' }]);
  });

  test('with two sheets of people is refused', async () => {
    const file = await buildWorkbook(peopleSheet, peopleSheet);

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'import_multiple_sheets' });
  });

  test('that expands past the limit is refused', async () => {
    const file = await replaceSheetXml(' '.repeat(MAX_EXPANDED_BYTES + 1));

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'import_workbook_too_large' });
  });

  test('with a value in its last cell is refused', async () => {
    const file = await replaceSheetXml(
      '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
    );

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'import_workbook_too_large' });
  });
});

import { LIMITS, type ImportRow } from '@frostcall/contract';
import { buildImportRow } from '@frostcall/dev/api-stub/modules/memberships';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/form-actions';
import { renderApp } from '../../../../test/render-app';

const FILE_TEXT = 'email,sites\nana@example.com,Cañon City Depot';
const ROWS = [
  buildImportRow(2),
  buildImportRow(3),
  buildImportRow(4, { importStatus: 'unchanged' }),
  buildImportRow(5, {
    importStatus: 'unknown_site',
    invalidValue: 'Bufalo',
    role: null,
    siteIds: [],
  }),
];

async function openImport(rows: ImportRow[] = ROWS) {
  const app = await renderApp({ role: 'lead' });
  app.stub.records.importRows.push(...rows);
  app.device.documentPicker.setTextFile('staff.csv', FILE_TEXT);
  await app.navigate('PeopleImport');
  return app;
}

test("the preview is a dry run of the file's bytes", async () => {
  const { stub } = await openImport();

  await pressButton('Choose file');

  await screen.findByText('Preview. Nothing has changed yet.');
  const requests = stub.getRequests('importPeople');
  expect(requests).toMatchObject([{ query: { dryRun: true } }]);
  expect(String(requests[0]!.body)).toBe(FILE_TEXT);
});

test('a skipped row comes first, with its line and its cause', async () => {
  await openImport();

  await pressButton('Choose file');

  expect((await screen.findAllByText(/^Line \d/))[0]).toHaveTextContent('Line 5');
  expect(screen.getByText('“Bufalo” isn’t one of your sites.')).toBeOnTheScreen();
});

test('a chip filters the rows', async () => {
  await openImport();
  await pressButton('Choose file');

  fireEvent.press(await screen.findByRole('radio', { name: 'No change 1' }));

  expect(screen.getByText(/^Line \d/)).toHaveTextContent('Line 4 · Employee · Buffalo Hub');
});

test('a long preview renders only some of its rows', async () => {
  await openImport(Array.from({ length: 2000 }, (_, index) => buildImportRow(index + 2)));

  await pressButton('Choose file');

  await screen.findByRole('button', { name: 'Import 2,000 people' });
  expect(screen.getAllByText(/^Line \d/).length).toBeLessThan(200);
});

test("an import shows its emails' progress until all are sent", async () => {
  const { stub } = await openImport();
  stub.records.importProgress.unsentInviteCount = 1;
  await pressButton('Choose file');

  await pressButton('Import 2 people');
  await screen.findByText('1 of 2 invite emails sent');
  stub.records.importProgress.unsentInviteCount = 0;

  expect(await screen.findByText('All 2 invite emails were sent')).toBeOnTheScreen();
});

test('a failed import keeps the preview', async () => {
  const { stub } = await openImport();
  await pressButton('Choose file');
  await screen.findByText('staff.csv');
  stub.failRoute('importPeople');

  await pressButton('Import 2 people');

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 people' })).toBeEnabled();
});

test('a file with no changes cannot be imported', async () => {
  await openImport([buildImportRow(2, { importStatus: 'unchanged' })]);

  await pressButton('Choose file');

  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a refused file shows the cause', async () => {
  const { stub } = await openImport();
  stub.failRoute('importPeople', 'import_missing_site_column');

  await pressButton('Choose file');

  expect(await screen.findByText(/No Sites column was found/)).toBeOnTheScreen();
});

test('a file over the size limit is not uploaded', async () => {
  const { stub, device } = await openImport();
  device.documentPicker.setTextFile('staff.csv', 'a'.repeat(LIMITS.importFileBytes + 1));

  await pressButton('Choose file');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(stub.getRequests('importPeople')).toEqual([]);
});

test('a file that the phone cannot open says so', async () => {
  const { device } = await openImport();
  device.documentPicker.pickSpreadsheet = () => Promise.reject(new Error('Provider unavailable'));

  await pressButton('Choose file');

  expect(await screen.findByText(/Couldn't open that file/)).toBeOnTheScreen();
});

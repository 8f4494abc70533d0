import { ApiError } from '@frostcall/contract';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { findHeaderIndex } from './header';
import { hasContent, type TableRow } from './table';
import { expandWorkbook } from './workbook-limits';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function isZipFile(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  try {
    return await readXlsxFile(expandWorkbook(file));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_unreadable_file', 'The file is damaged or is not an xlsx workbook');
  }
}

function toTableRows({ data }: Sheet): TableRow[] {
  return data.flatMap((values, index) => {
    const cells = values.map(value => String(value ?? ''));
    return hasContent(cells) ? [{ lineNumber: index + 1, cells }] : [];
  });
}

/** Returns the rows of the sheet that lists people. Cover sheets and notes are ignored. */
export async function readXlsxRows(file: Buffer): Promise<TableRow[]> {
  const tables = (await readSheets(file)).map(toTableRows).filter(rows => rows.length > 0);
  const peopleTables = tables.filter(rows => findHeaderIndex(rows) >= 0);
  if (peopleTables.length > 1) {
    throw new ApiError(
      'import_multiple_sheets',
      `${peopleTables.length} sheets have a header with email and site columns, expected 1`,
    );
  }
  return peopleTables[0] ?? tables[0] ?? [];
}

import { ApiError } from '@frostcall/contract';
import { MAX_HEADER_ROW_COUNT, type TableRow } from './table';

/** Matched against a heading's lower-case letters. "Manager email" and "Job role" match nothing. */
const HEADING_PATTERNS = {
  email: /^(work|business|company|employee|staff|user|primary)?e?mails?(address(es)?)?(work)?$/,
  role: /^(user|app|frostcall)?roles?$/,
  sites: /^(work|primary|secondary|assigned)?(sites?|locations?|depots?|facility)(names?)?$/,
};

export interface Header {
  /** The header's index among the table's rows. */
  rowIndex: number;
  columnCount: number;
  emailIndex: number;
  roleIndex: number | undefined;
  /** "Site 1" and "Site 2" both hold sites. */
  siteIndexes: number[];
}

function findColumns(cells: string[], field: keyof typeof HEADING_PATTERNS): number[] {
  return cells.flatMap((cell, index) => {
    const letters = cell.toLowerCase().replace(/[^a-z@]/g, '');
    return HEADING_PATTERNS[field].test(letters) ? [index] : [];
  });
}

export function isHeaderRow(cells: string[]): boolean {
  return findColumns(cells, 'email').length > 0 && findColumns(cells, 'sites').length > 0;
}

export function findHeaderIndex(rows: TableRow[]): number {
  return rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex(row => isHeaderRow(row.cells));
}

function findOnlyColumn(row: TableRow, field: 'email' | 'role'): number | undefined {
  const indexes = findColumns(row.cells, field);
  if (indexes.length > 1) {
    throw new ApiError(
      'import_duplicate_column',
      `Line ${row.lineNumber}: columns ${indexes.map(index => index + 1).join(' and ')} both name the ${field}`,
    );
  }
  return indexes[0];
}

function createMissingColumnError(rows: TableRow[]): ApiError {
  const emailHeaderRow = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .find(row => findColumns(row.cells, 'email').length > 0);
  return emailHeaderRow
    ? new ApiError(
        'import_missing_site_column',
        `Line ${emailHeaderRow.lineNumber}: the header has no column named "Sites" or "Location"`,
      )
    : new ApiError('import_missing_email_column', 'No header row has a column named "Email"');
}

export function parseHeader(rows: TableRow[]): Header {
  const rowIndex = findHeaderIndex(rows);
  const row = rows[rowIndex];
  const emailIndex = row && findOnlyColumn(row, 'email');
  if (!row || emailIndex === undefined) throw createMissingColumnError(rows);
  return {
    rowIndex,
    columnCount: row.cells.length,
    emailIndex,
    roleIndex: findOnlyColumn(row, 'role'),
    siteIndexes: findColumns(row.cells, 'sites'),
  };
}

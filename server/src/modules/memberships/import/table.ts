import { ApiError, LIMITS } from '@frostcall/contract';

/** A row of a CSV file or a worksheet that has at least one non-blank cell. */
export interface TableRow {
  /** From 1. In a CSV file, the line on which the row starts. */
  lineNumber: number;
  cells: string[];
  hasMalformedQuotes?: boolean;
}

/** The header is among this many leading rows. The rows above it are a report's title. */
export const MAX_HEADER_ROW_COUNT = 100;

export function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

export function createRowLimitError(): ApiError {
  return new ApiError(
    'import_too_many_rows',
    `The file has more than ${LIMITS.importRowCount} rows below its header`,
  );
}

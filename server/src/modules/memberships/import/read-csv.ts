import { isUtf8 } from 'node:buffer';
import { ApiError, LIMITS } from '@frostcall/contract';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isHeaderRow } from './header';
import { createRowLimitError, hasContent, MAX_HEADER_ROW_COUNT, type TableRow } from './table';

const SAMPLE_LENGTH = 16 * 1024;

/**
 * chardet takes seconds over 5 MB, so it gets a sample that starts at the first non-ASCII line.
 * It also reports English UTF-8 text with few accents as Latin-1, so it gets no valid UTF-8.
 */
function detectEncoding(file: Buffer): string {
  if (isUtf8(file)) return 'utf8';
  const sampleOffset =
    file.lastIndexOf(
      '\n',
      file.findIndex(byte => byte > 0x7f),
    ) + 1;
  return chardet.detect(file.subarray(sampleOffset, sampleOffset + SAMPLE_LENGTH)) ?? 'latin1';
}

/** Site lists and title rows hold separators too, so only the header line is given to the detection. */
function detectDelimiter(text: string): string | undefined {
  return text
    .trimStart()
    .split(/\n+/, MAX_HEADER_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line.slice(0, SAMPLE_LENGTH)))
    .find(({ data }) => isHeaderRow(data[0] ?? []))?.meta.delimiter;
}

function countLines(cells: string[]): number {
  return cells.join('').split('\n').length;
}

export function readCsvRows(file: Buffer): TableRow[] {
  const text = iconv.decode(file, detectEncoding(file)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new ApiError(
      'import_unreadable_file',
      'The file is neither CSV text nor an xlsx workbook',
    );
  }

  const rows: TableRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step({ data: cells, errors }) {
      const hasMalformedQuotes = errors.some(error => error.type === 'Quotes');
      if (hasContent(cells)) rows.push({ lineNumber, cells, hasMalformedQuotes });
      if (rows.length > LIMITS.importRowCount + MAX_HEADER_ROW_COUNT) throw createRowLimitError();
      lineNumber += countLines(cells);
    },
  });
  return rows;
}

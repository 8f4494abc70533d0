import { ApiError, LIMITS } from '@frostcall/contract';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isHeaderRow } from './header';
import { createRowLimitError, hasContent, MAX_HEADER_ROW_COUNT, type TableRow } from './table';

/** Site lists and title rows hold separators too, so only the header line is given to the detection. */
function detectDelimiter(text: string): string | undefined {
  return text
    .trimStart()
    .split(/\n+/, MAX_HEADER_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line))
    .find(({ data }) => isHeaderRow(data[0] ?? []))?.meta.delimiter;
}

function countLines(cells: string[]): number {
  return cells.join('').split('\n').length;
}

export function readCsvRows(file: Buffer): TableRow[] {
  const text = iconv.decode(file, chardet.detect(file) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw new ApiError(
      'import_unreadable_file',
      'The file is neither CSV text nor an xlsx workbook',
    );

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

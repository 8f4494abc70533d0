import { ApiError } from '@frostcall/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

/** Room for 20,000 rows of about 50 columns. */
export const MAX_EXPANDED_BYTES = 48 * 1024 * 1024;
/** The reader pads each sheet to a rectangle, so one distant cell can cost gigabytes. */
const MAX_GRID_CELL_COUNT = 5_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
const MAX_ENTRY_COUNT = 1000;
/** Deflate expands at most 1,032 times, so one chunk overshoots the limit by at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;

function createSizeError(message: string): ApiError {
  return new ApiError('import_workbook_too_large', message);
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be wrong. */
function inflateXmlEntries(file: Buffer): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let entryCount = 0;
  let expandedByteCount = 0;
  const unzip = new Unzip(entry => {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw createSizeError(`The workbook has more than ${MAX_ENTRY_COUNT} parts`);
    }
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      expandedByteCount += chunk.length;
      if (expandedByteCount > MAX_EXPANDED_BYTES) {
        throw createSizeError(`The workbook expands to more than ${MAX_EXPANDED_BYTES} bytes`);
      }
      chunks.push(chunk);
      if (isFinal) entries.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    unzip.push(file.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= file.length);
  }
  return entries;
}

/** Converts column letters to a number: `A` is 1 and `AA` is 27. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The number of cells that the reader allocates for a sheet: an entry per row, and the rectangle of values. */
function countGridCells(xml: string): number {
  let rowNumber = 0;
  let lastValueRowNumber = 0;
  let lastValueColumnNumber = 0;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:row|c)\s[^<>]*>/g)) {
    const [, letters = '', digits = '0'] = /\sr\s*=\s*["']([^"'\d]*)([^"']*)/.exec(tag) ?? [];
    rowNumber = Math.max(rowNumber, Number(digits));
    if (!(rowNumber <= MAX_EXCEL_ROW_NUMBER)) return Infinity;
    // A self-closing cell holds formatting only.
    if (letters === '' || tag.endsWith('/>')) continue;
    lastValueRowNumber = rowNumber;
    lastValueColumnNumber = Math.max(lastValueColumnNumber, toColumnNumber(letters));
  }
  return rowNumber + lastValueRowNumber * lastValueColumnNumber;
}

/** Returns an uncompressed copy of the workbook's XML, so that the reader sees only what was measured. */
export function expandWorkbook(file: Buffer): Uint8Array {
  const entries = inflateXmlEntries(file);
  let cellCount = 0;
  for (const xml of entries.values()) cellCount += countGridCells(xml.toString());
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw createSizeError(`The sheets span more than ${MAX_GRID_CELL_COUNT} cells`);
  }
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

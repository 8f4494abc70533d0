import { LIMITS, type ImportProblem, type ImportRow } from '@frostcall/contract';

/** Cell text is repeated in the result, so its length is bounded. */
function truncateText(text: string): string {
  return text.trim().slice(0, LIMITS.emailLength);
}

export function buildSkippedRow(
  { lineNumber, email }: Pick<ImportRow, 'lineNumber' | 'email'>,
  importStatus: ImportProblem,
  invalidValue?: string,
): ImportRow {
  return {
    lineNumber,
    email: truncateText(email),
    role: null,
    siteIds: [],
    importStatus,
    invalidValue: invalidValue && truncateText(invalidValue),
  };
}

import type { ImportOutcome, ImportProblem, ImportRow } from '@frostcall/contract';

export type ImportCategory = ImportOutcome | 'skipped';

export function getProblem({ importStatus }: ImportRow): ImportProblem | null {
  const isOutcome =
    importStatus === 'invited' || importStatus === 'updated' || importStatus === 'unchanged';
  return isOutcome ? null : importStatus;
}

export function getCategory(row: ImportRow): ImportCategory {
  return getProblem(row) ? 'skipped' : (row.importStatus as ImportOutcome);
}

/** In display order: the rows that need attention come first. */
export function groupRows(rows: ImportRow[]): Record<ImportCategory, ImportRow[]> {
  const groups: Record<ImportCategory, ImportRow[]> = {
    skipped: [],
    invited: [],
    updated: [],
    unchanged: [],
  };
  for (const row of rows) groups[getCategory(row)].push(row);
  return groups;
}

export function countRows(rows: ImportRow[], ...categories: ImportCategory[]): number {
  return rows.filter(row => categories.includes(getCategory(row))).length;
}

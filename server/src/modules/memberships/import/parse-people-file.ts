import {
  ApiError,
  emailSchema,
  LIMITS,
  type ImportProblem,
  type ImportRow,
  type Role,
} from '@frostcall/contract';
import { isHeaderRow, parseHeader, type Header } from './header';
import { createSiteMatcher, type SiteMatch, type SiteScope } from './match-sites';
import { readCsvRows } from './read-csv';
import { isZipFile, readXlsxRows } from './read-xlsx';
import { buildSkippedRow } from './skipped-row';
import { createRowLimitError, hasContent, type TableRow } from './table';

/** One person, merged from every line with their address. */
export interface PersonEntry {
  lineNumber: number;
  email: string;
  /** Null when no line gives a role. */
  role: Role | null;
  siteIds: string[];
}

export interface ParsedPeopleFile {
  entries: PersonEntry[];
  skippedRows: ImportRow[];
}

/** By a cell's lower-case letters. A job title such as "Team lead" must not grant the lead role. */
const ROLES_BY_NAME = new Map<string, Role | null>([
  ['', null],
  ['employee', 'employee'],
  ['staff', 'employee'],
  ['member', 'employee'],
  ['lead', 'lead'],
  ['safetylead', 'lead'],
]);

/** Removes what mail programs and spreadsheets put around an address: `Ana <…>`, `mailto:`, quotes, a comma. */
function extractAddress(cell: string): string {
  return cell
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^(mailto:|['"])|['",;]$/gi, '');
}

function parseRow(
  { lineNumber, cells, hasMalformedQuotes }: TableRow,
  header: Header,
  matchSites: (cell: string) => SiteMatch,
): PersonEntry | ImportRow {
  const getCell = (index = -1): string => cells[index] ?? '';
  const address = extractAddress(getCell(header.emailIndex));
  const email = emailSchema.safeParse(address).data;
  const skipRow = (problem: ImportProblem, invalidValue?: string): ImportRow =>
    buildSkippedRow({ lineNumber, email: email ?? address }, problem, invalidValue);

  if (hasMalformedQuotes) return skipRow('malformed_quotes');
  // An unquoted list of sites spills into further cells. Only in the last column is that unambiguous.
  const extraCells = cells.slice(header.columnCount);
  if (hasContent(extraCells) && !header.siteIndexes.includes(header.columnCount - 1)) {
    return skipRow('extra_cells');
  }
  if (!email) return skipRow(address === '' ? 'missing_email' : 'invalid_email');

  const roleCell = getCell(header.roleIndex);
  const role = ROLES_BY_NAME.get(
    roleCell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s"._-]/g, ''),
  );
  if (role === undefined) return skipRow('unknown_role', roleCell);

  const match = matchSites([header.siteIndexes.map(getCell).join(';'), ...extraCells].join(','));
  if ('unknownName' in match) return skipRow('unknown_site', match.unknownName);
  if (match.siteIds.length === 0) return skipRow('missing_site');
  return { lineNumber, email, role, siteIds: match.siteIds };
}

/** Merges each person's lines. A role covers all of a person's sites, so two roles skip every line. */
function mergeEntries(lineEntries: PersonEntry[]): ParsedPeopleFile {
  const people = new Map<string, PersonEntry>();
  const conflictingEmails = new Set<string>();
  for (const entry of lineEntries) {
    const person = people.get(entry.email) ?? entry;
    if (person.role && entry.role && person.role !== entry.role) conflictingEmails.add(entry.email);
    people.set(entry.email, {
      ...person,
      role: person.role ?? entry.role,
      siteIds: [...new Set([...person.siteIds, ...entry.siteIds])],
    });
  }
  return {
    entries: [...people.values()].filter(person => !conflictingEmails.has(person.email)),
    skippedRows: lineEntries
      .filter(entry => conflictingEmails.has(entry.email))
      .map(entry => buildSkippedRow(entry, 'conflicting_roles')),
  };
}

export async function parsePeopleFile(
  bytes: Uint8Array,
  scope: SiteScope,
): Promise<ParsedPeopleFile> {
  const file = Buffer.from(bytes);
  const rows = isZipFile(file) ? await readXlsxRows(file) : readCsvRows(file);
  if (rows.length === 0) throw new ApiError('import_no_people', 'The file is empty');
  const header = parseHeader(rows);
  // Paged reports repeat their header.
  const dataRows = rows
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells[header.emailIndex]?.includes('@') || !isHeaderRow(cells));
  if (dataRows.length === 0) {
    throw new ApiError('import_no_people', 'The file has no rows below its header');
  }
  if (dataRows.length > LIMITS.importRowCount) throw createRowLimitError();

  const matchSites = createSiteMatcher(scope);
  const results = dataRows.map(row => parseRow(row, header, matchSites));
  const { entries, skippedRows } = mergeEntries(
    results.filter((result): result is PersonEntry => !('importStatus' in result)),
  );
  return {
    entries,
    skippedRows: [...results.filter(result => 'importStatus' in result), ...skippedRows],
  };
}

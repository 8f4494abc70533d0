import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { roleSchema } from './role';
import type { RouteTable } from './route';

/** Why a row is skipped. */
const importProblemSchema = z.enum([
  'malformed_quotes',
  'extra_cells',
  'missing_email',
  'invalid_email',
  'unknown_role',
  'conflicting_roles',
  'missing_site',
  'unknown_site',
  'deactivated',
  'sites_not_held',
]);
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importOutcomeSchema = z.enum(['invited', 'updated', 'unchanged']);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

/** One person, or one line with a problem. A person on several lines has the first line's number. */
const importRowSchema = z.object({
  lineNumber: z.int(),
  email: z.string(),
  /** The role that the person has after the import. Null for a skipped row. */
  role: roleSchema.nullable(),
  /** The sites that the file names. */
  siteIds: z.array(idSchema),
  importStatus: z.enum([...importOutcomeSchema.options, ...importProblemSchema.options]),
  /** The text that caused the problem. */
  invalidValue: z.string().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importResultSchema = z.object({
  rows: z.array(importRowSchema),
  /** The `invitedAt` of every person whom the import invited. Null for a dry run. */
  importedAt: timestampSchema.nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importProgressSchema = z.object({
  /** The import's open invites that the mail server has not accepted yet. */
  unsentInviteCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const importErrorStatuses = {
  import_unreadable_file: 400,
  import_no_people: 400,
  import_missing_email_column: 400,
  import_missing_site_column: 400,
  import_duplicate_column: 400,
  import_multiple_sheets: 400,
  import_too_many_rows: 413,
  import_workbook_too_large: 413,
} as const;

export const importRoutes = {
  importPeople: {
    method: 'POST',
    path: '/people/import',
    access: 'lead',
    summary: 'Invite or update the people in a CSV or xlsx file. Nobody is removed or demoted',
    // A bare `?dryRun` is an empty string.
    query: z.object({ dryRun: z.stringbool({ truthy: ['true', '1', ''] }).default(false) }),
    maxFileBytes: LIMITS.importFileBytes,
    response: importResultSchema,
  },
  getImportProgress: {
    method: 'GET',
    path: '/people/import/progress',
    access: 'lead',
    summary: "Count an import's invite emails that are still waiting",
    query: z.object({ importedAt: timestampSchema }),
    response: importProgressSchema,
  },
} satisfies RouteTable;

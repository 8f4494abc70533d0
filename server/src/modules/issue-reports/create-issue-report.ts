import type { IssueReport, IssueReportInput } from '@frostcall/contract';
import { clamp } from 'date-fns/clamp';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import type { Actor } from '../auth/caller';
import { issueReports } from './schema';

/** A repeated `input.id` changes nothing and returns the stored report. */
export async function createIssueReport(
  { db, clock }: Context,
  { userId, orgId }: Actor,
  input: IssueReportInput,
): Promise<IssueReport> {
  const createdAt = clamp(new Date(input.createdAt), { start: new Date(0), end: clock.now() });
  const report = getOnlyRow(
    await db
      .insert(issueReports)
      .values({ ...input, userId, orgId, createdAt })
      // Unlike `do nothing`, an update that changes no value returns the existing row.
      .onConflictDoUpdate({ target: [issueReports.userId, issueReports.id], set: { id: input.id } })
      .returning(),
  );
  return { ...report, createdAt: report.createdAt.toISOString() };
}

import type { ImportRow, Role } from '@frostcall/contract';
import { holdsAllSites, type LeadScope } from '../lead-scope';
import type { MembershipRow } from '../schema';
import type { ParsedPeopleFile, PersonEntry } from './parse-people-file';
import { buildSkippedRow } from './skipped-row';

type ExistingMember = Pick<MembershipRow, 'email' | 'role' | 'siteIds' | 'status'>;

/** The role and all the sites that a membership has after the import. */
export interface MembershipWrite {
  email: string;
  role: Role;
  siteIds: string[];
}

export interface ImportPlan {
  rows: ImportRow[];
  insertions: MembershipWrite[];
  updates: MembershipWrite[];
}

/** An import only adds: it invites, promotes and grants sites. */
export function planImport(
  { entries, skippedRows }: ParsedPeopleFile,
  members: ExistingMember[],
  scope: LeadScope,
): ImportPlan {
  const membersByEmail = new Map(members.map(member => [member.email, member]));
  const insertions: MembershipWrite[] = [];
  const updates: MembershipWrite[] = [];

  function planEntry(entry: PersonEntry): ImportRow {
    // The caller can lose a site while the file is being parsed.
    const lostSiteId = entry.siteIds.find(id => !scope.heldSiteIds.has(id));
    if (lostSiteId) return buildSkippedRow(entry, 'unknown_site', scope.siteNames.get(lostSiteId));

    const { email } = entry;
    const member = membersByEmail.get(email);
    const role = entry.role === 'lead' ? 'lead' : (member?.role ?? 'employee');
    if (!member) {
      insertions.push({ email, role, siteIds: entry.siteIds });
      return { ...entry, role, importStatus: 'invited' };
    }
    // An outdated staff list must not give a former employee their access back.
    if (member.status === 'deactivated') return buildSkippedRow(entry, 'deactivated');
    if (role !== member.role && !holdsAllSites(scope, member.siteIds)) {
      return buildSkippedRow(entry, 'sites_not_held');
    }

    const siteIds = [...new Set([...member.siteIds, ...entry.siteIds])];
    if (role === member.role && siteIds.length === member.siteIds.length) {
      return { ...entry, role, importStatus: 'unchanged' };
    }
    updates.push({ email, role, siteIds });
    return { ...entry, role, importStatus: 'updated' };
  }

  const rows = [...entries.map(planEntry), ...skippedRows];
  rows.sort((first, second) => first.lineNumber - second.lineNumber);
  return { rows, insertions, updates };
}

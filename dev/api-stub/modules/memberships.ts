import { randomUUID } from 'node:crypto';
import {
  INVITE_LIFETIME_DAYS,
  type ImportProgress,
  type ImportRow,
  type membershipRoutes,
  type Person,
  type SetupStatus,
} from '@frostcall/contract';
import { getRelativeTime, STUB_ORG_ID, STUB_SITE_ID } from '../builders';
import { getRecord, paginateItems, type StubModule } from '../stub-module';

interface MembershipRecords {
  people: Map<string, Person>;
  setupStatus: SetupStatus;
  /** The result of importing any file. */
  importRows: ImportRow[];
  importProgress: ImportProgress;
}

export function buildPerson(values: Partial<Person> = {}): Person {
  return {
    id: randomUUID(),
    orgId: STUB_ORG_ID,
    userId: randomUUID(),
    email: 'amir.khan@lakeside.example',
    displayName: 'Amir Khan',
    role: 'employee',
    siteIds: [STUB_SITE_ID],
    status: 'active',
    invitedAt: getRelativeTime(-100_000),
    inviteExpiresAt: null,
    ...values,
  };
}

function buildInviteTimes(): Pick<Person, 'invitedAt' | 'inviteExpiresAt'> {
  return {
    invitedAt: getRelativeTime(0),
    inviteExpiresAt: getRelativeTime(INVITE_LIFETIME_DAYS * 24 * 60),
  };
}

export function buildInvitee(values: Partial<Person> = {}): Person {
  return buildPerson({
    userId: null,
    email: 'june.lee@lakeside.example',
    displayName: null,
    status: 'invited',
    ...buildInviteTimes(),
    ...values,
  });
}

export function buildImportRow(lineNumber: number, values: Partial<ImportRow> = {}): ImportRow {
  return {
    lineNumber,
    email: `driver${lineNumber}@lakeside.example`,
    role: 'employee',
    siteIds: [STUB_SITE_ID],
    importStatus: 'invited',
    ...values,
  };
}

export function createMembershipStub(): StubModule<typeof membershipRoutes, MembershipRecords> {
  const people = new Map<string, Person>();
  const importRows: ImportRow[] = [];
  const importProgress = { unsentInviteCount: 0 };
  const setupStatus = {
    siteCount: 1,
    personCount: 214,
    invitedCount: 12,
    channelCount: 3,
    testedChannelCount: 2,
    hasSentAlert: true,
  };

  return {
    records: { people, setupStatus, importRows, importProgress },
    handlers: {
      listPeople({ query }) {
        const { search = '', role, status } = query;
        const matches = [...people.values()].filter(
          person =>
            `${person.displayName} ${person.email}`.toLowerCase().includes(search.toLowerCase()) &&
            person.role === (role ?? person.role) &&
            person.status === (status ?? person.status),
        );
        return { ...paginateItems(matches, query), totalCount: matches.length };
      },
      getPerson: ({ params }) => getRecord(people, params.id),
      invitePerson({ body }) {
        const invitee = buildInvitee(body);
        people.set(invitee.id, invitee);
        return invitee;
      },
      updatePerson: ({ params, body }) => Object.assign(getRecord(people, params.id), body),
      resendInvite: ({ params }) => Object.assign(getRecord(people, params.id), buildInviteTimes()),
      revokeInvite: ({ params }) => void people.delete(params.id),
      importPeople: ({ query }) => ({
        rows: importRows,
        importedAt: query.dryRun ? null : getRelativeTime(0),
      }),
      getImportProgress: () => importProgress,
      getSetupStatus: () => setupStatus,
    },
  };
}

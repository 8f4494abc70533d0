import { randomUUID } from 'node:crypto';
import { DEFAULT_EVENT_TYPES, type Role } from '@frostcall/contract';
import type { Context } from '@frostcall/server/context';
import { getOnlyRow } from '@frostcall/server/infrastructure/db/rows';
import { users } from '@frostcall/server/modules/account/schema';
import { alerts, type AlertRow } from '@frostcall/server/modules/alerts/schema';
import { memberships } from '@frostcall/server/modules/memberships/schema';
import { organizations } from '@frostcall/server/modules/organizations/schema';
import { sites, weatherRules } from '@frostcall/server/modules/sites/schema';
import { sourceEvents } from '@frostcall/server/modules/weather/schema';
import { hashSync } from '@node-rs/argon2';
import { addHours } from 'date-fns/addHours';

// These functions insert rows directly, for the sample company, tests and benchmarks.

export const TEST_PASSWORD = 'snow-day-2027';
const testPasswordHash = hashSync(TEST_PASSWORD);
const INSERT_BATCH_SIZE = 2000;

type FactoryContext = Pick<Context, 'db' | 'clock'>;
export type OrganizationRow = typeof organizations.$inferSelect;
export type SiteRow = typeof sites.$inferSelect;
export type SourceEventRow = typeof sourceEvents.$inferSelect;

export async function insertOrganization(
  { db }: FactoryContext,
  values: Partial<OrganizationRow> = {},
): Promise<OrganizationRow> {
  return getOnlyRow(
    await db
      .insert(organizations)
      .values({ name: 'Lakeside Logistics', ...values })
      .returning(),
  );
}

/** Inserts a site with the default weather rule. */
export async function insertSite(
  { db }: FactoryContext,
  orgId: string,
  values: Partial<SiteRow> = {},
): Promise<SiteRow> {
  const defaults = {
    name: 'Buffalo Hub',
    lat: 42.8864,
    lon: -78.8784,
    zoneCodes: ['NYZ010', 'NYC029'],
  };
  const site = getOnlyRow(
    await db
      .insert(sites)
      .values({ orgId, timeZone: 'America/New_York', ...defaults, ...values })
      .returning(),
  );
  await db.insert(weatherRules).values({
    siteId: site.id,
    eventTypes: DEFAULT_EVENT_TYPES,
    minSeverity: 'Minor',
    autoDraft: true,
  });
  return site;
}

export interface MemberValues {
  siteIds: string[];
  role?: Role;
  email?: string;
  displayName?: string;
  phone?: string;
}

export interface Member extends Required<Omit<MemberValues, 'phone'>> {
  userId: string;
  membershipId: string;
}

/** Inserts active members whose password is `TEST_PASSWORD`. */
export async function insertMembers(
  { db }: FactoryContext,
  orgId: string,
  values: MemberValues[],
): Promise<Member[]> {
  const members = values.map(memberValues => {
    const userId = randomUUID();
    return {
      userId,
      membershipId: randomUUID(),
      role: 'employee' as const,
      email: `${userId}@lakeside.example`,
      displayName: `Member ${userId.slice(0, 8)}`,
      ...memberValues,
    };
  });
  for (let index = 0; index < members.length; index += INSERT_BATCH_SIZE) {
    const batch = members.slice(index, index + INSERT_BATCH_SIZE);
    await db
      .insert(users)
      .values(
        batch.map(member => ({ ...member, id: member.userId, passwordHash: testPasswordHash })),
      );
    await db.insert(memberships).values(
      batch.map(member => ({
        ...member,
        id: member.membershipId,
        orgId,
        status: 'active' as const,
      })),
    );
  }
  return members;
}

/** Inserts a storm that is in progress. It lists no zone, so it matches no site by itself. */
export async function insertSourceEvent(
  { db, clock }: FactoryContext,
  values: Partial<SourceEventRow> = {},
): Promise<SourceEventRow> {
  const now = clock.now();
  const rows = await db
    .insert(sourceEvents)
    .values({
      id: `urn:test:${randomUUID()}`,
      source: 'nws',
      hazardKey: randomUUID(),
      event: 'Winter Storm Warning',
      severity: 'Severe',
      senderName: 'NWS Buffalo NY',
      headline: 'Winter Storm Warning issued by NWS Buffalo NY',
      description:
        'WHAT: Heavy snow. Total accumulations of 8 to 14 inches.\n\nWHERE: Northern Erie county.',
      instruction: 'If you must travel, keep a flashlight, food and water in your vehicle.',
      zoneCodes: [],
      issuedAt: now,
      effective: now,
      expires: addHours(now, 8),
      startsAt: now,
      endsAt: addHours(now, 24),
      ...values,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Inserts a pending draft. It is a lead's own message unless `values` names a source event. */
export async function insertDraft(
  { db, clock }: FactoryContext,
  site: Pick<SiteRow, 'id' | 'orgId'>,
  values: Partial<AlertRow> = {},
): Promise<AlertRow> {
  const rows = await db
    .insert(alerts)
    .values({
      orgId: site.orgId,
      siteId: site.id,
      kind: values.sourceEventId ? 'initial' : 'manual',
      title: 'Winter Storm Warning',
      body: 'WHAT: Heavy snow. Total accumulations of 8 to 14 inches.',
      severity: 'Severe',
      channels: ['push'],
      createdAt: clock.now(),
      ...values,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Inserts an alert that is already sent, without delivering it. */
export function insertSentAlert(
  context: FactoryContext,
  site: Pick<SiteRow, 'id' | 'orgId'>,
  values: Partial<AlertRow> = {},
): Promise<AlertRow> {
  const sentAt = values.sentAt ?? context.clock.now();
  return insertDraft(context, site, {
    status: 'sent',
    createdAt: sentAt,
    approvedAt: sentAt,
    sentAt,
    ...values,
  });
}

import { channels } from '@frostcall/server/modules/channels/schema';
import type { Context } from '@frostcall/server/context';
import {
  insertMembers,
  insertOrganization,
  insertSite,
  type Member,
  type MemberValues,
  type SiteRow,
} from './factories';

export const TEST_LOGINS = {
  lead: 'dana.whitfield@lakeside.example',
  employee: 'maya.ortiz@lakeside.example',
};

const SITES = [
  {
    name: 'Buffalo Hub',
    lat: 42.8864,
    lon: -78.8784,
    zoneCodes: ['NYZ010', 'NYC029'],
    isHub: true,
    headCount: 84,
  },
  {
    name: 'Batavia Yard',
    lat: 42.9981,
    lon: -78.1875,
    zoneCodes: ['NYZ011', 'NYC037'],
    headCount: 26,
  },
  {
    name: 'Erie Depot',
    lat: 42.1292,
    lon: -80.0851,
    zoneCodes: ['PAZ001', 'PAC049'],
    headCount: 38,
  },
  {
    name: 'Rochester Hub',
    lat: 43.1566,
    lon: -77.6088,
    zoneCodes: ['NYZ003', 'NYC055'],
    isHub: true,
    headCount: 34,
  },
  {
    name: 'Dunkirk Cross-Dock',
    lat: 42.4795,
    lon: -79.3339,
    zoneCodes: ['NYZ019', 'NYC013'],
    headCount: 15,
  },
];

const GIVEN_NAMES =
  'Amir June Rosa Theo Priya Marcus Elena Owen Keisha Luis Hannah Dmitri Grace Samuel Noor Caleb Ingrid'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Khan Lee Silva Brandt Nowak Okafor Russo Murphy Nguyen Kowalski Haddad Fischer Jackson'.split(
    ' ',
  );

export interface SampleSite {
  site: SiteRow;
  /** The generated employees, without the test logins. */
  employees: Member[];
}

export interface SampleCompany {
  lead: Member;
  employee: Member;
  sites: SampleSite[];
}

/** The name lists have coprime lengths, so the first 221 indexes give distinct names. */
function buildEmployee(index: number, siteId: string): MemberValues {
  const displayName = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
  return {
    displayName,
    email: `${displayName.toLowerCase().replace(' ', '.')}@lakeside.example`,
    phone: `(716) 555-01${String(index % 100).padStart(2, '0')}`,
    siteIds: [siteId],
  };
}

export async function insertSampleCompany(context: Context): Promise<SampleCompany> {
  const { id: orgId } = await insertOrganization(context, { publicAlertsEnabled: true });
  const sites: SampleSite[] = [];
  let employeeCount = 0;
  for (const { headCount, ...values } of SITES) {
    const site = await insertSite(context, orgId, { ...values, lookupZoneCodes: values.zoneCodes });
    const employeeValues = Array.from({ length: headCount }, () =>
      buildEmployee(employeeCount++, site.id),
    );
    sites.push({ site, employees: await insertMembers(context, orgId, employeeValues) });
  }

  const siteIds = sites.map(({ site }) => site.id);
  const [buffaloId, , erieId] = siteIds as [string, string, string];
  const [lead, employee] = (await insertMembers(context, orgId, [
    { displayName: 'Dana Whitfield', email: TEST_LOGINS.lead, role: 'lead', siteIds },
    {
      displayName: 'Maya Ortiz',
      email: TEST_LOGINS.employee,
      phone: '(716) 555-0142',
      siteIds: [buffaloId, erieId],
    },
    {
      displayName: 'Victor Adeyemi',
      email: 'victor.adeyemi@lakeside.example',
      role: 'lead',
      siteIds: [buffaloId],
    },
  ])) as [Member, Member];

  await context.db.insert(channels).values([
    {
      orgId,
      siteId: buffaloId,
      type: 'slack',
      target: 'https://hooks.slack.example/services/T0/B0/x9Qe',
    },
    {
      orgId,
      siteId: buffaloId,
      type: 'teams',
      target: 'https://teams.example/workflows/buffalo/7fA2',
    },
    {
      orgId,
      siteId: buffaloId,
      type: 'email',
      target: 'dispatch@lakeside.example, gatehouse@lakeside.example',
    },
    { orgId, siteId: erieId, type: 'email', target: 'erie.office@lakeside.example' },
  ]);
  return { lead, employee, sites };
}

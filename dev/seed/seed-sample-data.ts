import type { Context } from '@frostcall/server/context';
import { createSession } from '@frostcall/server/modules/auth/sessions';
import { organizations } from '@frostcall/server/modules/organizations/schema';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import type { Environment } from '../environment';
import { createApiClient } from '../testing/api-client';
import { waitUntil } from '../testing/wait-until';
import { insertSentAlert, insertSourceEvent, type Member } from './factories';
import { submitSampleCheckIn, submitSampleCheckIns } from './sample-check-ins';
import { insertSampleCompany, type SampleCompany, type SampleSite } from './sample-company';
import { buildSampleStorm } from './sample-storm';

const PAST_STORMS = [
  {
    ageDays: 6,
    event: 'Winter Storm Warning',
    severity: 'Severe',
    title: 'Winter Storm Warning: night shift starts at 10 PM',
  },
  {
    ageDays: 19,
    event: 'Winter Weather Advisory',
    severity: 'Moderate',
    title: 'Winter Weather Advisory',
  },
] as const;

async function insertPastAlerts(
  context: Context,
  { lead, employee, sites }: SampleCompany,
): Promise<void> {
  for (const { ageDays, title, ...eventValues } of PAST_STORMS) {
    const sentAt = subDays(context.clock.now(), ageDays);
    const pastContext = { ...context, clock: { now: () => sentAt } };
    const sourceEvent = await insertSourceEvent(pastContext, {
      ...eventValues,
      headline: eventValues.event,
    });
    const responseContext = { ...context, clock: { now: () => addHours(sentAt, 0.2) } };

    for (const { site, employees } of sites) {
      const values = {
        sourceEventId: sourceEvent.id,
        title,
        severity: sourceEvent.severity,
        approvedBy: lead.userId,
      };
      const alert = await insertSentAlert(pastContext, site, {
        ...values,
        isEdited: title !== sourceEvent.event,
      });
      const testMembers = [lead, employee].filter(member => member.siteIds.includes(site.id));
      await submitSampleCheckIns(responseContext, alert, [...testMembers, ...employees]);
    }
  }
}

/** Approves the Erie draft as its lead would, and adds check-ins with one open help request. */
async function sendCurrentAlert(
  { context, url }: Environment,
  { lead, sites }: SampleCompany,
): Promise<void> {
  const { site, employees } = sites.find(({ site }) => site.name === 'Erie Depot') as SampleSite;
  const client = createApiClient(
    url,
    (await createSession(context, lead.membershipId)).sessionToken,
  );
  const draft = await waitUntil(
    async () => (await client.listDrafts({ query: { siteId: site.id } })).items[0],
  );
  const title = 'Winter Weather Advisory: icy lots and ramps';
  await client.approveDraft({ params: draft, body: { version: draft.version, title } });
  await waitUntil(async () =>
    (await client.listAlerts()).items.some(alert => alert.id === draft.id),
  );

  const [strandedEmployee, ...otherEmployees] = employees as [Member, ...Member[]];
  await submitSampleCheckIns(context, draft, otherEmployees);
  const note = 'Car is stuck on Route 5 by the north entrance.';
  await submitSampleCheckIn(context, draft, strandedEmployee, { response: 'need_help', note });
}

/**
 * Creates the sample company unless the database has an organization, and fills the fake NWS feed
 * with `capturedFeatures` or with the sample storm.
 */
export async function seedSampleData(
  environment: Environment,
  capturedFeatures?: object[],
): Promise<void> {
  const { context, weather } = environment;
  const [organization] = await context.db
    .select()
    .from(organizations)
    .orderBy(organizations.createdAt)
    .limit(1);
  const company = organization ? undefined : await insertSampleCompany(context);
  if (company) await insertPastAlerts(context, company);

  weather.nwsFeatures.push(
    ...(capturedFeatures ?? buildSampleStorm(organization?.createdAt ?? new Date())),
  );
  if (company && !capturedFeatures) await sendCurrentAlert(environment, company);
}

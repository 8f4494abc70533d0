import { buildCapAlert } from '@frostcall/dev/fakes/weather/cap-alerts';
import { expect, test } from 'vitest';
import { listDrafts, setUpWeatherServer } from '../../../test/weather/weather-server';
import { pollIpaws } from '../weather/ingest-ipaws';
import { updateOrganization } from './manage-organizations';

const { server, publish, createSite } = await setUpWeatherServer();
const { db } = server.context;

test('switching a subscription back on drafts the alerts in force', async () => {
  const { organization, lead, buildFeature } = await createSite();
  await updateOrganization(db, organization.id, { subscriptionActive: false });
  await publish(buildFeature());

  await updateOrganization(db, organization.id, { subscriptionActive: true });
  await server.waitForIdleJobs();

  expect(await listDrafts(await server.signIn(lead))).toMatchObject([
    { title: 'Winter Storm Warning' },
  ]);
});

test('switching public alerts on drafts the public alerts in force', async () => {
  const { organization, lead } = await createSite({ zoneCodes: ['NYC029'] });
  server.weather.ipawsAlerts.push(buildCapAlert());
  await pollIpaws(server.context, null);
  await server.waitForIdleJobs();

  await updateOrganization(db, organization.id, { publicAlertsEnabled: true });
  await server.waitForIdleJobs();

  expect(await listDrafts(lead)).toMatchObject([{ sourceEvent: { source: 'ipaws' } }]);
});

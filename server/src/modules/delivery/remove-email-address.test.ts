import { expect, test } from 'vitest';
import { addChannel, approveAlert } from '../../../test/delivery-fixtures';
import { setUpServer } from '../../../test/setup-server';
import { channels } from '../channels/schema';
import { removeEmailAddress } from './remove-email-address';
import { deliveries } from './schema';

const server = await setUpServer();
const { db } = server.context;

test.each(['rosa@lakeside.example', 'typo@lakeside.invalid'])(
  '%s is removed from channels and deliveries, and other addresses stay',
  async address => {
    const records = await server.createOrganization();
    const channel = await addChannel(records, 'email', `${address}, night.${address}`);
    await records.lead.testChannel({ params: channel });
    await approveAlert(server, records);
    await server.waitForIdleJobs();

    await removeEmailAddress(db, address);

    const rows = JSON.stringify([
      await db.select().from(channels),
      await db.select().from(deliveries),
    ]);
    expect(rows).toContain(`"night.${address}"`);
    expect(rows).not.toContain(`"${address}`);
  },
);

test('a channel with no other address is deleted', async () => {
  const records = await server.createOrganization();
  const channel = await addChannel(records, 'email');

  await removeEmailAddress(db, channel.target);

  expect((await records.lead.listChannels({ params: records.site })).items).toEqual([]);
});

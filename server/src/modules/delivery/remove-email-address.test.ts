import { expect, onTestFinished, test, vi } from 'vitest';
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

test.each(['theo@lakeside.example', 'theo@lakeside.invalid'])(
  '%s is not stored when it is removed during its delivery',
  async address => {
    const records = await server.createOrganization();
    await addChannel(records, 'email', `${address}, night.${address}`);
    const { mailer } = server.context;
    const sendEmail = mailer.send.bind(mailer);
    const sendSpy = vi.spyOn(mailer, 'send').mockImplementation(async email => {
      if (email.to === address) await removeEmailAddress(db, address);
      return sendEmail(email);
    });
    onTestFinished(() => sendSpy.mockRestore());

    await approveAlert(server, records);
    await server.waitForIdleJobs();

    const rows = JSON.stringify(await db.select().from(deliveries));
    expect(rows).toContain(`"night.${address}"`);
    expect(rows).not.toContain(`"${address}`);
  },
);

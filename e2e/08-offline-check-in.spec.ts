import { insertSentAlert, insertSourceEvent } from '@frostcall/dev/seed/factories';
import type { TestServer } from '@frostcall/dev/testing/test-server';
import type { Page } from '@playwright/test';
import { getVisibleText } from './support/app-page';
import { expect, test } from './support/fixtures';
import { cutConnection } from './support/network';

const HOUR_MS = 60 * 60 * 1000;

async function createSentAlert(server: TestServer) {
  const { employee, site } = await server.createOrganization();
  const sourceEvent = await insertSourceEvent(server.context);
  const alert = await insertSentAlert(server.context, site, {
    sourceEventId: sourceEvent.id,
    sentAt: new Date(Date.now() - HOUR_MS),
  });
  const getCheckIn = async () => (await employee.getAlert({ params: alert })).checkIn;
  return { employee, getCheckIn };
}

/** Taps "I'm safe" and returns times that enclose the tap. */
async function queueCheckIn(phone: Page) {
  const startTime = Date.now();
  await phone.getByRole('button', { name: "I'm safe" }).click();
  await expect(getVisibleText(phone, /^I'm safe · Queued at/)).toBeVisible();
  return { startTime, endTime: Date.now() };
}

test('an offline check-in is queued, then syncs with its original time', async ({
  server,
  openPhone,
}) => {
  const { employee, getCheckIn } = await createSentAlert(server);
  const phone = await openPhone(employee);
  await phone.getByText('Winter Storm Warning').waitFor();
  const restoreConnection = await cutConnection(phone, server.url);

  const { startTime, endTime } = await queueCheckIn(phone);
  expect(await getCheckIn()).toBeNull();
  await restoreConnection();

  await expect(getVisibleText(phone, /^I'm safe · \d/)).toBeVisible();
  const checkIn = await getCheckIn();
  expect(checkIn?.response).toBe('safe');
  expect(Date.parse(checkIn!.updatedAt)).toBeGreaterThanOrEqual(startTime);
  expect(Date.parse(checkIn!.updatedAt)).toBeLessThanOrEqual(endTime);
});

test('the feed, the alert and the queued check-in survive a relaunch while offline', async ({
  server,
  openPhone,
}) => {
  const { employee, getCheckIn } = await createSentAlert(server);
  const phone = await openPhone(employee);
  await phone.getByText('Winter Storm Warning').waitFor();
  const restoreConnection = await cutConnection(phone, server.url);
  const { endTime } = await queueCheckIn(phone);

  await phone.reload();

  await expect(getVisibleText(phone, /^Last updated/)).toBeVisible();
  await phone.getByText('Winter Storm Warning').click();
  await expect(getVisibleText(phone, /Total accumulations of 8 to 14 inches/)).toBeVisible();
  await expect(getVisibleText(phone, /^I'm safe · Queued at/)).toBeVisible();

  await restoreConnection();

  await expect(getVisibleText(phone, /^I'm safe · \d/)).toBeVisible();
  expect(Date.parse((await getCheckIn())!.updatedAt)).toBeLessThanOrEqual(endTime);
});

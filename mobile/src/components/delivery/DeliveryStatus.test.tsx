import type { Delivery, Role } from '@frostcall/contract';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { buildDelivery } from '@frostcall/dev/api-stub/modules/delivery';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

const FAILURE = { status: 'failed', failureCause: 'channel_archived' } as const;

async function renderDelivery(values: Partial<Delivery>, role: Role = 'lead') {
  const alert = buildSentAlert();
  const delivery = buildDelivery(alert.id, values);
  const app = await renderApp({
    role,
    prepare({ records }) {
      records.alerts.set(alert.id, alert);
      records.deliveries.set(delivery.id, delivery);
    },
  });
  return { app, alert, delivery };
}

test("the notice on a lead's feed leads to the cause of a failed delivery", async () => {
  await renderDelivery(FAILURE);

  fireEvent.press(await screen.findByText('Review'));

  expect(await screen.findByText(/^That Slack channel is archived/)).toBeOnTheScreen();
});

test('Retry restarts a failed delivery', async () => {
  const { app, alert } = await renderDelivery(FAILURE);
  await app.navigate('AlertDetail', { alertId: alert.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry Slack' }));

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('a result appears without a refresh', async () => {
  const { app, alert, delivery } = await renderDelivery({ status: 'pending' });
  await app.waitForSocket();
  await app.navigate('AlertDetail', { alertId: alert.id });
  await screen.findByText('Sending');

  delivery.status = 'delivered';
  app.stub.emitEvent('delivery:updated', { alertId: alert.id });

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test("an employee's app requests no deliveries", async () => {
  const { app, alert } = await renderDelivery(FAILURE, 'employee');

  await app.navigate('AlertDetail', { alertId: alert.id });
  await screen.findByText(/Travel could be impossible/);

  expect(app.stub.requests.filter(request => request.name.endsWith('Deliveries'))).toEqual([]);
});

import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

test('an empty feed says that there are no alerts', async () => {
  await renderApp();

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('a sent alert appears without a refresh', async () => {
  const app = await renderApp();
  await app.waitForSocket();
  const alert = buildSentAlert({ title: 'Second shift is cancelled' });

  app.stub.records.alerts.set(alert.id, alert);
  app.stub.emitEvent('alert:sent', alert);

  expect(await screen.findByText('Second shift is cancelled')).toBeOnTheScreen();
});

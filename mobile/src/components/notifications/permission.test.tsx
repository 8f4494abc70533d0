import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

function renderWithoutPermission(isPromptAccepted: boolean) {
  return renderApp({
    prepare: (_stub, device) =>
      Object.assign(device.notifications, { isPermitted: false, isPromptAccepted }),
  });
}

test('the system prompt appears only after the explanation is accepted', async () => {
  const { device } = await renderWithoutPermission(true);
  const button = await screen.findByRole('button', { name: 'Allow notifications' });
  expect(device.notifications.promptCount).toBe(0);

  fireEvent.press(button);

  await waitFor(() => expect(screen.queryByText("Don't miss an alert")).toBeNull());
  expect(device.notifications.isPermitted).toBe(true);
});

test('"Not now" hides the explanation, also after a relaunch', async () => {
  const app = await renderWithoutPermission(true);

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  await app.relaunch();

  await screen.findByText('No alerts yet');
  expect(screen.queryByText("Don't miss an alert")).toBeNull();
});

test('after a denial, the hint on Account opens the system settings', async () => {
  const app = await renderWithoutPermission(false);
  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  await app.navigate('Tabs', { screen: 'Account' });

  fireEvent.press(await screen.findByText(/off in this phone's settings/));

  expect(app.device.notifications.settingsOpenCount).toBe(1);
});

test('the hint disappears on return from the system settings', async () => {
  const app = await renderWithoutPermission(false);
  await app.navigate('Tabs', { screen: 'Account' });
  await screen.findByText('Enable notifications');

  app.setAppState('background');
  app.device.notifications.isPermitted = true;
  app.setAppState('active');

  await waitFor(() => expect(screen.queryByText('Enable notifications')).toBeNull());
});

test('the switch saves the setting', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Account' });

  fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);

  await waitFor(() =>
    expect(app.stub.getRequests('updateAccount')).toMatchObject([
      { body: { notificationsEnabled: false } },
    ]),
  );
});

test('the switch returns to its value when the save fails', async () => {
  const app = await renderApp();
  app.stub.failRoute('updateAccount');
  await app.navigate('Tabs', { screen: 'Account' });

  fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);

  await screen.findByText(/^Frostcall had a problem/);
  expect(await screen.findByText(/^On this phone/)).toBeOnTheScreen();
});

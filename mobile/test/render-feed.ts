import type { SentAlertDetail } from '@frostcall/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from '../src/api/api';
import { renderApp, type TestApp } from './render-app';

export async function waitForIdleQueries({ runtime }: TestApp) {
  await waitFor(() =>
    expect(runtime.store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0),
  );
}

/** Renders the app with `alerts` in its feed, and resolves once the launch's requests have ended. */
export async function renderFeed(
  alerts: SentAlertDetail[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    ...options,
    prepare(stub, device) {
      alerts.forEach(alert => stub.records.alerts.set(alert.id, alert));
      options.prepare?.(stub, device);
    },
  });
  await app.waitForSocket();
  await screen.findAllByText(alerts[0]!.title);
  await waitForIdleQueries(app);
  return app;
}

export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the detail of the listed alert. The feed below it is then hidden from queries. */
export async function openAlert({ title }: SentAlertDetail) {
  fireEvent.press(await screen.findByText(title));
  await screen.findByRole('heading', { name: title });
}

export async function requestHelp(note = '') {
  await pressButton('I need help');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
  await pressButton('Send help request');
}

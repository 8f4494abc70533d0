import type { RouteName } from '@frostcall/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestApp } from './render-app';
import { waitForIdleQueries } from './render-feed';

/** Restores a failing route and presses Retry, which is then the only cause of a new request. */
export async function restoreRouteAndRetry(app: TestApp, routeName: RouteName) {
  // The socket's connection starts a refetch, and Retry is disabled while that is in flight.
  await app.waitForSocket();
  await screen.findByRole('button', { name: 'Retry' });
  await waitForIdleQueries(app);
  const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });

  app.stub.restoreRoute(routeName);
  fireEvent.press(retryButton);
}

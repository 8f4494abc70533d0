import { act, render, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { App } from '../../App';

test('Splash shows until the stored session has been read', async () => {
  const { runtime } = await renderApp({ isSignedIn: false });
  screen.unmount();
  let resolveReady = () => {};
  const ready = new Promise<void>(resolve => (resolveReady = resolve));
  render(<App runtime={{ ...runtime, ready }} />);
  expect(screen.getByText('Frostcall')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Work email')).toBeNull();

  await act(() => Promise.resolve(resolveReady()));

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

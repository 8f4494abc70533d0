import { render, screen, userEvent } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('Reload brings a crashed screen back', async () => {
  // React reports the caught error.
  console.error = jest.fn();
  let shouldThrow = true;
  function Screen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Alerts</Text>;
  }
  render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Alerts')).toBeOnTheScreen();
});

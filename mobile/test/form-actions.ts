import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for the button to be enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Waits for the field, then replaces its text. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

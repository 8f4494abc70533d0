import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. An open sheet's button wins over the screen's of the same name. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled, presses it and flushes the promises that it starts. */
export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** What the user and the system do to a rendered app. Each resolves once the app has reacted. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** No timer fires between the suspension and `resumedAt`, as on a phone. */
export async function resumeApp(resumedAt = new Date()) {
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(resumedAt);
  await act(async () => focusManager.setFocused(true));
}

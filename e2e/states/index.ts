import { expect } from '@playwright/test';

import { anywhereStates } from './anywhere';
import { deepDiveStates } from './deepDive';
import { historyStates } from './history';
import { homeStates } from './home';
import { logEntryStates } from './logEntry';
import { onboardingStates } from './onboarding';
import { paywallStates } from './paywall';
import { revealStates } from './reveal';
import { settingsStates } from './settings';
import { signInStates } from './signIn';
import type { DriveToState } from './state';
import type { Device } from '../support/Device';
import { ANIMATION_QUIET_FRAME_COUNT, waitForStableScreen } from '../support/stability';

export interface State {
  screen: string;
  name: string;
  drive: DriveToState;
}

const STATES_BY_SCREEN = {
  'sign-in': signInStates,
  onboarding: onboardingStates,
  home: homeStates,
  'log-entry': logEntryStates,
  reveal: revealStates,
  history: historyStates,
  'deep-dive': deepDiveStates,
  paywall: paywallStates,
  settings: settingsStates,
  anywhere: anywhereStates,
};

export const STATES: State[] = Object.entries(STATES_BY_SCREEN).flatMap(([screen, states]) =>
  Object.entries(states).map(([name, drive]) => ({ screen, name: `${screen}-${name}`, drive })),
);

/** Returns the state's marker element once it is visible and the animations have ended. */
export async function enterState(device: Device, { drive }: State) {
  const marker = await drive(device);
  await expect(marker).toBeVisible();
  await waitForStableScreen(device.page, ANIMATION_QUIET_FRAME_COUNT);
  return marker;
}

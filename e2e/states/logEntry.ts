import { expect } from '@playwright/test';

import type { ScreenStates } from './state';
import { createAccount, logHabitDays } from '../support/accounts';
import type { Device } from '../support/Device';
import { getHabitTile } from '../support/flows';
import { setClock } from '../support/time';

/** Thursday has a sleep log and an exercise log. */
async function openLogEntry(device: Device, habit: 'Sleep' | 'Water' = 'Water') {
  const account = await createAccount();
  await logHabitDays(account, 11);
  await setClock(device, account, 'thursdayMorning');
  await device.launchApp({ account });
  await getHabitTile(device, habit).click();
}

export const logEntryStates: ScreenStates = {
  async new(device) {
    await openLogEntry(device);
    return device.getByRole('heading', 'Log Thursday');
  },

  async editing(device) {
    await openLogEntry(device);
    await device.tapButton('Edit 30 min of exercise');
    return device.getByRole('heading', 'Edit exercise');
  },

  async invalid(device) {
    await openLogEntry(device, 'Sleep');
    await device.fillField('Sleep in hours', '20');
    return device.getByText('Enter between 0 and 16 hours.');
  },

  // A browser has no on-screen keyboard, so this shows the focused field in the full layout.
  async 'keyboard-open'(device) {
    await openLogEntry(device);
    await device.fillField('Water in millilitres', '330');
    const field = device.getByRole('textbox', 'Water in millilitres');
    await expect(field).toBeFocused();
    return field;
  },

  async 'delete-with-undo'(device) {
    await openLogEntry(device);
    await device.tapButton('Delete 30 min of exercise');
    return device.getButton('Undo');
  },
};

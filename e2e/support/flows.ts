/** Steps through the UI that several tests share. */

import { expect } from '@playwright/test';

import type { Account } from './accounts';
import type { Device } from './Device';
import { getSignInCode } from './devRoutes';
import type { ImageFile } from './images';

export async function requestCode(device: Device, email: string) {
  await device.tapButton('Sign in with email');
  await device.fillField('Email', email);
  await device.tapButton('Send code');
}

export async function signInWithCode(device: Device, email: string) {
  await requestCode(device, email);
  await expect(device.getByText('Check your inbox')).toBeVisible();
  await device.fillField('Six-digit code', await getSignInCode(email));
}

export async function choosePhoto(device: Device, photo: ImageFile) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tapButton('Choose from library');
  await (await fileChooser).setFiles(photo);
}

export async function uploadPhoto(device: Device, photo: ImageFile) {
  await choosePhoto(device, photo);
  await device.tapButton('Use this photo');
}

export function getHabitTile(device: Device, habit: 'Sleep' | 'Exercise' | 'Water') {
  return device.getButton(new RegExp(`^${habit}: `));
}

export function getPortrait(device: Device, variant: 'Worst' | 'Prediction' | 'Best') {
  return device.getButton(`${variant} portrait`);
}

export async function expectTriptych(device: Device) {
  for (const variant of ['Worst', 'Prediction', 'Best'] as const) {
    await expect(getPortrait(device, variant).locator('img').first()).toBeVisible();
  }
}

/** `outcome` is a button of the fake store's payment sheet. */
export async function checkOut(device: Device, outcome: string) {
  await device.tapButton('Continue');
  await device.tapDialogButton(outcome);
}

export async function deleteAccount(device: Device) {
  await device.tapButton('Delete account');
  await device.fillField('Type DELETE to confirm', 'DELETE');
  // A refetch that is in flight gets a 401.
  device.console.allowNetworkFailure('401');
  await device.tapButton('Delete my account');
}

export async function launchOnTab(
  device: Device,
  account: Account,
  tab: 'reveal' | 'history' | 'settings',
) {
  await device.launchApp({ account, path: `/${tab}`, notificationPermission: 'granted' });
}

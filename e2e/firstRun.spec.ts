import { expect } from '@playwright/test';

import { createEmail } from './support/accounts';
import { closeWeek } from './support/devRoutes';
import { test } from './support/fixtures';
import { expectTriptych, signInWithCode, uploadPhoto } from './support/flows';
import { FACE_PHOTO } from './support/images';

test('a new user signs in, adds a selfie, logs in three taps and gets a reveal', async ({
  device,
}) => {
  const email = createEmail();
  await device.launchApp();

  await signInWithCode(device, email);
  await device.tapButton('Accept');
  await uploadPhoto(device, FACE_PHOTO);
  await device.tapButton('Turn on notifications');

  await device.tapButton('Log 8 h of sleep');
  await device.tapButton('Log 30 min of exercise');
  await device.tapButton('Log 250 ml of water');
  await expect(device.getByText('3/21')).toBeVisible();
  await expect(device.getByText('Pending')).toHaveCount(0);

  await closeWeek(email);
  await device.tapButton(/Your new reveal is here/);

  await expectTriptych(device);
  await expect(device.getByText('14% logged · Hazy')).toBeVisible();
});

import { expect } from '@playwright/test';

import type { ScreenStates } from './state';
import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { choosePhoto, uploadPhoto } from '../support/flows';
import { createFacelessPhoto, FACE_PHOTO } from '../support/images';
import { abortRequests, holdRequests, rejectRequests } from '../support/interception';

async function openPhotoStep(device: Device) {
  const account = await createAccount({ hasPhoto: false, onboardingDone: false });
  await device.launchApp({ account });
}

export const onboardingStates: ScreenStates = {
  async consent(device) {
    const account = await createAccount({ hasConsent: false, onboardingDone: false });
    await device.launchApp({ account });
    return device.getByRole('heading', 'Turn on AI portraits?');
  },

  async 'photo-source'(device) {
    await openPhotoStep(device);
    return device.getByTranslation('photo.source.title');
  },

  async camera(device) {
    await device.page.context().grantPermissions(['camera']);
    await openPhotoStep(device);
    await device.tapButton('Take a selfie');
    await expect(device.getButton('Take photo')).toBeEnabled();
    return device.getByTranslation('photo.camera.title');
  },

  async 'camera-denied'(device) {
    // Every permission that the list omits is denied.
    await device.page.context().grantPermissions([]);
    await openPhotoStep(device);
    await device.tapButton('Take a selfie');
    return device.getByTranslation('photo.cameraDenied.title');
  },

  async crop(device) {
    await openPhotoStep(device);
    await choosePhoto(device, FACE_PHOTO);
    return device.getByTranslation('photo.crop.title');
  },

  async uploading(device) {
    await holdRequests(device, '/photo');
    await openPhotoStep(device);
    await uploadPhoto(device, FACE_PHOTO);
    return device.getButton('Uploading…');
  },

  async 'no-face'(device) {
    device.console.allowNetworkFailure('422');
    await openPhotoStep(device);
    await uploadPhoto(device, await createFacelessPhoto(device.page));
    return device.getByTranslation('photo.errors.noFace');
  },

  // The app downsizes every photo, so only a proxy with a lower limit can answer 413.
  async 'too-large'(device) {
    await rejectRequests(device, '/photo', 413, 'too_large');
    await openPhotoStep(device);
    await uploadPhoto(device, FACE_PHOTO);
    return device.getByTranslation('photo.errors.tooLarge');
  },

  async 'upload-failed'(device) {
    await abortRequests(device, '/photo');
    await openPhotoStep(device);
    await uploadPhoto(device, FACE_PHOTO);
    return device.getButton('Retry');
  },

  async notifications(device) {
    await device.launchApp({ account: await createAccount({ onboardingDone: false }) });
    return device.getByTranslation('onboarding.notifications.title');
  },
};

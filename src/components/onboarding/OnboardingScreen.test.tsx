import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '@/testing/actions';
import { pressAndroidBack, testOnAndroid } from '@/testing/androidBack';
import { buildUser } from '@/testing/factories';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { OnboardingScreen } from './OnboardingScreen';

const USER_WITH_PHOTO = buildUser({ onboardingDone: false });
const USER_WITH_CONSENT = { ...USER_WITH_PHOTO, photo: null };
const NEW_USER = {
  ...USER_WITH_CONSENT,
  consent: { ...USER_WITH_PHOTO.consent, aiPortraitGranted: false },
};

async function renderOnboarding(user, { permission = 'undetermined', answer = 'granted' } = {}) {
  const { push } = createFakeServices();
  push.getPermission.mockResolvedValue(permission);
  push.requestPermission.mockResolvedValue(answer);
  await renderInApp(<OnboardingScreen />, { user, services: { push } });
  await screen.findByRole('progressbar', { name: /^Step/ });
}

async function finishWith(buttonName: string) {
  mockApi.onPatch('/me').reply(200, buildUser());
  await pressButton(buttonName);
  await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
  return JSON.parse(mockApi.history.patch[0].data);
}

test.each([
  ['Step 1 of 3', NEW_USER],
  ['Step 2 of 3', USER_WITH_CONSENT],
  ['Step 3 of 3', USER_WITH_PHOTO],
])('resumes at the first incomplete step: %s', async (expectedLabel, user) => {
  await renderOnboarding(user);

  expect(screen.getByRole('progressbar')).toHaveAccessibleName(expectedLabel);
});

test('accepting consent leads to the photo', async () => {
  mockApi.onPut('/consent').reply(200, USER_WITH_CONSENT);
  await renderOnboarding(NEW_USER);

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: 'Take a selfie' })).toBeOnTheScreen();
});

test.each([
  ['declining consent', NEW_USER],
  ['skipping the photo', USER_WITH_CONSENT],
])('%s leads to notifications, which promise no portrait', async (_action, user) => {
  await renderOnboarding(user);

  await pressButton('Not now');

  expect(await screen.findByText(/A last call before your week closes/)).toBeOnTheScreen();
});

test('allowing notifications finishes with a reminder at 21:00', async () => {
  await renderOnboarding(USER_WITH_PHOTO);

  const patch = await finishWith('Turn on notifications');

  expect(patch).toEqual({ onboardingDone: true, reminderTime: '21:00' });
});

test('denying the system prompt finishes without a reminder', async () => {
  await renderOnboarding(USER_WITH_PHOTO, { answer: 'blocked' });

  expect(await finishWith('Turn on notifications')).toEqual({ onboardingDone: true });
});

test('Not now finishes without a reminder', async () => {
  await renderOnboarding(USER_WITH_PHOTO);

  expect(await finishWith('Not now')).toEqual({ onboardingDone: true });
});

test('a blocked prompt opens the system settings and stays on the step', async () => {
  await renderOnboarding(USER_WITH_PHOTO, { permission: 'blocked' });

  await pressButton('Open Settings');

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  expect(mockApi.history.patch).toHaveLength(0);
});

test('a failure to finish is shown', async () => {
  mockApi.onPatch('/me').networkError();
  await renderOnboarding(USER_WITH_PHOTO);

  await pressButton('Not now');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Morrow/);
});

testOnAndroid('the back button does not decline consent', async () => {
  await renderOnboarding(NEW_USER);

  pressAndroidBack();

  expect(screen.getByText('Turn on AI portraits?')).toBeOnTheScreen();
});

testOnAndroid('the back button returns to a skipped step', async () => {
  await renderOnboarding(NEW_USER);
  await pressButton('Not now');

  pressAndroidBack();

  expect(screen.getByText('Turn on AI portraits?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as userHooks from '@/hooks/useUser';
import { advanceTime, pressButton, setOnline } from '@/testing/actions';
import { buildUser, buildWeek } from '@/testing/factories';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { HomeScreen } from './HomeScreen';

const WEDNESDAY_MORNING = new Date('2027-01-13T09:00:00Z');
const SUNDAY_MORNING = new Date('2027-01-17T10:00:00Z');
const SUNDAY_EVENING = new Date('2027-01-17T20:00:00Z');

async function renderHome({ now = WEDNESDAY_MORNING, weeks = [], user = {}, services = {} } = {}) {
  jest.setSystemTime(now);
  mockApi.onGet(/^\/weeks/).reply(200, { items: weeks, nextCursor: null });
  mockApi.onGet(/^\/logs/).reply(200, { items: [] });
  await renderInApp(<HomeScreen />, { user: buildUser(user), services });
  await screen.findByText('Today');
}

function rejectWrites() {
  mockApi.onPost('/logs').replyOnce(409, { code: 'week_closed' });
}

test('three taps log all three habits without a network', async () => {
  await renderHome();
  await setOnline(false);

  await pressButton('Log 8 h of sleep');
  await pressButton('Log 30 min of exercise');
  await pressButton('Log 250 ml of water');

  expect(screen.getByText('3/21')).toBeOnTheScreen();
});

test('Undo removes the entry of a quick add', async () => {
  await renderHome();
  await pressButton('Log 250 ml of water');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Water: not logged/ })).toBeOnTheScreen();
});

test('the sleep button edits once sleep is logged', async () => {
  await renderHome();

  await pressButton('Log 8 h of sleep');

  expect(screen.getByRole('button', { name: 'Edit sleep' })).toBeOnTheScreen();
});

test('shows how many logs reach the next tier', async () => {
  await renderHome();

  await pressButton('Log 250 ml of water');

  expect(screen.getByText(/7 more logs make it soft/)).toBeOnTheScreen();
});

test('the offline notice counts pending entries', async () => {
  await renderHome();
  await setOnline(false);

  await pressButton('Log 250 ml of water');

  expect(screen.getByText(/1 log will sync/)).toBeOnTheScreen();
});

test('a rejected entry stays visible with its reason', async () => {
  await renderHome();
  rejectWrites();

  await pressButton('Log 250 ml of water');

  expect(await screen.findByText('That week had already closed.')).toBeOnTheScreen();
});

test('moving a rejected entry logs it for today', async () => {
  await renderHome();
  rejectWrites();
  await pressButton('Log 250 ml of water');

  await pressButton('Move to Wednesday');

  expect(screen.getByRole('button', { name: /^Water: 250 ml/ })).toBeOnTheScreen();
});

test('shows "Portraits off" without consent', async () => {
  await renderHome({ user: { consent: { ...buildUser().consent, aiPortraitGranted: false } } });

  expect(screen.getByText('Portraits off')).toBeOnTheScreen();
});

test('offers the photo step with consent and no photo', async () => {
  await renderHome({ user: { photo: null } });

  await pressButton('Add a photo');

  expect(router.push).toHaveBeenCalledWith('/photo');
});

test.each([
  [{ status: 'ready' }, 'Your new reveal is here'],
  [{ status: 'failed', isDelayed: false }, 'Your portrait is on its way'],
  [{ status: 'failed', isDelayed: true }, 'Portrait delayed'],
  [{ status: 'skipped', skipReason: 'no_consent' }, 'Portraits were off'],
])('a latest week with %j shows "%s"', async (week, expectedText) => {
  await renderHome({ weeks: [buildWeek(week)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the Sunday banner when notifications are denied', async () => {
  const push = { ...createFakeServices().push, getPermission: async () => 'blocked' };

  await renderHome({ now: SUNDAY_MORNING, services: { push } });

  expect(await screen.findByText(/It’s Sunday/)).toBeOnTheScreen();
});

test('hides the Sunday banner when notifications are allowed', async () => {
  await renderHome({ now: SUNDAY_MORNING });

  expect(screen.queryByText(/It’s Sunday/)).not.toBeOnTheScreen();
});

test('says on Sunday evening that logs count toward Monday', async () => {
  await renderHome({ now: SUNDAY_EVENING });

  expect(screen.getByText(/New logs count toward Monday/)).toBeOnTheScreen();
});

test('a log on Sunday evening is visible and counted once', async () => {
  await renderHome({ now: SUNDAY_EVENING });

  await pressButton('Log 250 ml of water');

  expect(screen.getByRole('button', { name: /^Water: 250 ml/ })).toBeOnTheScreen();
  expect(screen.getByText('1/21')).toBeOnTheScreen();
});

test('Sunday is the last day of the strip in an en-US locale', async () => {
  await renderHome({ now: SUNDAY_MORNING });

  await pressButton('Log 250 ml of water');

  const days = screen.getAllByRole('button', { name: /day, January \d+/ });
  expect(days.at(-1)).toHaveAccessibleName(/^Sunday, January 17.*Water/);
});

test('the open screen starts an empty week at the close', async () => {
  await renderHome({ now: new Date('2027-01-17T18:59:00Z') });
  await pressButton('Log 250 ml of water');

  await advanceTime(60_000);

  expect(screen.getByText('0/21')).toBeOnTheScreen();
});

test('a quick add offers the exercise target, as the sheet does', async () => {
  await renderHome({ user: { targets: { ...buildUser().targets, exerciseMin: 45 } } });

  expect(screen.getByRole('button', { name: 'Log 45 min of exercise' })).toBeOnTheScreen();
});

test('a tick re-renders only the countdown', async () => {
  await renderHome({ now: SUNDAY_MORNING });
  await advanceTime(5000);
  const useUserSpy = jest.spyOn(userHooks, 'useUser');

  await advanceTime(60_000);

  expect(screen.getByText('Reveal in 8h 59m')).toBeOnTheScreen();
  expect(useUserSpy).not.toHaveBeenCalled();
});

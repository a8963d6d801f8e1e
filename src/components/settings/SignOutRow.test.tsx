import { screen, waitFor } from '@testing-library/react-native';

import { useWeekLogs } from '@/hooks/useWeekLogs';
import { pressButton } from '@/testing/actions';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { SignOutRow } from './SignOutRow';

jest.mock('@/hooks/useWeekLogs');

async function pressSignOut({ pendingCount = 0, rejectedEntries = [] } = {}) {
  useWeekLogs.mockReturnValue({ pendingCount, rejectedEntries });
  const { sessionStore } = await renderInApp(<SignOutRow />);
  await pressButton('Sign out');
  return sessionStore;
}

test('revokes the token and ends the session', async () => {
  mockApi.onDelete('/auth/session').reply(204);

  const sessionStore = await pressSignOut();

  await waitFor(() => expect(sessionStore.getState().endReason).toBe('signedOut'));
});

test('asks first, counting pending and rejected entries', async () => {
  await pressSignOut({ pendingCount: 2, rejectedEntries: [{ id: 'rejected' }] });

  expect(screen.getByText('3 logs haven’t synced')).toBeOnTheScreen();
  expect(mockApi.history.delete).toEqual([]);
});

test('signs out with pending entries after confirmation', async () => {
  mockApi.onDelete('/auth/session').reply(204);
  const sessionStore = await pressSignOut({ pendingCount: 1 });

  await pressButton('Delete and sign out');

  await waitFor(() => expect(sessionStore.getState().endReason).toBe('signedOut'));
});

test('offline, keeps the session and warns that pushes may continue', async () => {
  mockApi.onDelete('/auth/session').networkError();

  const sessionStore = await pressSignOut();

  expect(await screen.findByText(/may keep arriving/)).toBeOnTheScreen();
  expect(sessionStore.getState().session).not.toBeNull();
});

test('offline, ends the session locally after confirmation', async () => {
  mockApi.onDelete('/auth/session').networkError();
  const sessionStore = await pressSignOut();

  await pressButton('Sign out anyway');

  await waitFor(() => expect(sessionStore.getState().endReason).toBe('signedOut'));
});

import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { advanceTime, resumeApp, setOnline } from '@/testing/actions';
import { buildProUser, buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { useEntitlementExpiry } from './useEntitlementExpiry';
import { useIsPro } from './useIsPro';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

function PlanLabel() {
  useEntitlementExpiry();
  return <Text>{useIsPro() ? 'Pro' : 'Free'}</Text>;
}

function buildSubscriber(remainingMs: number) {
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  return buildUser({ entitlement: { ...buildProUser().entitlement, expiresAt } });
}

async function renderSubscriber(remainingMs = HOUR_MS) {
  await renderInApp(<PlanLabel />, { user: buildSubscriber(remainingMs) });
  await screen.findByText('Pro');
}

test('an open screen locks when the subscription ends', async () => {
  await renderSubscriber();
  mockApi.onGet('/me').reply(200, buildUser());

  await advanceTime(2 * HOUR_MS);

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

test('an open screen stays unlocked when the subscription renews', async () => {
  await renderSubscriber();
  mockApi.onGet('/me').reply(200, buildSubscriber(30 * DAY_MS));

  await advanceTime(2 * HOUR_MS);

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test.each([HOUR_MS, 30 * DAY_MS])(
  'offline, an open screen locks after %d ms',
  async (remainingMs) => {
    await renderSubscriber(remainingMs);
    await setOnline(false);

    await advanceTime(remainingMs);

    expect(screen.getByText('Free')).toBeOnTheScreen();
  },
);

test('offline, a screen locks on resuming after the subscription ended', async () => {
  await renderSubscriber();
  await setOnline(false);

  await resumeApp(new Date(Date.now() + DAY_MS));

  expect(screen.getByText('Free')).toBeOnTheScreen();
});

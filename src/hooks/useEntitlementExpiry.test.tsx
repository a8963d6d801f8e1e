import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { buildProUser, buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { useEntitlementExpiry } from './useEntitlementExpiry';
import { useIsPro } from './useIsPro';

const HOUR_MS = 3_600_000;

function PlanLabel() {
  useEntitlementExpiry();
  return <Text>{useIsPro() ? 'Pro' : 'Free'}</Text>;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('locks an open screen when the subscription ends', async () => {
  const entitlement = { ...buildProUser().entitlement, expiresAt: '2027-01-11T13:00:00Z' };
  await renderInApp(<PlanLabel />, { user: buildUser({ entitlement }) });
  await screen.findByText('Pro');
  mockApi.onGet('/me').reply(200, buildUser());

  await act(() => jest.advanceTimersByTimeAsync(2 * HOUR_MS));

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { createStoreBilling } from '@/lib/billing/storeBilling';
import { buildProUser } from '@/testing/factories';
import { buildTransaction, createFakeStoreModule } from '@/testing/fakeStoreModule';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { useIsPro } from './useIsPro';
import { useTransactionSync } from './useTransactionSync';

function PlanLabel() {
  useTransactionSync();
  return <Text>{useIsPro() ? 'Pro' : 'Free'}</Text>;
}

async function renderSync(store: ReturnType<typeof createFakeStoreModule>) {
  mockApi.onPost('/purchases').reply(() => {
    mockApi.onGet('/me').reply(200, buildProUser());
    return [200, buildProUser().entitlement];
  });
  await renderInApp(<PlanLabel />, {
    services: { createBilling: (session) => createStoreBilling(store, session) },
  });
  await waitFor(() => expect(store.getUnfinishedTransactions).toHaveBeenCalled());
}

test('replays an unfinished transaction when a session starts', async () => {
  const store = createFakeStoreModule();
  store.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);

  await renderSync(store);

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test.each([
  ['foreground', (isActive: boolean) => focusManager.setFocused(isActive)],
  ['reconnect', (isActive: boolean) => onlineManager.setOnline(isActive)],
])('replays an unfinished transaction on %s', async (_trigger, setActive) => {
  const store = createFakeStoreModule();
  await renderSync(store);
  store.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);

  await act(async () => setActive(false));
  await act(async () => setActive(true));

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('unlocks when the store reports an approved purchase', async () => {
  const store = createFakeStoreModule();
  await renderSync(store);

  await act(() => store.emitTransaction(buildTransaction()));

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('submits nothing after the session has ended', async () => {
  const store = createFakeStoreModule();
  await renderSync(store);
  screen.unmount();

  await store.emitTransaction(buildTransaction());

  expect(mockApi.history.post).toEqual([]);
});

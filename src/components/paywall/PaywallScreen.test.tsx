import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { HorizonSelector } from '@/components/reveal/HorizonSelector';
import type { Entitlement, User } from '@/lib/api/generated';
import { createStoreBilling } from '@/lib/billing/storeBilling';
import { pressButton } from '@/testing/actions';
import { buildProUser, buildUser } from '@/testing/factories';
import { buildTransaction, createFakeStoreModule } from '@/testing/fakeStoreModule';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { PaywallScreen } from './PaywallScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

let store: ReturnType<typeof createFakeStoreModule>;

beforeEach(() => {
  store = createFakeStoreModule();
  mockApi.onPost('/purchases').reply(200, buildProUser().entitlement);
});

function renderPaywall(user?: User) {
  return renderInApp(<PaywallScreen />, {
    user,
    services: { createBilling: (session) => createStoreBilling(store, session) },
  });
}

function buildSubscriber(overrides: Partial<Entitlement> = {}): User {
  const { entitlement } = buildProUser();
  const subscription = { plan: 'annual', expiresAt: '2099-03-15T12:00:00Z' } as const;
  return buildUser({ entitlement: { ...entitlement, ...subscription, ...overrides } });
}

describe('plans', () => {
  test('shows a placeholder while the prices load', async () => {
    store.getProducts.mockReturnValue(new Promise(() => undefined));

    await renderPaywall();

    expect(await screen.findByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  });

  test('lists the plans with the store’s localised prices', async () => {
    await renderPaywall();

    const [annual, monthly, lifetime] = await screen.findAllByRole('radio');
    expect(annual).toHaveTextContent(/Annual.*Save 50%.*29,99 €/);
    expect(monthly).toHaveTextContent(/Monthly.*4,99 €/);
    expect(lifetime).toHaveTextContent(/Lifetime.*79,99 €/);
  });

  test('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

    expect(screen.getByText(/^4,99 € a month. Renews until you cancel/)).toBeOnTheScreen();
  });

  test('loads the plans on Retry after the store was unavailable', async () => {
    store.getProducts.mockRejectedValueOnce(new Error('The store is unavailable'));
    await renderPaywall();

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: /Annual/, checked: true })).toBeOnTheScreen();
  });

  test.each([
    ['consent', { consent: { ...buildUser().consent, aiPortraitGranted: false } }],
    ['a photo', { photo: null }],
  ])('warns before a purchase without %s', async (_missing, overrides) => {
    await renderPaywall(buildUser(overrides));

    expect(await screen.findByText(/They need your consent and a photo/)).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('opens %s in the in-app browser', async (name) => {
    await renderPaywall();

    fireEvent.press(await screen.findByRole('link', { name }));

    expect(openBrowserAsync).toHaveBeenCalledWith(`/${name.toLowerCase()}`);
  });
});

describe('purchase', () => {
  test('buys the selected plan', async () => {
    await renderPaywall();
    fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));

    await pressButton('Continue');

    await screen.findByText('Morrow Pro is unlocked.');
    expect(store.purchase).toHaveBeenCalledWith('app.morrow.pro.lifetime', buildUser().id);
  });

  test('returns to the previous screen once Pro is unlocked', async () => {
    await renderPaywall();

    await pressButton('Continue');

    await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  });

  test('blocks a second purchase or a restore until the first ends', async () => {
    let cancelPurchase = () => {};
    store.purchase.mockReturnValue(
      new Promise((resolve) => {
        cancelPurchase = () => resolve({ status: 'cancelled', transactions: [] });
      }),
    );
    await renderPaywall();

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Confirming your purchase' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    cancelPurchase();
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test.each([
    ['cancelled', /You weren’t charged/],
    ['pending', /waiting for approval/],
  ] as const)('stays open and explains a %s purchase', async (status, message) => {
    store.purchase.mockResolvedValue({ status, transactions: [] });
    await renderPaywall();

    await pressButton('Continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(router.back).not.toHaveBeenCalled();
  });

  test('explains a failed purchase', async () => {
    store.purchase.mockRejectedValue(new Error('The payment was declined'));
    await renderPaywall();

    await pressButton('Continue');

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  test('prevents a second payment while the server cannot confirm the payment', async () => {
    mockApi.onPost('/purchases').reply(503, { code: 'store_unavailable' });
    await renderPaywall();

    await pressButton('Continue');

    expect(await screen.findByText(/no need to buy again/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('restore', () => {
  test('unlocks a lifetime purchase on a fresh install', async () => {
    const transactions = [buildTransaction({ productId: 'app.morrow.pro.lifetime' })];
    store.restore.mockResolvedValue({ status: 'completed', transactions });
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Morrow Pro is unlocked.')).toBeOnTheScreen();
  });

  test('unlocks 5Y and 10Y on a screen that is already open', async () => {
    store.restore.mockResolvedValue({ status: 'completed', transactions: [buildTransaction()] });
    await renderInApp(
      <>
        <HorizonSelector value={1} onChange={jest.fn()} />
        <PaywallScreen />
      </>,
      { services: { createBilling: (session) => createStoreBilling(store, session) } },
    );

    await pressButton('Restore purchases');

    expect(await screen.findAllByRole('radio', { name: /^(5|10) years$/ })).toHaveLength(2);
  });

  test('says when there is nothing to restore, also without prices', async () => {
    store.getProducts.mockRejectedValue(new Error('The store is unavailable'));
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('already Pro', () => {
  test.each([
    ['lifetime', buildProUser(), 'Yours for good. Nothing renews.'],
    ['renewing', buildSubscriber({ willRenew: true }), 'Renews on Mar 15, 2099'],
    ['cancelled', buildSubscriber({ willRenew: false }), 'Ends on Mar 15, 2099'],
  ])('describes a %s plan and sells nothing', async (_kind, user, description) => {
    await renderPaywall(user);

    expect(await screen.findByText(description)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test.each([
    ['app_store', 'https://apps.apple.com/account/subscriptions'],
    ['play_store', 'https://play.google.com/store/account/subscriptions'],
  ] as const)('opens the subscription in the %s that sold it', async (storeName, url) => {
    await renderPaywall(buildSubscriber({ store: storeName }));

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('sells again once a cached subscription has expired', async () => {
    await renderPaywall(buildSubscriber({ expiresAt: '2020-01-01T00:00:00Z' }));

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});

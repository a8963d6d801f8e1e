import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { renderInApp } from '@/testing/render';

import { PlanCard } from './PlanCard';

const ANNUAL = { isPro: true, plan: 'annual', store: 'play_store', expiresAt: '2099-03-05T12:00Z' };
const EXPIRED = { ...ANNUAL, expiresAt: '2020-03-05T12:00Z', freeRevealsUsed: 2 };

function renderPlan(entitlement) {
  const user = buildUser({ entitlement: { ...buildUser().entitlement, ...entitlement } });
  return renderInApp(<PlanCard />, { user });
}

test.each([
  [{}, 'Free plan · 2 full reveals left', 'See what Pro adds'],
  [{ freeRevealsUsed: 1 }, 'Free plan · 1 full reveal left', 'See what Pro adds'],
  [{ freeRevealsUsed: 2 }, 'Free plan', /Both full reveals used/],
  [{ ...ANNUAL, willRenew: true }, 'Morrow Pro · Annual', 'Renews on Mar 5, 2099'],
  [ANNUAL, 'Morrow Pro · Annual', 'Ends on Mar 5, 2099'],
  [{ isPro: true, plan: 'lifetime' }, 'Morrow Pro · Lifetime', /Nothing renews/],
  [{ ...EXPIRED, isPro: false }, 'Free plan', /Pro ended on Mar 5, 2020/],
  [EXPIRED, 'Free plan', /Pro ended on Mar 5, 2020/],
])('the entitlement %j shows "%s"', async (entitlement, title, caption) => {
  await renderPlan(entitlement);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('opens the Paywall', async () => {
  await renderPlan({});

  await pressButton(/Free plan/);

  expect(router.push).toHaveBeenCalledWith('/paywall');
});

test('a subscription links to its store', async () => {
  await renderPlan(ANNUAL);

  await userEvent.press(await screen.findByRole('link', { name: 'Manage subscription' }));

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
});

test('a lifetime unlock has no subscription to manage', async () => {
  await renderPlan({ isPro: true, plan: 'lifetime' });

  await screen.findByText('Morrow Pro · Lifetime');
  expect(screen.queryByText('Manage subscription')).toBeNull();
});

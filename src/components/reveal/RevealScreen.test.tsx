import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { playSelectionHaptic, playSuccessHaptic } from '@/lib/haptics';
import { pressButton, setOnline } from '@/testing/actions';
import { buildProUser, buildUser, buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { listImageUris, renderReveal } from '@/testing/renderReveal';
import { buildPortrait, buildWeekPortraits, mockWeeks } from '@/testing/revealApi';

jest.mock('@/lib/haptics');

const latestWeek = buildWeek();
const olderWeek = buildWeek({ id: 'week-0', startDate: '2026-12-28', predictionId: 'portrait-0' });
const proUser = buildProUser();

const findPrediction = () => screen.findByRole('button', { name: 'Prediction portrait' });
const getUri = (portraitId: string) => `file:///portrait-${portraitId}-full.jpg`;
const scrubTo = (index: number) => fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', index);

describe('week selection', () => {
  test('the latest week is the default', async () => {
    mockWeeks([latestWeek, olderWeek]);
    await renderReveal();

    expect(await screen.findByText('Week of January 4')).toBeOnTheScreen();
  });

  test('a week outside the loaded pages is fetched by its ID', async () => {
    mockWeeks([latestWeek]);
    mockApi.onGet('/weeks/week-0').reply(200, olderWeek);
    mockApi.onGet('/weeks/week-0/portraits').reply(200, buildWeekPortraits('week-0'));
    await renderReveal({ weekId: 'week-0' });

    await waitFor(() => expect(listImageUris()).toContain(getUri('week-0-1-prediction')));
  });

  test('an unknown week leads to the latest one', async () => {
    mockWeeks([latestWeek]);
    await renderReveal({ weekId: 'unknown' });

    await pressButton('See your latest week');

    expect(await screen.findByText('Week of January 4')).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('a free reveal shows Worst, Prediction and Best in that order', async () => {
    mockWeeks([buildWeek({ isFreeReveal: true })]);
    await renderReveal();
    await findPrediction();

    const tiles = screen.getAllByRole('button', { name: /^\w+ portrait$/ });

    expect(tiles.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Worst portrait',
      'Prediction portrait',
      'Best portrait',
    ]);
  });

  test('a locked tile opens the Paywall', async () => {
    mockWeeks([latestWeek]);
    await renderReveal();

    await pressButton('Worst, unlock with Pro');

    expect(router.push).toHaveBeenCalledWith('/paywall');
  });

  test('a locked horizon opens the Paywall', async () => {
    mockWeeks([latestWeek]);
    await renderReveal();

    fireEvent.press(await screen.findByRole('radio', { name: '5 years, unlock with Pro' }));

    expect(router.push).toHaveBeenCalledWith('/paywall');
  });

  test('a locked tile blurs the image itself, for devices without a backdrop blur', async () => {
    const prediction = { ...buildPortrait('week-1', 1, 'prediction'), completeness: 1 };
    mockWeeks([latestWeek], { items: [prediction] });
    await renderReveal();

    const tile = await screen.findByRole('button', { name: 'Best, unlock with Pro' });

    await waitFor(() => expect(tile.findByType(Image).props.blurRadius).toBeGreaterThan(0));
  });

  test('an expired entitlement hides the Pro portraits of a cached response', async () => {
    const entitlement = { ...proUser.entitlement, expiresAt: '2020-01-01T00:00:00Z' };
    mockWeeks([latestWeek]);
    await renderReveal({ user: buildUser({ entitlement }) });

    await waitFor(() =>
      expect(new Set(listImageUris())).toEqual(new Set([getUri('week-1-1-prediction')])),
    );
  });

  test('a Pro user switches horizon', async () => {
    mockWeeks([latestWeek]);
    await renderReveal({ user: proUser });

    fireEvent.press(await screen.findByRole('radio', { name: '10 years' }));

    await waitFor(() => expect(listImageUris()).toContain(getUri('week-1-10-best')));
  });

  test('Deep dive opens the selected week', async () => {
    mockWeeks([latestWeek, olderWeek]);
    await renderReveal({ user: proUser, weekId: 'week-0' });

    await pressButton('Deep dive');

    expect(router.push).toHaveBeenCalledWith('/deep-dive/week-0');
  });
});

describe('first viewing', () => {
  test('it plays once, also after scrubbing away and back', async () => {
    mockWeeks([latestWeek, olderWeek]);
    await renderReveal();
    await waitFor(() => expect(playSuccessHaptic).toHaveBeenCalled());

    scrubTo(0);
    await findPrediction();
    scrubTo(1);
    await findPrediction();

    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('it does not play in an unfocused tab', async () => {
    mockWeeks([latestWeek]);
    await renderReveal({ isFocused: false });

    await waitFor(() => expect(listImageUris()).not.toEqual([]));

    expect(playSuccessHaptic).not.toHaveBeenCalled();
  });
});

describe('drift', () => {
  test('scrubbing offline shows a preloaded week in the same render', async () => {
    mockWeeks([latestWeek, olderWeek]);
    const { services } = await renderReveal();
    await waitFor(() =>
      expect(services.fileCache.findFile).toHaveBeenCalledWith(expect.stringContaining('week-0')),
    );
    await setOnline(false);

    scrubTo(0);

    expect(listImageUris()).toContain(getUri('week-0-1-prediction'));
  });

  test('scrubbing plays one haptic per week', async () => {
    mockWeeks([latestWeek, olderWeek]);
    await renderReveal();
    await findPrediction();

    scrubTo(0);
    scrubTo(0);
    await findPrediction();

    expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
  });

  test('a week without logs has the no-data badge', async () => {
    mockWeeks([buildWeek({ loggedCount: 0, completeness: 0, drift: null })]);
    await renderReveal();

    expect(await screen.findByText('No data this week')).toBeOnTheScreen();
  });
});

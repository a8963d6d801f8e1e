import { computeCompleteness, selectTier, TIER_SIZES_PX, toPercent } from './completeness';
import vectors from '../../../test-vectors.json';

test.each(vectors.completeness)('$loggedCount of 21 is $percent%', ({ loggedCount, percent }) => {
  expect(toPercent(computeCompleteness(loggedCount))).toBe(percent);
});

test.each(vectors.tiers)(
  '$loggedCount habit-days with isPro $isPro give the $tier tier',
  ({ loggedCount, isPro, tier, sizePx }) => {
    const selectedTier = selectTier(loggedCount, isPro);

    expect([selectedTier, TIER_SIZES_PX[selectedTier]]).toEqual([tier, sizePx]);
  },
);

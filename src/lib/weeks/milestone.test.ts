import { findNextMilestone } from './milestone';

test.each([
  [7, false, { name: 'toMidTier', remainingCount: 1 }],
  [7, true, { name: 'toHighTier', remainingCount: 8 }],
  [8, false, { name: 'toHighTier', remainingCount: 7 }],
  [14, false, { name: 'toHighTier', remainingCount: 1 }],
  [15, false, { name: 'toComplete', remainingCount: 6 }],
  [21, false, null],
])('with loggedCount %i and isPro %s the next milestone is %j', (loggedCount, isPro, expected) => {
  expect(findNextMilestone(loggedCount, isPro)).toEqual(expected);
});

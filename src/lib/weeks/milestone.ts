import { HABIT_DAYS_PER_WEEK, HIGH_TIER_MIN_COUNT, MID_TIER_MIN_COUNT } from './completeness';

interface Milestone {
  name: 'toMidTier' | 'toHighTier' | 'toComplete';
  remainingCount: number;
}

/** Returns what further logs reach next, or null for a complete week. Pro starts at mid tier. */
export function findNextMilestone(loggedCount: number, isPro: boolean): Milestone | null {
  if (loggedCount < MID_TIER_MIN_COUNT && !isPro) {
    return { name: 'toMidTier', remainingCount: MID_TIER_MIN_COUNT - loggedCount };
  }
  if (loggedCount < HIGH_TIER_MIN_COUNT) {
    return { name: 'toHighTier', remainingCount: HIGH_TIER_MIN_COUNT - loggedCount };
  }
  if (loggedCount < HABIT_DAYS_PER_WEEK) {
    return { name: 'toComplete', remainingCount: HABIT_DAYS_PER_WEEK - loggedCount };
  }
  return null;
}

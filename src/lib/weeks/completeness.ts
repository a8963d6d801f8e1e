import type { Tier } from '@/lib/api/generated';

export const HABIT_DAYS_PER_WEEK = 21;
export const MID_TIER_MIN_COUNT = 8;
export const HIGH_TIER_MIN_COUNT = 15;

export const TIER_SIZES_PX: Record<Tier, number> = { low: 256, mid: 512, high: 768, pro: 1024 };

export function computeCompleteness(loggedCount: number): number {
  return loggedCount / HABIT_DAYS_PER_WEEK;
}

export function toPercent(completeness: number): number {
  return Math.round(completeness * 100);
}

export function selectTier(loggedCount: number, isPro: boolean): Tier {
  if (loggedCount >= HIGH_TIER_MIN_COUNT) {
    return isPro ? 'pro' : 'high';
  }
  return loggedCount >= MID_TIER_MIN_COUNT || isPro ? 'mid' : 'low';
}

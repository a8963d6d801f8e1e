import type { Week } from '@/lib/api/generated';

export type WeekState = 'ready' | 'rendering' | 'delayed' | 'skipped';

/** A failed week is still `rendering` to the user while automatic retries remain. */
export function getWeekState(week: Week): WeekState {
  if (week.status === 'ready' || week.status === 'skipped') {
    return week.status;
  }
  return week.isDelayed ? 'delayed' : 'rendering';
}

/** Returns null for a week without data, whose score says nothing about the user. */
export function getChartScore(week: Week): number | null {
  return week.loggedCount > 0 ? week.score : null;
}

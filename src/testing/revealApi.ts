import type { Horizon, Portrait, Variant, Week, WeekPortraits } from '@/lib/api/generated';
import { HORIZONS, VARIANTS } from '@/lib/portraits/triptych';

import { mockApi } from './mockApi';

/** Its ID is `<weekId>-<horizon>-<variant>`. */
export function buildPortrait(weekId: string, horizon: Horizon, variant: Variant): Portrait {
  return {
    id: `${weekId}-${horizon}-${variant}`,
    weekId,
    horizon,
    variant,
    tier: 'high',
    completeness: 18 / 21,
    revision: 0,
    createdAt: '2027-01-10T19:01:00Z',
  };
}

/** Defaults to a Pro user's nine portraits. */
export function buildWeekPortraits(
  weekId: string,
  overrides: Partial<WeekPortraits> = {},
): WeekPortraits {
  return {
    items: HORIZONS.flatMap((horizon) =>
      VARIANTS.map((variant) => buildPortrait(weekId, horizon, variant)),
    ),
    horizons: HORIZONS.map((horizon) => ({ horizon, status: 'ready' })),
    isDeleted: false,
    loggedDays: [true, true, true, true, false, true, true],
    revisionStatus: 'available',
    remainingRevisionCount: 2,
    ...overrides,
  };
}

export function mockWeeks(weeks: Week[], overrides: Partial<WeekPortraits> = {}) {
  mockApi.onGet('/weeks').reply(200, { items: weeks, nextCursor: null });
  for (const { id } of weeks) {
    mockApi.onGet(`/weeks/${id}/portraits`).reply(200, buildWeekPortraits(id, overrides));
  }
}

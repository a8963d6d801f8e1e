import type {
  Horizon,
  HorizonStatus,
  Portrait,
  Variant,
  Week,
  WeekPortraits,
} from '@/lib/api/generated';
import { getWeekState } from '@/lib/weeks/weekState';

export const HORIZONS: readonly Horizon[] = [1, 5, 10];
export const FREE_HORIZON: Horizon = 1;
/** In display order. */
export const VARIANTS: readonly Variant[] = ['worst', 'prediction', 'best'];

/** One week at one horizon, as far as the user may see it. */
export interface Triptych {
  status: HorizonStatus;
  /** The unlocked portraits that exist, in display order. */
  portraits: Portrait[];
  isEnvelopeLocked: boolean;
}

export function isHorizonLocked(horizon: Horizon, isPro: boolean): boolean {
  return !isPro && horizon !== FREE_HORIZON;
}

export function findPortrait(portraits: Portrait[], variant: Variant): Portrait | undefined {
  return portraits.find((portrait) => portrait.variant === variant);
}

function getHorizonStatus(response: WeekPortraits, horizon: Horizon): HorizonStatus {
  return response.horizons.find((state) => state.horizon === horizon)?.status ?? 'missing';
}

/** Applies the server's access rules again, since `response` may be cached from before a lapse. */
export function selectTriptych(
  week: Week,
  response: WeekPortraits,
  horizon: Horizon,
  isPro: boolean,
): Triptych {
  if (isHorizonLocked(horizon, isPro)) {
    return { status: 'locked', portraits: [], isEnvelopeLocked: true };
  }
  const isEnvelopeLocked = !isPro && !week.isFreeReveal;
  const visibleVariants: readonly Variant[] = isEnvelopeLocked ? ['prediction'] : VARIANTS;
  const items = response.items.filter((portrait) => portrait.horizon === horizon);
  return {
    status: getHorizonStatus(response, horizon),
    portraits: visibleVariants.flatMap((variant) => findPortrait(items, variant) ?? []),
    isEnvelopeLocked,
  };
}

/** Returns why a week that was not skipped has no Prediction. */
export function getAbsenceReason(
  week: Week,
  response: WeekPortraits | undefined,
): 'rendering' | 'delayed' | 'deleted' {
  const weekState = getWeekState(week);
  // A week stays `ready` while the portraits that replace deleted ones are rendered.
  const status =
    weekState === 'ready' ? response && getHorizonStatus(response, FREE_HORIZON) : weekState;
  return status === 'rendering' || status === 'delayed' ? status : 'deleted';
}

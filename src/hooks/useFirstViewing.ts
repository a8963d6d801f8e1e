import { useEffect } from 'react';

import type { Week } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import { hasPrediction } from '@/lib/portraits/driftWindow';

import { useSeenReveal } from './useSeenReveal';
import { useWeeks } from './useWeeks';

/** Returns true while `week` is the newest reveal and unseen; marks it seen once `isVisible`. */
export function useFirstViewing(week: Week, isVisible: boolean): boolean {
  const { isUnseen, markSeen } = useSeenReveal();
  const newestStartDate = useWeeks().data?.find(hasPrediction)?.startDate ?? '';
  const isAwaitingViewing = isUnseen(week) && week.startDate >= newestStartDate;

  useEffect(() => {
    if (isAwaitingViewing && isVisible) {
      playSuccessHaptic();
      markSeen(week);
    }
  }, [isAwaitingViewing, isVisible, markSeen, week]);

  return isAwaitingViewing;
}

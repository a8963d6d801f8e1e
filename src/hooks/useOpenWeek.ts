import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { computeNextRollover, computeOpenWeek } from '@/lib/weeks/calendar';
import type { OpenWeek } from '@/lib/weeks/calendar';

import { useUser } from './useUser';

/** The week that takes new logs. It rolls over by the device's clock, so also offline. */
export function useOpenWeek(): OpenWeek {
  const { currentWeek } = useUser();
  const [now, setNow] = useState(() => new Date());
  const week = useMemo(() => computeOpenWeek(currentWeek, now), [currentWeek, now]);

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timeout = setTimeout(updateNow, computeNextRollover(week).getTime() - Date.now());
    // Timers do not run while the app is suspended.
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [week]);

  return week;
}

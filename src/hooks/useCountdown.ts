import { useEffect, useState } from 'react';

import { formatCountdown } from '@/lib/weeks/countdown';

const TICK_INTERVAL_MS = 5000;

/** Call it in the smallest component that shows the text, since each tick re-renders that one. */
export function useCountdown(endsAt: string): string {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return formatCountdown(new Date(endsAt), now);
}

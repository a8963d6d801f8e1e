import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface Cooldown {
  remainingSeconds: number;
  restartCooldown: () => void;
}

/** Starts on mount. It reads the clock, because timers pause while the app is in the background. */
export function useCooldown(durationSeconds: number): Cooldown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startedAtMs) / millisecondsInSecond));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(interval);
  }, [isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCooldown: () => setStartedAtMs(Date.now()),
  };
}

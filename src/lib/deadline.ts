import { focusManager } from '@tanstack/react-query';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Calls `listener` once the clock reaches `deadlineMs`. Returns a function that unsubscribes. */
export function subscribeToDeadline(deadlineMs: number, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  // Timers do not run while the app is suspended.
  const unsubscribeFromFocus = focusManager.subscribe(checkClock);

  function unsubscribe(): void {
    clearTimeout(timeout);
    unsubscribeFromFocus();
  }

  function checkClock(): void {
    const remainingMs = deadlineMs - Date.now();
    if (remainingMs <= 0) {
      unsubscribe();
      listener();
      return;
    }
    clearTimeout(timeout);
    timeout = setTimeout(checkClock, Math.min(remainingMs, MAX_TIMEOUT_MS));
  }

  checkClock();
  return unsubscribe;
}

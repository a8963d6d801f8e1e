import { useTimezoneSync } from '@/hooks/useTimezoneSync';
import { useWeekEvents } from '@/hooks/useWeekEvents';

/** Background work that runs for as long as an account is signed in. */
export function AccountEffects(): null {
  useWeekEvents();
  useTimezoneSync();
  return null;
}

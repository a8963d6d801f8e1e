import { useTimezoneSync } from '@/hooks/useTimezoneSync';
import { useTransactionSync } from '@/hooks/useTransactionSync';
import { useWeekEvents } from '@/hooks/useWeekEvents';

/** Background work that runs for as long as an account is signed in. */
export function AccountEffects(): null {
  useWeekEvents();
  useTimezoneSync();
  useTransactionSync();
  return null;
}

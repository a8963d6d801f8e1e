import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { usePhotoFileCleanup } from '@/hooks/usePhotoFileCleanup';
import { usePushEvents } from '@/hooks/usePushEvents';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { usePortraitFileCleanup } from '@/hooks/usePortraitFileCleanup';
import { useTimezoneSync } from '@/hooks/useTimezoneSync';
import { useTransactionSync } from '@/hooks/useTransactionSync';
import { useWeekEvents } from '@/hooks/useWeekEvents';

/** Background work that runs for as long as an account is signed in. */
export function AccountEffects(): null {
  useWeekEvents();
  useTimezoneSync();
  useTransactionSync();
  useDeviceRegistration();
  usePushEvents();
  useReminderSchedule();
  usePhotoFileCleanup();
  usePortraitFileCleanup();
  return null;
}

import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { useEntitlementExpiry } from '@/hooks/useEntitlementExpiry';
import { usePhotoFileCleanup } from '@/hooks/usePhotoFileCleanup';
import { usePortraitFileCleanup } from '@/hooks/usePortraitFileCleanup';
import { usePushEvents } from '@/hooks/usePushEvents';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { useTimezoneSync } from '@/hooks/useTimezoneSync';
import { useTransactionSync } from '@/hooks/useTransactionSync';
import { useWeekEvents } from '@/hooks/useWeekEvents';

/** Background work that runs for as long as an account is signed in. */
export function AccountEffects(): null {
  useWeekEvents();
  useTimezoneSync();
  useTransactionSync();
  useEntitlementExpiry();
  useDeviceRegistration();
  usePushEvents();
  useReminderSchedule();
  usePhotoFileCleanup();
  usePortraitFileCleanup();
  return null;
}

import type { SkipReason, User } from '@/lib/api/generated';

/** Returns why the open week would be skipped if it closed now. */
export function findSkipReason(user: User): SkipReason | null {
  if (!user.consent.aiPortraitGranted) {
    return 'no_consent';
  }
  return user.photo ? null : 'no_photo';
}

import type { User } from '@/lib/api/generated';

export const ONBOARDING_STEPS = ['consent', 'photo', 'notifications'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const DEFAULT_REMINDER_TIME = '21:00';

export function getFirstIncompleteStep(user: User): OnboardingStep {
  if (!user.consent.aiPortraitGranted) {
    return 'consent';
  }
  return user.photo ? 'notifications' : 'photo';
}

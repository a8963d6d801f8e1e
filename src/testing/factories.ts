import type { User, Week } from '@/lib/api/generated';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'user@example.com',
    createdAt: '2026-11-16T08:00:00Z',
    timezone: 'UTC',
    onboardingDone: true,
    reminderTime: null,
    consent: {
      aiPortraitGranted: true,
      grantedAt: '2026-11-16T08:00:00Z',
      revokedAt: null,
      version: 1,
    },
    photo: { id: 'photo-1', width: 1024, height: 1024, uploadedAt: '2026-11-16T08:00:00Z' },
    targets: { sleepHours: 8, exerciseMin: 30, waterMl: 2000 },
    entitlement: {
      isPro: false,
      plan: null,
      store: null,
      expiresAt: null,
      willRenew: false,
      freeRevealsUsed: 0,
    },
    currentWeek: { id: 'open-week', startDate: '2027-01-11', endsAt: '2027-01-17T19:00:00Z' },
    imageModelProvider: 'Example Model Host',
    ...overrides,
  };
}

export function buildProUser(overrides: Partial<User> = {}): User {
  const { entitlement } = buildUser();
  return buildUser({
    entitlement: { ...entitlement, isPro: true, plan: 'lifetime' },
    ...overrides,
  });
}

export function buildWeek(overrides: Partial<Week> = {}): Week {
  return {
    id: 'week-1',
    startDate: '2027-01-04',
    endsAt: '2027-01-10T19:00:00Z',
    status: 'ready',
    isDelayed: false,
    skipReason: null,
    loggedCount: 18,
    completeness: 18 / 21,
    score: 0.1,
    drift: 'toward_best',
    revision: 0,
    isFreeReveal: false,
    predictionId: 'portrait-1',
    ...overrides,
  };
}

/** An unsigned JWT; the app reads only its subject. */
export function buildToken(accountId: string): string {
  return `header.${btoa(JSON.stringify({ sub: accountId }))}.signature`;
}

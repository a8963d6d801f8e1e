import type { Entitlement } from '@/lib/api/generated';

const FREE_REVEAL_COUNT = 2;

export function countRemainingFreeReveals({ freeRevealsUsed }: Entitlement): number {
  return FREE_REVEAL_COUNT - freeRevealsUsed;
}

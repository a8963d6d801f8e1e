import { useUser } from './useUser';

/** Also checks the expiry, so that a cached entitlement lapses offline. */
export function useIsPro(): boolean {
  const { isPro, expiresAt } = useUser().entitlement;
  return isPro && (expiresAt === null || new Date(expiresAt) > new Date());
}

import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { createApiClient } from '@/lib/api/client';
import { requestSignInCode, verifySignInCode } from '@/lib/api/generated';
import { getDeviceTimezone } from '@/lib/timezone';

import { useServices } from './useServices';
import { useSessionState } from './useSession';

/** Mails a code to the address that the mutation is given. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: async (email: string) => {
      await requestSignInCode({ client: createApiClient(apiUrl), body: { email } });
    },
  });
}

/** Exchanges the code that the mutation is given for a session. */
export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const { startSession } = useSessionState();
  return useMutation({
    mutationFn: async (code: string) => {
      const { data } = await verifySignInCode({
        client: createApiClient(apiUrl),
        body: { email, code, timezone: getDeviceTimezone() },
      });
      await startSession(data.token);
    },
  });
}

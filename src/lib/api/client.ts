import { create as createAxios } from 'axios';

import { getErrorCode, getErrorStatus } from './errors';
import { createClient } from './generated/client';
import type { Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  onUnauthorized: (errorCode: string | undefined) => void;
}

/** A client is bound to one token, so a request can never be sent under another account. */
export function createApiClient(apiUrl: string, credentials?: Credentials): Client {
  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorStatus(error) === 401) {
      credentials?.onUnauthorized(getErrorCode(error));
    }
    throw error;
  });
  return createClient({
    axios: instance,
    baseURL: apiUrl,
    auth: credentials?.token,
    throwOnError: true,
  });
}

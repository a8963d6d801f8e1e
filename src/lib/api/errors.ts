import { isAxiosError } from 'axios';

import { translate } from '@/i18n';

import type { HttpError } from './generated';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<HttpError | null>(error) ? error.response?.data?.code : undefined;
}

/** True if no response arrived: the device is offline, or the request timed out. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** Returns a general message. `error` is null for a query that is paused while offline. */
export function describeError(error: unknown): string {
  return translate(
    error === null || isNetworkError(error) ? 'common.networkError' : 'common.unexpectedError',
  );
}

import { isAxiosError } from 'axios';

import { translate } from '@/i18n';
import type { TranslationKey } from '@/i18n';
import { parseJson } from '@/lib/json';

import type { HttpError } from './generated';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** A request for an image or for text receives its error's body in that form too. */
type ErrorBody = HttpError | ArrayBuffer | string | null | undefined;

function decodeErrorBody(body: ErrorBody): HttpError | null | undefined {
  const content = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
  return typeof content === 'string' ? parseJson<HttpError>(content) : content;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorBody>(error) ? decodeErrorBody(error.response?.data)?.code : undefined;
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

/** The messages of the API's error codes. */
export type ErrorKeys = Partial<Record<string, TranslationKey>>;

/** Falls back to a general message. `error` is null for a query that is paused while offline. */
export function describeError(error: unknown, errorKeys: ErrorKeys = {}): string {
  if (error === null || isNetworkError(error)) {
    return translate('common.networkError');
  }
  return translate(errorKeys[getErrorCode(error) ?? ''] ?? 'common.unexpectedError');
}

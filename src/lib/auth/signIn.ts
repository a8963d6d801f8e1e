import { describeError, getErrorCode } from '@/lib/api/errors';
import type { ErrorKeys } from '@/lib/api/errors';

export const CODE_DIGIT_COUNT = 6;

/** Catches typos only; the server validates the address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const ERROR_KEYS: ErrorKeys = {
  invalid_fields: 'signIn.errors.invalidEmail',
  invalid_code: 'signIn.errors.invalidCode',
  expired_code: 'signIn.errors.expiredCode',
  too_many_attempts: 'signIn.errors.tooManyAttempts',
  too_many_requests: 'signIn.errors.tooManyRequests',
  mail_unavailable: 'signIn.errors.mailUnavailable',
};

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

/**
 * Returns the code after an edit of its field. Digits of any script are kept, since the server
 * accepts them, and a complete code that is pasted after `previousCode` replaces it.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.match(/\p{Nd}/gu) ?? [];
  const isCompleteCodeAppended = digits.length >= previousCode.length + CODE_DIGIT_COUNT;
  const startIndex = isCompleteCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_DIGIT_COUNT).join('');
}

/** True if no further attempt can succeed until a new code is requested. */
export function requiresNewCode(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'expired_code' || errorCode === 'too_many_attempts';
}

export function describeSignInError(error: unknown): string {
  return describeError(error, ERROR_KEYS);
}

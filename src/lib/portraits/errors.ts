import { translate } from '@/i18n';
import { describeError, getErrorCode, getErrorStatus } from '@/lib/api/errors';

const REFUSAL_CODES = [
  'no_consent',
  'no_photo',
  'pro_required',
  'revision_unavailable',
  'revision_rendering',
  'revision_exhausted',
] as const;

/** Returns the message for a failed render or revision request. */
export function describeRenderError(error: unknown): string {
  if (getErrorStatus(error) === 429) {
    return translate('reveal.errors.rate_limited');
  }
  const code = REFUSAL_CODES.find((refusalCode) => refusalCode === getErrorCode(error));
  return code ? translate(`reveal.errors.${code}`) : describeError(error);
}

import { translate } from '@/i18n';
import { describeError, getErrorStatus } from '@/lib/api/errors';
import type { ErrorKeys } from '@/lib/api/errors';

const ERROR_KEYS: ErrorKeys = {
  no_consent: 'reveal.errors.no_consent',
  no_photo: 'reveal.errors.no_photo',
  pro_required: 'reveal.errors.pro_required',
  revision_unavailable: 'reveal.errors.revision_unavailable',
  revision_rendering: 'reveal.errors.revision_rendering',
  revision_exhausted: 'reveal.errors.revision_exhausted',
};

/** Returns the message for a failed render or revision request. */
export function describeRenderError(error: unknown): string {
  if (getErrorStatus(error) === 429) {
    return translate('reveal.errors.rate_limited');
  }
  return describeError(error, ERROR_KEYS);
}

import { translate } from '@/i18n';
import { describeError, getErrorStatus, isNetworkError } from '@/lib/api/errors';
import type { ErrorKeys } from '@/lib/api/errors';

const ERROR_KEYS: ErrorKeys = {
  no_face: 'photo.errors.noFace',
  unsupported_format: 'photo.errors.unsupportedFormat',
  corrupt_photo: 'photo.errors.corrupt',
  consent_required: 'photo.errors.consentRequired',
};

export function describeUploadError(error: unknown): string {
  if (isNetworkError(error)) {
    return translate('photo.errors.uploadFailed');
  }
  // A proxy's 413 has no error code.
  if (getErrorStatus(error) === 413) {
    return translate('photo.errors.tooLarge');
  }
  return describeError(error, ERROR_KEYS);
}

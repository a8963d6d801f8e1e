import { translate } from '@/i18n';
import type { TranslationKey } from '@/i18n';
import { describeError, getErrorCode, getErrorStatus, isNetworkError } from '@/lib/api/errors';

const ERROR_KEYS: Partial<Record<string, TranslationKey>> = {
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
  const key = ERROR_KEYS[getErrorCode(error) ?? ''];
  return key ? translate(key) : describeError(error);
}

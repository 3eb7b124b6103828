import { type ApiError, hasErrorCode } from '@/lib/api/errors';

/** True when the server would refuse the same request again, so that retrying is pointless. */
export function isRejection(error: unknown): error is ApiError {
  return hasErrorCode(
    error,
    'bad_request',
    'media_invalid',
    'media_not_owned',
    'media_quota_exceeded',
    'not_found',
    'payload_too_large',
    'validation_failed',
  );
}

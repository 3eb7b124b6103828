import { isAxiosError } from 'axios';

import { reportError } from '@/lib/errors/reportError';

import type { Schema } from './schema';

export type ApiErrorCode = Schema<'ErrorCode'> | 'network_error';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly body: unknown;

  constructor(code: ApiErrorCode, status: number | null = null, body: unknown = null) {
    super(`API request failed with code ${code} and status ${status ?? 'none'}`);
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

function isErrorBody(body: unknown): body is Schema<'ApiError'> {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) return error;
  if (!error.response) return new ApiError('network_error');

  const { status, data } = error.response;
  // A proxy or a captive portal answers without our error body.
  return new ApiError(isErrorBody(data) ? data.code : 'service_unavailable', status, data);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A failed request is routine on a phone outdoors; anything else is a defect. */
export function reportUnlessApiError(error: unknown): void {
  if (!(error instanceof ApiError)) reportError(error);
}

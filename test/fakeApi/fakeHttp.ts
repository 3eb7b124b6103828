import type { Schema } from '@/lib/api/schema';

export type ErrorCode = Schema<'ErrorCode'>;

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  body: unknown;
  token: string | null;
  language: string;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

/** Keys look like `PUT /routes/:id`; `pathParameter` is the value of the first placeholder. */
export type Endpoints = Record<
  string,
  (request: FakeRequest, pathParameter: string) => FakeResponse
>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  email_code_attempts_exceeded: 400,
  email_code_expired: 400,
  email_code_invalid: 400,
  social_token_invalid: 400,
  account_deleted: 401,
  unauthorized: 401,
  not_found: 404,
  route_not_available: 404,
  method_not_allowed: 405,
  route_conflict: 409,
  payload_too_large: 413,
  media_invalid: 422,
  media_not_owned: 422,
  media_quota_exceeded: 422,
  snap_leg_too_long: 422,
  snap_no_connection: 422,
  snap_no_way_nearby: 422,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  tile_source_unavailable: 502,
  email_delivery_failed: 503,
  service_unavailable: 503,
  social_provider_unavailable: 503,
};

export class FakeServerError extends Error {
  readonly response: FakeResponse;

  constructor(code: ErrorCode) {
    super(`Fake server error with code ${code}`);
    this.response = buildErrorResponse(code);
  }
}

export function buildErrorResponse(code: ErrorCode, extraFields: object = {}): FakeResponse {
  return { status: STATUS_BY_ERROR_CODE[code], body: { code, message: code, ...extraFields } };
}

/** Returns the path parameter (empty when `endpoint` has none), or null when it does not match. */
export function matchEndpoint(endpoint: string, { method, path }: FakeRequest): string | null {
  const match = new RegExp(`^${endpoint.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
  return match && (match[1] ?? '');
}

export function parseBearerToken(authorization: unknown): string | null {
  return typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null;
}

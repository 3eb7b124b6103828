import { create, type AxiosAdapter, type AxiosError, type AxiosInstance } from 'axios';

import { convertToApiError, hasErrorCode, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  http: AxiosInstance;
  buildUrl(path: string): string;
  /** For requests that bypass `http`: images, tiles and the event stream. */
  getAuthHeaders(): Record<string, string>;
}

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  getToken(): string | null;
  getLanguage(): string;
  onTokenRejected(token: string, error: ApiError): void;
}

const BEARER_PREFIX = 'Bearer ';

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, adapter } = options;
  const http = create({ baseURL: baseUrl, adapter, timeout: REQUEST_TIMEOUT_MS });

  function getAuthHeaders(): Record<string, string> {
    const token = options.getToken();
    return token === null ? {} : { Authorization: BEARER_PREFIX + token };
  }

  http.interceptors.request.use((request) => {
    request.headers.set({ ...getAuthHeaders(), 'Accept-Language': options.getLanguage() });
    return request;
  });

  http.interceptors.response.use(undefined, (cause: AxiosError) => {
    const error = convertToApiError(cause);
    const authorization = cause.config?.headers.get('Authorization');
    if (
      typeof authorization === 'string' &&
      hasErrorCode(error, 'unauthorized', 'account_deleted')
    ) {
      options.onTokenRejected(authorization.slice(BEARER_PREFIX.length), error);
    }
    throw error;
  });

  return { http, getAuthHeaders, buildUrl: (path) => baseUrl + path };
}

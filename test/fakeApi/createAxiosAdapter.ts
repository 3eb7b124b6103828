import axios, {
  type AxiosAdapter,
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { type FakeRequest, type FakeResponse, parseBearerToken } from './fakeHttp';

function convertToFakeRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  const url = new URL(axios.getUri(config));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: parseBearerToken(config.headers.get('Authorization')),
    language: String(config.headers.get('Accept-Language')),
  };
}

/** Applies `config.timeout` and `config.signal` to `result`, as axios's own adapters do. */
function waitForResult<Result>(
  result: Promise<Result>,
  config: InternalAxiosRequestConfig,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => rejectRequest(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    const handleAbort = () => rejectRequest(new CanceledError());
    function removeListeners() {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', handleAbort);
    }
    function rejectRequest(error: Error) {
      removeListeners();
      reject(error);
    }
    config.signal?.addEventListener?.('abort', handleAbort);
    result.finally(removeListeners).then(resolve, reject);
  });
}

/** `sendRequest` resolves to null when no response arrives. */
export function createAxiosAdapter(
  sendRequest: (request: FakeRequest) => Promise<FakeResponse | null>,
): AxiosAdapter {
  return async (config) => {
    const result = await waitForResult(sendRequest(convertToFakeRequest(config)), config);
    if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body = '' } = result;
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

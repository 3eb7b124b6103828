import { AxiosError, type AxiosResponse } from 'axios';

import { createApiClient } from '../client';

function createFailingClient(response?: Pick<AxiosResponse, 'status' | 'data'>) {
  const onTokenRejected = jest.fn();
  const { http } = createApiClient({
    baseUrl: 'https://api.lacet.test',
    adapter: (config) =>
      Promise.reject(
        new AxiosError(
          'failed',
          undefined,
          config,
          null,
          response && { ...response, config, headers: {}, statusText: '' },
        ),
      ),
    getToken: () => 'token',
    getLanguage: () => 'fr',
    onTokenRejected,
  });
  return { http, onTokenRejected };
}

describe('API client', () => {
  it('reports a request with no response as network_error', async () => {
    const { http } = createFailingClient();

    await expect(http.get('/account')).rejects.toMatchObject({
      code: 'network_error',
      status: null,
    });
  });

  it('reports the code in the body of an error response', async () => {
    const { http } = createFailingClient({
      status: 429,
      data: { code: 'rate_limited', message: '' },
    });

    await expect(http.get('/account')).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
  });

  it('keeps the token when a captive portal answers 401', async () => {
    const { http, onTokenRejected } = createFailingClient({ status: 401, data: '<html>' });

    await expect(http.get('/account')).rejects.toMatchObject({ code: 'service_unavailable' });
    expect(onTokenRejected).not.toHaveBeenCalled();
  });
});

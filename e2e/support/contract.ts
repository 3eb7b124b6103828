import { readFile } from 'node:fs/promises';

import { type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';

import type { FetchStream } from '@/platform/device';
import { FAKE_EMAIL_CODE } from '@test/fakeApi/authEndpoints';
import { createFakeApi } from '@test/fakeApi/createFakeApi';

import { createEmailAddress, readEmailCode } from './accounts';
import { API_URL } from './environment';

export interface ContractClient {
  /** Resolves for every status. */
  http: AxiosInstance;
  /** Resolves once the stream's first bytes have arrived. */
  openStream(): Promise<ReadableStreamDefaultReader<Uint8Array>>;
  uploadPhoto(): Promise<string>;
}

interface ContractTarget {
  name: string;
  httpOptions: CreateAxiosDefaults;
  fetchStream: FetchStream;
  readEmailCode(email: string): Promise<string>;
}

const fakeApi = createFakeApi();

export const CONTRACT_TARGETS: ContractTarget[] = [
  {
    name: 'fake API',
    httpOptions: { adapter: fakeApi.httpAdapter },
    fetchStream: fakeApi.fetchStream,
    readEmailCode: async () => FAKE_EMAIL_CODE,
  },
  { name: 'real server', httpOptions: { proxy: false }, fetchStream: fetch, readEmailCode },
];

/** Signs in to a new account. `signal` closes the client's streams. */
export async function createContractClient(
  target: ContractTarget,
  signal: AbortSignal,
): Promise<ContractClient> {
  const http = create({
    ...target.httpOptions,
    baseURL: API_URL,
    timeout: 30_000,
    validateStatus: null,
  });
  const email = createEmailAddress();
  await http.post('/auth/email-codes', { email, language: 'fr' });
  const session = await http.post('/auth/sessions/email', {
    email,
    code: await target.readEmailCode(email),
  });
  const headers = { Authorization: `Bearer ${session.data.token}` };
  Object.assign(http.defaults.headers.common, headers);

  return {
    http,
    async openStream() {
      const { status, body } = await target.fetchStream(`${API_URL}/routes/stream`, {
        headers,
        signal,
      });
      if (status !== 200 || !body) throw new Error(`The stream answered with status ${status}`);
      const reader = body.getReader();
      await reader.read();
      return reader;
    },
    async uploadPhoto() {
      const formData = new FormData();
      formData.append('file', new Blob([await readFile('dev/demo-region/photos/lac-noir.jpg')]));
      return (await http.post('/media', formData)).data.key;
    },
  };
}

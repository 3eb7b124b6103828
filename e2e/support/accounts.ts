import { randomUUID } from 'node:crypto';

import { create, type AxiosInstance } from 'axios';

import type { Schema } from '@/lib/api/schema';

import { API_URL } from './environment';

export interface TestAccount {
  email: string;
  /** Calls the API as this account, with a token that no page shares. */
  http: AxiosInstance;
}

const CLIENT_OPTIONS = { baseURL: API_URL, proxy: false } as const;
const anonymousHttp = create(CLIENT_OPTIONS);

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readEmailCode(email: string): Promise<string> {
  const response = await anonymousHttp.get('/dev/emails', { params: { to: email } });
  return response.data.emails[0].code;
}

export async function createDeviceSession(email: string): Promise<Schema<'Session'>> {
  await anonymousHttp.post('/auth/email-codes', { email, language: 'fr' });
  const code = await readEmailCode(email);
  return (await anonymousHttp.post('/auth/sessions/email', { email, code })).data;
}

export async function createAccount(displayName?: string): Promise<TestAccount> {
  const email = createEmailAddress();
  const { token } = await createDeviceSession(email);
  const http = create({ ...CLIENT_OPTIONS, headers: { Authorization: `Bearer ${token}` } });
  if (displayName) await http.patch('/account', { displayName });
  return { email, http };
}

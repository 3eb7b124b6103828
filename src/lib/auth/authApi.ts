import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import type { Language } from '@/lib/i18n/languages';
import type { SocialCredential, SocialProvider } from '@/platform/socialSignIn';

import type { Credentials } from './session';

export async function requestEmailCode(
  api: ApiClient,
  email: string,
  language: Language,
): Promise<void> {
  await api.http.post('/auth/email-codes', { email, language });
}

export async function createEmailSession(
  api: ApiClient,
  email: string,
  code: string,
): Promise<Credentials> {
  return (await api.http.post<Credentials>('/auth/sessions/email', { email, code })).data;
}

export async function createNonce(api: ApiClient): Promise<string> {
  return (await api.http.post<Schema<'Nonce'>>('/auth/nonces')).data.nonce;
}

export async function createSocialSession(
  api: ApiClient,
  body: SocialCredential & { provider: SocialProvider; nonce: string },
): Promise<Credentials> {
  return (await api.http.post<Credentials>('/auth/sessions/social', body)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.http.delete('/auth/sessions/current');
}

import { randomUUID } from 'node:crypto';

import type { Schema } from '@/lib/api/schema';

import type { FakeDatabase } from './FakeDatabase';
import { type Endpoints, FakeServerError } from './fakeHttp';

export const FAKE_EMAIL_CODE = '123456';

const normalizeEmail = (email: string) => email.trim().toLowerCase();

export function createAuthEndpoints(database: FakeDatabase): Endpoints {
  const emailsWithCode = new Set<string>();
  const unusedNonces = new Set<string>();

  return {
    'POST /auth/email-codes': ({ body }) => {
      emailsWithCode.add(normalizeEmail((body as Schema<'EmailCodeRequest'>).email));
      return { status: 202 };
    },

    'POST /auth/sessions/email': ({ body }) => {
      const { email, code } = body as Schema<'EmailSignIn'>;
      if (code !== FAKE_EMAIL_CODE || !emailsWithCode.delete(normalizeEmail(email))) {
        throw new FakeServerError('email_code_invalid');
      }
      return { status: 200, body: database.createSession(normalizeEmail(email)) };
    },

    'POST /auth/nonces': () => {
      const nonce = randomUUID();
      unusedNonces.add(nonce);
      return { status: 200, body: { nonce } };
    },

    'POST /auth/sessions/social': ({ body }) => {
      const { provider, nonce, displayName = null } = body as Schema<'SocialSignIn'>;
      if (!unusedNonces.delete(nonce)) throw new FakeServerError('social_token_invalid');
      return {
        status: 200,
        body: database.createSession(`${provider}@example.com`, { displayName }),
      };
    },

    'DELETE /auth/sessions/current': ({ token }) => {
      database.revokeToken(token ?? '');
      return { status: 204 };
    },
  };
}

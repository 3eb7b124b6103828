import { randomUUID } from 'node:crypto';

import type { Schema } from '@/lib/api/schema';

import type { FakeAccount, FakeDatabase } from './FakeDatabase';
import { type Endpoints, FakeServerError } from './fakeHttp';

export function requireOwnedMedia(
  database: FakeDatabase,
  { user }: FakeAccount,
  keys: readonly (string | null | undefined)[],
): void {
  if (keys.some((key) => key && database.ownerIdByMediaKey.get(key) !== user.id)) {
    throw new FakeServerError('media_not_owned');
  }
}

/** Records who owns each upload, and keeps no content. */
export function createMediaEndpoints(database: FakeDatabase): Endpoints {
  return {
    'POST /media': ({ token, body }) => {
      const { user } = database.requireAccount(token);
      if (!(body instanceof FormData && body.has('file')))
        throw new FakeServerError('validation_failed');
      const key = randomUUID();
      database.ownerIdByMediaKey.set(key, user.id);
      return { status: 201, body: { key } satisfies Schema<'MediaUpload'> };
    },
  };
}

import type { Schema } from '@/lib/api/schema';

import type { FakeDatabase } from './FakeDatabase';
import type { Endpoints } from './fakeHttp';
import { requireOwnedMedia } from './mediaEndpoints';

export function createAccountEndpoints(database: FakeDatabase): Endpoints {
  return {
    'GET /account': ({ token }) => ({ status: 200, body: database.requireAccount(token).user }),

    'PATCH /account': ({ token, body }) => {
      const account = database.requireAccount(token);
      const update = body as Schema<'AccountUpdate'>;
      requireOwnedMedia(database, account, [update.photoKey]);
      account.user = { ...account.user, ...update };
      return { status: 200, body: account.user };
    },

    'DELETE /account': ({ token }) => {
      const account = database.requireAccount(token);
      account.isDeleted = true;
      for (const route of database.listRoutes(account.user.id))
        database.routesById.delete(route.id);
      database.publishChange(account);
      return { status: 204 };
    },
  };
}

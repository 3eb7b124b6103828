import { randomUUID } from 'node:crypto';

import type { Schema } from '@/lib/api/schema';

import { FakeServerError } from './fakeHttp';

export interface FakeAccount {
  user: Schema<'User'>;
  lastRevision: number;
  isDeleted: boolean;
}

export class FakeDatabase {
  readonly accountsById = new Map<string, FakeAccount>();
  readonly accountsByToken = new Map<string, FakeAccount>();
  readonly accountsByRevokedToken = new Map<string, FakeAccount>();
  readonly routesById = new Map<string, Schema<'Route'>>();
  readonly recordedEditIds = new Set<string>();
  readonly ownerIdByMediaKey = new Map<string, string>();
  /** Called after an account's routes or sessions change. */
  readonly changeListeners = new Set<(account: FakeAccount) => void>();

  /** Creates the account on its first sign-in. */
  createSession(email: string, profile: Partial<Schema<'User'>> = {}): Schema<'Session'> {
    const account = this.findAccount(email) ?? this.createAccount(email, profile);
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  requireAccount(token: string | null): FakeAccount {
    const account = this.accountsByToken.get(token ?? '');
    const tokenOwner = account ?? this.accountsByRevokedToken.get(token ?? '');
    if (tokenOwner?.isDeleted) throw new FakeServerError('account_deleted');
    if (!account) throw new FakeServerError('unauthorized');
    return account;
  }

  revokeToken(token: string): void {
    const account = this.requireAccount(token);
    this.accountsByToken.delete(token);
    this.accountsByRevokedToken.set(token, account);
    this.publishChange(account);
  }

  /** In revision order, tombstones included. */
  listRoutes(ownerId: string): Schema<'Route'>[] {
    return [...this.routesById.values()]
      .filter((route) => route.ownerId === ownerId)
      .sort((first, second) => first.revision - second.revision);
  }

  publishChange(account: FakeAccount): void {
    for (const listener of this.changeListeners) listener(account);
  }

  private findAccount(email: string): FakeAccount | undefined {
    return [...this.accountsById.values()].find(
      ({ user, isDeleted }) => user.email === email && !isDeleted,
    );
  }

  private createAccount(email: string, profile: Partial<Schema<'User'>>): FakeAccount {
    const user: Schema<'User'> = {
      id: randomUUID(),
      email,
      displayName: null,
      photoKey: null,
      units: 'metric',
      createdAt: new Date().toISOString(),
      ...profile,
    };
    const account = { user, lastRevision: 0, isDeleted: false };
    this.accountsById.set(user.id, account);
    return account;
  }
}

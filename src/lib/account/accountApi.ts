import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import type { User } from '@/lib/auth/session';

export async function fetchUser(api: ApiClient): Promise<User> {
  return (await api.http.get<User>('/account')).data;
}

export async function patchUser(api: ApiClient, changes: Schema<'AccountUpdate'>): Promise<User> {
  return (await api.http.patch<User>('/account', changes)).data;
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await api.http.delete('/account');
}

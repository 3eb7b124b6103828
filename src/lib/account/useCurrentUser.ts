import type { User } from '@/lib/auth/session';
import { useSession } from '@/lib/auth/useSession';

export function useCurrentUser(): User | null {
  const session = useSession();
  return session.status === 'signedIn' ? session.user : null;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/lib/account/useCurrentUser';
import type { Visibility } from '@/lib/routes/types';

import { ProfileSheet } from './ProfileSheet';

/** Asks for a display name before the first share. The caller renders `displayNameSheet`. */
export function useRequireDisplayName() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const [request, setRequest] = useState<{ resolve: (isSaved: boolean) => void } | null>(null);

  /** Resolves to false when the user declines. */
  async function requireDisplayName(visibility: Visibility): Promise<boolean> {
    if (visibility === 'private' || user?.displayName !== null) return true;
    return new Promise((resolve) => setRequest({ resolve }));
  }

  function closeSheet(isSaved: boolean) {
    setRequest(null);
    request?.resolve(isSaved);
  }

  const displayNameSheet = request && user && (
    <ProfileSheet title={t('form.requiredTitle')} user={user} onClose={closeSheet} />
  );

  return { requireDisplayName, displayNameSheet };
}

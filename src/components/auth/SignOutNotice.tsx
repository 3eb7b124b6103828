import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/lib/auth/useSession';

/** Says why the session ended, unless the user simply signed out. */
export function SignOutNotice() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const reason = session.status === 'signedOut' ? session.reason : null;

  if (reason === null || reason === 'requested') return null;
  return (
    <Banner
      tone="neutral"
      icon="information-circle-outline"
      message={t(`signOutReasons.${reason}`)}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PublicRouteDetail } from '@/components/community/PublicRouteDetail';
import { PublicRouteLoader } from '@/components/community/PublicRouteLoader';
import { GuestRouteDetail } from '@/components/sharing/GuestRouteDetail';
import { useSession } from '@/lib/auth/useSession';

export default function SharedRouteScreen() {
  const { t } = useTranslation('sharing');
  const { token } = useLocalSearchParams<{ token: string }>();
  const isSignedIn = useSession().status === 'signedIn';
  const params = { shareToken: token };

  return (
    <PublicRouteLoader params={params} unavailableMessage={t('deadLink')}>
      {(route) =>
        isSignedIn ? (
          <PublicRouteDetail route={route} params={params} caption={t('sharedByLink')} />
        ) : (
          <GuestRouteDetail route={route} shareToken={token} />
        )
      }
    </PublicRouteLoader>
  );
}

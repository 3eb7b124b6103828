import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PublicRouteDetail } from '@/components/community/PublicRouteDetail';
import { PublicRouteLoader } from '@/components/community/PublicRouteLoader';
import { useDescribeStartDistance } from '@/components/community/useDescribeStartDistance';

export default function CommunityRouteScreen() {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const describeStartDistance = useDescribeStartDistance();
  const params = { communityId: id };

  return (
    <PublicRouteLoader params={params} unavailableMessage={t('detail.unavailable')}>
      {(route) => (
        <PublicRouteDetail
          route={route}
          params={params}
          caption={describeStartDistance(route.points)}
        />
      )}
    </PublicRouteLoader>
  );
}

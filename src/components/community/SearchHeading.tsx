import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SEARCH_RADIUS_M } from '@/lib/community/communityApi';
import { inflectPlaceName } from '@/lib/community/inflectPlaceName';
import type { SearchPlace } from '@/lib/community/searchPlace';
import { useFormatter } from '@/lib/format/useFormatter';
import { usePreferences } from '@/lib/preferences/usePreferences';

export function SearchHeading({ place }: { place: SearchPlace }) {
  const { t } = useTranslation('community');
  const { language } = usePreferences();
  const { formatShortDistance } = useFormatter();

  return (
    <View>
      <Text role="heading" variant="sheetTitle" numberOfLines={1}>
        {place.type === 'named'
          ? t('title.named', { place: inflectPlaceName(place.name, language) })
          : t(`title.${place.type}`)}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {t('subtitle', { radius: formatShortDistance(SEARCH_RADIUS_M).text })}
      </Text>
    </View>
  );
}

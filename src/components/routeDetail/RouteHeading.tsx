import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Overline';
import { SportIcon } from '@/components/ui/SportIcon';
import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { getEffortLevel } from '@/lib/routes/effort';
import type { RouteSummary } from '@/lib/routes/types';

const MAX_LARGE_TITLE_LENGTH = 28;

interface RouteHeadingProps {
  route: RouteSummary;
  isLoop: boolean;
}

export function RouteHeading({ route, isLoop }: RouteHeadingProps) {
  const { t } = useTranslation(['common', 'routes']);
  const effortLevel = getEffortLevel(route);

  return (
    <View>
      <View style={styles.overlineRow}>
        <SportIcon sport={route.sport} size={17} color="accentText" />
        <Overline style={styles.overline}>
          {joinLabels([
            t(`sports.${route.sport}`),
            isLoop && t('routes:loop'),
            effortLevel && t(`effort.${effortLevel}`),
          ])}
        </Overline>
      </View>
      <Text
        role="heading"
        variant={route.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'pageTitle'}
      >
        {route.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  overline: { flex: 1 },
});

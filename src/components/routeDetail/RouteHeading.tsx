import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Overline';
import { SportIcon } from '@/components/ui/SportIcon';
import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { getEffortLevel } from '@/lib/routes/effort';
import { getTrackShape } from '@/lib/routes/trackShape';
import type { RouteSummary, TrackPoint } from '@/lib/routes/types';

const MAX_LARGE_TITLE_LENGTH = 28;

interface RouteHeadingProps {
  route: RouteSummary;
  points: readonly TrackPoint[];
}

export function RouteHeading({ route, points }: RouteHeadingProps) {
  const { t } = useTranslation(['common', 'routes']);
  const effortLevel = getEffortLevel(route);
  const shape = useMemo(() => getTrackShape(points), [points]);

  return (
    <View>
      <View style={styles.overlineRow}>
        <SportIcon sport={route.sport} size={17} color="accentText" />
        <Overline style={styles.overline}>
          {joinLabels([
            t(`sports.${route.sport}`),
            shape && t(`routes:shapes.${shape}`),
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

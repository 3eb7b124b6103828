import { StyleSheet, View } from 'react-native';

import { mapColors, radii } from '@/lib/theme/tokens';

export function MidpointDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 15,
    height: 15,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: mapColors.route,
    backgroundColor: mapColors.casing,
  },
});

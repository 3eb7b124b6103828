import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';

export const SHEET_HANDLE_HEIGHT = 22;

export function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
}));

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Card } from './Card';

/** A card of `ListRow`s with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingVertical: 0, paddingHorizontal: 14 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));

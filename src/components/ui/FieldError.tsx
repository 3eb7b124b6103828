import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <Text role="alert" variant="secondary" color="errorText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});

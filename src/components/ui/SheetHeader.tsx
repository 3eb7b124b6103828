import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton label={t('actions.close')} icon="close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
});

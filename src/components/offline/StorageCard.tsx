import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/format/useFormatter';
import { MAX_TOTAL_BYTES } from '@/lib/offline/areaEstimate';
import { spacing } from '@/lib/theme/tokens';

interface StorageCardProps {
  usedBytes: number;
  freeBytes: number | undefined;
}

export function StorageCard({ usedBytes, freeBytes }: StorageCardProps) {
  const { t } = useTranslation('offline');
  const { formatSize } = useFormatter();
  const { value, unit } = formatSize(usedBytes);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.figures}>
        <Text variant="figure">{value}</Text>
        <Text variant="unit" color="textSecondary" style={styles.unit}>
          {t('storage.unitOfLimit', { unit, limit: formatSize(MAX_TOTAL_BYTES).text })}
        </Text>
        {freeBytes !== undefined && (
          <Text variant="caption" color="textCaption">
            {t('storage.free', { size: formatSize(freeBytes).text })}
          </Text>
        )}
      </View>
      <ProgressBar label={t('storage.label')} progress={usedBytes / MAX_TOTAL_BYTES} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  unit: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import {
  FULL_RANGE,
  isSameRange,
  RANGE_PRESETS,
  type RangeName,
  type StopRange,
} from '@/lib/community/searchFilters';
import { spacing } from '@/lib/theme/tokens';

import { RangeFilterSlider } from './RangeFilterSlider';
import { useFormatRange } from './useFormatRange';

interface RangeFilterSheetProps {
  name: RangeName;
  initialRange: StopRange;
  onChange: (range: StopRange) => void;
  onClose: () => void;
}

export function RangeFilterSheet({ name, initialRange, onChange, onClose }: RangeFilterSheetProps) {
  const { t } = useTranslation('community');
  const formatRange = useFormatRange();
  const [range, setRange] = useState(initialRange);
  const describeRange = (value: StopRange) =>
    formatRange(name, value) ?? t(`filters.unbounded.${name}`);

  function applyRange(nextRange: StopRange) {
    onClose();
    onChange(nextRange);
  }

  const footer = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('filters.clear')}
        onPress={() => applyRange(FULL_RANGE)}
        style={styles.cell}
      />
      <Button label={t('filters.apply')} onPress={() => applyRange(range)} style={styles.cell} />
    </View>
  );

  return (
    <ModalSheet
      title={t(`filters.${name}`)}
      subtitle={t(`filters.hints.${name}`)}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="figureLarge" color="accentText" align="center">
        {describeRange(range)}
      </Text>
      <RangeFilterSlider range={range} description={describeRange(range)} onChange={setRange} />
      <View style={styles.row}>
        {RANGE_PRESETS[name].map((preset) => (
          <View key={preset.join()} style={styles.cell}>
            <Chip
              role="radio"
              label={describeRange(preset)}
              isSelected={isSameRange(preset, range)}
              onPress={() => setRange(preset)}
            />
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

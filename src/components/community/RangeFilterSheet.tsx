import { RangeSlider } from '@react-native-assets/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { useSliderAppearance } from '@/components/ui/useSliderAppearance';
import {
  FULL_RANGE,
  isSameRange,
  RANGE_PRESETS,
  type RangeName,
  type StopRange,
} from '@/lib/community/searchFilters';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { useFormatRange } from './useFormatRange';

interface RangeFilterSheetProps {
  name: RangeName;
  initialRange: StopRange;
  onChange: (range: StopRange) => void;
  onClose: () => void;
}

export function RangeFilterSheet({ name, initialRange, onChange, onClose }: RangeFilterSheetProps) {
  const sliderAppearance = useSliderAppearance();
  const { colors } = useTheme();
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
      <Text aria-live="polite" variant="figureLarge" color="accentText" align="center">
        {describeRange(range)}
      </Text>
      <RangeSlider
        {...sliderAppearance}
        range={range}
        minimumValue={FULL_RANGE[0]}
        maximumValue={FULL_RANGE[1]}
        step={1}
        onValueChange={setRange}
        inboundColor={colors.accent}
        outboundColor={colors.border}
      />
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

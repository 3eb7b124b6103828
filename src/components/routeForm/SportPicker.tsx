import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import { type Sport, SPORTS } from '@/lib/routes/types';

interface SportPickerProps {
  value: Sport;
  onChange: (sport: Sport) => void;
}

export function SportPicker({ value, onChange }: SportPickerProps) {
  const { t } = useTranslation(['routeForm', 'common']);

  return (
    <View role="radiogroup" aria-label={t('sport')} style={styles.row}>
      {SPORTS.map((sport) => (
        <View key={sport} style={styles.option}>
          <Chip
            isStretched
            role="radio"
            label={t(`common:sportsShort.${sport}`)}
            icon={SPORT_ICONS[sport]}
            isSelected={sport === value}
            onPress={() => onChange(sport)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  option: { flexGrow: 1 },
});

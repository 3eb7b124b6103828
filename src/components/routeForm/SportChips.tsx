import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import { type Sport, SPORTS } from '@/lib/routes/types';

interface SportChipsProps {
  role: 'radio' | 'checkbox';
  selectedSports: readonly Sport[];
  onPress: (sport: Sport) => void;
}

export function SportChips({ role, selectedSports, onPress }: SportChipsProps) {
  const { t } = useTranslation(['routeForm', 'common']);

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('sport')}
      style={styles.row}
    >
      {SPORTS.map((sport) => (
        <View key={sport} style={styles.option}>
          <Chip
            isStretched
            role={role}
            label={t(`common:sportsShort.${sport}`)}
            icon={SPORT_ICONS[sport]}
            isSelected={selectedSports.includes(sport)}
            onPress={() => onPress(sport)}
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

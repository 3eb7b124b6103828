import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { Place } from '@/lib/places/placesApi';
import { useUserServices } from '@/lib/services/context';
import { durationsMs, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { PlaceResults } from './PlaceResults';

const MAX_QUERY_LENGTH = 80;

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A full-screen search that ranks places by distance from the map. Open while it is mounted. */
export function PlaceSearch(props: PlaceSearchProps) {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <SearchPanel {...props} />
    </ModalLayer>
  );
}

function SearchPanel({ onSelect, onClose }: PlaceSearchProps) {
  const { t } = useTranslation(['places', 'common']);
  const { isDark } = useTheme();
  const { mapPosition } = useUserServices();
  const [near] = useState(() => mapPosition.store.getState().camera?.center);
  const [text, setText] = useState('');

  function selectPlace(place: Place) {
    onClose();
    onSelect(place);
  }

  const header = (
    <View style={styles.header}>
      <IconButton label={t('common:actions.back')} icon="chevron-back" onPress={onClose} />
      <View style={styles.field}>
        <TextField
          autoFocus
          isLabelHidden
          label={t('label')}
          placeholder={t('placeholder')}
          icon="search"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            text !== '' && (
              <IconButton
                label={t('clear')}
                icon="close-circle"
                variant="plain"
                onPress={() => setText('')}
              />
            )
          }
        />
      </View>
    </View>
  );

  return (
    <Animated.View
      role="dialog"
      aria-label={t('title')}
      entering={FadeIn.duration(durationsMs.fast)}
      exiting={FadeOut.duration(durationsMs.normal)}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Screen header={header}>
        <PlaceResults text={text} near={near} onSelect={selectPlace} />
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  field: { flex: 1 },
});

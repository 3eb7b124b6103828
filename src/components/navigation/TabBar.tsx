import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { maxFontScales, radii, spacing } from '@/lib/theme/tokens';

const TABS = [
  { name: 'index', icon: 'trail-sign' },
  { name: 'community', icon: 'compass' },
  { name: 'start', icon: 'radio-button-on' },
  { name: 'maps', icon: 'map' },
  { name: 'profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {TABS.map((tab) => (
        <Tab
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeName}
          onPress={() => selectTab(tab.name)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function Tab({ tab: { name, icon }, isActive, onPress }: TabProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isActive ? 'accentText' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <Icon name={isActive ? icon : `${icon}-outline`} size={23} color={color} />
      <Text
        variant="labelSmall"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {t(`tabs.${name}`)}
      </Text>
      <View style={[styles.mark, isActive && styles.activeMark]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  mark: { width: 18, height: 3, borderRadius: radii.pill },
  activeMark: { backgroundColor: colors.accent },
}));

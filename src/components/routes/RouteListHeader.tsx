import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickGpxFile } from '@/components/gpx/usePickGpxFile';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { spacing } from '@/lib/theme/tokens';

interface RouteListHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The title with its actions, which the search field replaces while it is open. */
export function RouteListHeader({ query, onQueryChange }: RouteListHeaderProps) {
  const { t } = useTranslation('routes');
  const pickGpxFile = usePickGpxFile();
  const [isSearchOpen, setIsSearchOpen] = useState(query !== '');
  useBackHandler(closeSearch, useIsFocused() && isSearchOpen);

  function closeSearch() {
    setIsSearchOpen(false);
    onQueryChange('');
  }

  if (!isSearchOpen) {
    return (
      <ScreenHeader title={t('title')}>
        <IconButton label={t('search.label')} icon="search" onPress={() => setIsSearchOpen(true)} />
        <IconButton
          label={t('importFile')}
          icon={{ material: 'file-import-outline' }}
          onPress={pickGpxFile}
        />
      </ScreenHeader>
    );
  }
  return (
    <View style={styles.search}>
      <TextField
        label={t('search.label')}
        isLabelHidden
        icon="search"
        placeholder={t('search.placeholder')}
        value={query}
        onChangeText={onQueryChange}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <IconButton
            label={t('search.close')}
            icon="close"
            variant="plain"
            onPress={closeSearch}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});

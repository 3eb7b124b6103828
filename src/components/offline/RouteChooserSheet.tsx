import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useRoutes } from '@/lib/routes/useRoutes';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import { RouteOption } from './RouteOption';

/** The sheet's list is not virtualised. */
const PAGE_SIZE = 20;
const MIN_SEARCHABLE_ROUTE_COUNT = 7;

export function RouteChooserSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('offline');
  const router = useRouter();
  const routes = useRoutes();

  function openScreen(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <ModalSheet title={t('chooser.title')} onClose={onClose}>
      {routes.length === 0 ? (
        <EmptyState
          isCompact
          icon="trail-sign-outline"
          title={t('chooser.emptyTitle')}
          message={t('chooser.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('chooser.createRoute')}
            onPress={() => openScreen('/planner')}
          />
        </EmptyState>
      ) : (
        <RouteOptions routes={routes} onSelect={(route) => openScreen(`/download/${route.id}`)} />
      )}
    </ModalSheet>
  );
}

interface RouteOptionsProps {
  routes: readonly RouteRecord[];
  onSelect: (route: RouteRecord) => void;
}

function RouteOptions({ routes, onSelect }: RouteOptionsProps) {
  const { t } = useTranslation(['offline', 'common']);
  const { formatDistance } = useFormatter();
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchText = normalizeSearchText(query);
  const matchingRoutes = routes.filter(({ name }) =>
    normalizeSearchText(name).includes(searchText),
  );

  return (
    <>
      {routes.length >= MIN_SEARCHABLE_ROUTE_COUNT && (
        <TextField
          isLabelHidden
          icon="search"
          label={t('chooser.search')}
          placeholder={t('chooser.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingRoutes.slice(0, visibleCount).map((route) => (
        <RouteOption
          key={route.id}
          route={route}
          description={joinLabels([
            t(`common:sports.${route.sport}`),
            formatDistance(route.distanceM).text,
          ])}
          onPress={() => onSelect(route)}
        />
      ))}
      {matchingRoutes.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('chooser.noMatch')}
        </Text>
      )}
      {matchingRoutes.length > visibleCount && (
        <Button
          variant="plain"
          label={t('chooser.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

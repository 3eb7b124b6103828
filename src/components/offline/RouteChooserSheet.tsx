import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import { RouteOption } from './RouteOption';

/** The sheet's list is not virtualised. */
const PAGE_SIZE = 20;
const MIN_SEARCHABLE_ROUTE_COUNT = 7;

interface RouteChooserSheetProps extends Omit<RouteOptionsProps, 'onSelect'> {
  title: string;
  /** The screen that opens for the chosen route. */
  getHref: (route: RouteRecord) => Href;
  onClose: () => void;
}

export function RouteChooserSheet({
  title,
  routes,
  describeRoute,
  getHref,
  onClose,
}: RouteChooserSheetProps) {
  const { t } = useTranslation('offline');
  const router = useRouter();

  function openScreen(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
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
        <RouteOptions
          routes={routes}
          describeRoute={describeRoute}
          onSelect={(route) => openScreen(getHref(route))}
        />
      )}
    </ModalSheet>
  );
}

interface RouteOptionsProps {
  routes: readonly RouteRecord[];
  describeRoute: (route: RouteRecord) => string;
  onSelect: (route: RouteRecord) => void;
}

function RouteOptions({ routes, describeRoute, onSelect }: RouteOptionsProps) {
  const { t } = useTranslation('offline');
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
          description={describeRoute(route)}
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

import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { CommunitySearch } from '@/lib/community/useCommunitySearch';

interface SearchNoticeProps {
  search: Exclude<CommunitySearch, { status: 'loading' | 'found' }>;
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** Explains why a search has no routes to list. */
export function SearchNotice({ search, isFiltered, onClearFilters }: SearchNoticeProps) {
  const router = useRouter();
  const { t } = useTranslation('community');

  if (search.status === 'failed') {
    return <ErrorState isCompact title={t('failed')} error={search.error} onRetry={search.retry} />;
  }
  if (search.status === 'offline') {
    return (
      <EmptyState
        isCompact
        icon="cloud-offline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        isCompact
        icon="options"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      >
        <Button variant="secondary" label={t('filters.clearAll')} onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState isCompact icon="compass" title={t('empty.title')} message={t('empty.message')}>
      <Button
        variant="secondary"
        icon="add"
        label={t('empty.action')}
        onPress={() => router.navigate('/planner')}
      />
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, title, isCompact }: ErrorStateProps) {
  const { t } = useTranslation(['errors', 'common']);
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert"
      title={title ?? t('title')}
      message={getErrorMessage(error)}
      isCompact={isCompact}
    >
      <Button label={t('common:actions.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

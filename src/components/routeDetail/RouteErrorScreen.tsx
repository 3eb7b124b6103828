import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function RouteErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

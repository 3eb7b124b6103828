import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function MissingItemScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <EmptyState icon="map-outline" title={title} message={message} />
    </Screen>
  );
}

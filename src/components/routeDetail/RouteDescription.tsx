import { Text } from '@/components/ui/Text';

export function RouteDescription({ description }: { description: string }) {
  if (description === '') return null;
  return (
    <Text selectable color="textSecondary">
      {description}
    </Text>
  );
}

import { Text } from '@/components/ui/Text';

export function PointAmount({ points }: { points: number }) {
  return (
    <Text variant="heading" color="accentText">
      +{points}
    </Text>
  );
}

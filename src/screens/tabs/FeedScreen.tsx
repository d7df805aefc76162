import { Screen } from '@/components/layout/Screen';

export function FeedScreen() {
  return <Screen>{null}</Screen>;
}

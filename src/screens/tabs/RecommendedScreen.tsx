import { Screen } from '@/components/layout/Screen';

export function RecommendedScreen() {
  return <Screen>{null}</Screen>;
}

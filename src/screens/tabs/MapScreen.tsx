import { Screen } from '@/components/layout/Screen';

export function MapScreen() {
  return <Screen>{null}</Screen>;
}

import { Page } from '@/components/page/page';

// PLACEHOLDER
export function FarmsScreen() {
  return <Page title="FarmsScreen">{null}</Page>;
}

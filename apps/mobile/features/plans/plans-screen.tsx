import { Page } from '@/components/page/page';

// PLACEHOLDER
export function PlansScreen() {
  return <Page title="PlansScreen">{null}</Page>;
}

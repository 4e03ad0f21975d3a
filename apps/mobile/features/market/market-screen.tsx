import { Page } from '@/components/page/page';

// PLACEHOLDER
export function MarketScreen() {
  return <Page title="MarketScreen">{null}</Page>;
}

import { Page } from '@/components/page/page';

// PLACEHOLDER
export function DashboardScreen() {
  return <Page title="DashboardScreen">{null}</Page>;
}

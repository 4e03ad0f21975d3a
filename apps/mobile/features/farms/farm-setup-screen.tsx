import { Page } from '@/components/page/page';

// PLACEHOLDER
export function FarmSetupScreen() {
  return <Page title="FarmSetupScreen">{null}</Page>;
}

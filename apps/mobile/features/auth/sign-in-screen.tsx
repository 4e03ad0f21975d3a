import { Page } from '@/components/page/page';

// PLACEHOLDER
export function SignInScreen() {
  return <Page title="SignInScreen">{null}</Page>;
}

import { Page } from '@/components/page/page';

// PLACEHOLDER
export function FirstSyncScreen() {
  return (
    <Page isRoot title="FirstSyncScreen">
      {null}
    </Page>
  );
}

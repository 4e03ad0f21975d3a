import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { SignInBanner } from '@/features/auth/sign-in-banner';
import { useAccountLanguage } from '@/features/language/use-account-language';
import { UserSessionProvider, useSessionState } from '@/features/session/session-context';
import { FirstSyncScreen } from '@/features/sync-status/first-sync-screen';
import { useOfflineSyncToast } from '@/features/sync-status/use-offline-sync-toast';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectIsFirstPullComplete } from '@/store/sync-selectors';
import { SignInRedirect } from './sign-in-redirect';
import { SignedInStack } from './signed-in-stack';

export function SignedInLayout() {
  const sessionState = useSessionState();
  // After a sign-out the current address is the previous user's screen, not a deep link.
  const [wasSignedIn] = useState(sessionState.status === 'signedIn');
  if (sessionState.status !== 'signedIn') return wasSignedIn ? <Redirect href="/sign-in" /> : <SignInRedirect />;
  const { session } = sessionState;
  return (
    // The key discards all screen state when another user signs in. The portal host lets overlays read the store.
    <UserSessionProvider key={session.userId} session={session}>
      <Portal.Host>
        <SignedInNavigator />
      </Portal.Host>
    </UserSessionProvider>
  );
}

function SignedInNavigator() {
  const { documents } = useServices();
  const isFirstPullComplete = useAppSelector(selectIsFirstPullComplete);
  useAccountLanguage();
  useOfflineSyncToast();

  // Exported and imported files hold the user's records, so they end with the session. A failure must not block that.
  useEffect(() => () => void documents.deleteCachedFiles().catch(() => undefined), [documents]);

  // Totals from a partial download would be wrong, on any route.
  if (!isFirstPullComplete) return <FirstSyncScreen />;

  return (
    <>
      <SignInBanner />
      <SignedInStack />
    </>
  );
}

import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SessionManagerProvider, useSessionManager, useSessionState } from '@/features/session/session-context';
import { AppProviders } from './app-providers';
import { CrashScreen, StorageErrorScreen } from './error-screens';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  return (
    <SessionManagerProvider>
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    </SessionManagerProvider>
  );
}

function RootNavigator() {
  const { status } = useSessionState();
  const { restoreSession } = useSessionManager();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'storageError') return <StorageErrorScreen onRetry={restoreSession} />;
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}

/** Replaces RootLayout after a render error. A retry mounts it again, which reopens the stored session. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders>
      <CrashScreen onRetry={retry} />
    </AppProviders>
  );
}

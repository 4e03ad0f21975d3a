import { Redirect, Stack } from 'expo-router';
import { useSessionState } from '@/features/session/session-context';

export function AuthLayout() {
  const { status } = useSessionState();
  if (status === 'signedIn') return <Redirect href="/start" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

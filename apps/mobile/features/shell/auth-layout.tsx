import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useSessionState } from '@/features/session/session-context';

export function AuthLayout() {
  const { status } = useSessionState();
  const { next } = useLocalSearchParams<{ next?: string }>();
  if (status === 'signedIn') return <Redirect href={{ pathname: '/start', params: { next } }} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

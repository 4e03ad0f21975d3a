import { Stack } from 'expo-router';

/** The stack inside the Farms tab: the list, Farm detail and Rainfall. */
export function FarmsLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

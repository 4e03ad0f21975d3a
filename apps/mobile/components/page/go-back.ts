import { router } from 'expo-router';

/** Closes the current screen. A screen opened by a deep link has no history, so it returns to the root. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

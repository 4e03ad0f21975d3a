import { router, useFocusEffect, useGlobalSearchParams, usePathname, useRoute, useSegments } from 'expo-router';
import { useCallback, useState } from 'react';

interface NavigatorParams {
  screen?: string;
  params?: NavigatorParams;
}

/** A link that arrives while the app runs has its parameters nested once for each navigator that is not mounted. */
function getScreenParams(params: NavigatorParams = {}): object {
  return params.screen ? getScreenParams(params.params) : params;
}

function useRequestedPath(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = getScreenParams({ ...useGlobalSearchParams(), ...useRoute().params });
  const queryParams = Object.entries(params).filter(([name]) => !segments.includes(`[${name}]`));
  // After the first render, the router discards the state of the navigators that did not mount.
  const [path] = useState(queryParams.length > 0 ? `${pathname}?${new URLSearchParams(queryParams)}` : pathname);
  return path;
}

/** Opens sign-in with the requested path as `next`, which AuthLayout passes on to StartRedirect. */
export function SignInRedirect() {
  const next = useRequestedPath();
  // Unlike Redirect, dismissTo returns to a sign-in screen that is already open.
  useFocusEffect(useCallback(() => router.dismissTo({ pathname: '/sign-in', params: { next } }), [next]));
  return null;
}

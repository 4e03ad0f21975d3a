import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectFarms } from '@/store/selectors/farms';

/** Any link can set `next`, and the router would open an external address in the browser. */
const SCREEN_PATH_PATTERN = /^\/\w/;

/** Chooses the first screen after sign-in. SignedInLayout mounts it only once the first pull is complete. */
export function StartRedirect() {
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const hasFarms = useAppSelector((state) => selectFarms(state).length > 0);
  useFocusEffect(
    useCallback(() => {
      if (!hasFarms) return router.replace('/farm-setup');
      router.dismissTo('/');
      if (SCREEN_PATH_PATTERN.test(next)) router.navigate(next, { withAnchor: true });
    }, [hasFarms, next]),
  );
  return null;
}

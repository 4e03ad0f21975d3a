import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectFarms } from '@/store/selectors/farms';

/** Chooses the first screen after sign-in. SignedInLayout mounts it only once the first pull is complete. */
export function StartRedirect() {
  const hasFarms = useAppSelector((state) => selectFarms(state).length > 0);
  useFocusEffect(useCallback(() => (hasFarms ? router.dismissTo('/') : router.replace('/farm-setup')), [hasFarms]));
  return null;
}

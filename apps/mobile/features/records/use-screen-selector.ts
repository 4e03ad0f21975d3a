import { useNavigation } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';

type Selector<Result> = (state: RootState) => Result;

function createPausableSelector<Result>() {
  let cache: { state: RootState; selector: Selector<Result>; result: Result } | undefined;
  return (state: RootState, selector: Selector<Result>, isPaused: boolean): Result => {
    const isCurrent = cache?.state === state && cache.selector === selector;
    if (!cache || !(isCurrent || isPaused)) cache = { state, selector, result: selector(state) };
    return cache.result;
  };
}

/**
 * Like `useAppSelector`, but keeps its last result while the screen is not focused. An edit therefore recalculates no
 * hidden screen, and a screen that is closing after a delete keeps its content during the transition.
 */
export function useScreenSelector<Result>(selector: Selector<Result>): Result {
  const store = useAppStore();
  // useIsFocused would render the whole screen again whenever another one opens or closes above it.
  const navigation = useNavigation();
  const [selectUnlessPaused] = useState(createPausableSelector<Result>);

  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(onChange);
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeToChanges, () =>
    selectUnlessPaused(store.getState(), selector, !navigation.isFocused()),
  );
}

import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';

function createPausableSelector() {
  let cache: { result: unknown } | undefined;
  return <Result>(state: RootState, selector: (state: RootState) => Result, isPaused: boolean) => {
    if (!cache || !isPaused) cache = { result: selector(state) };
    return cache.result as Result;
  };
}

/**
 * Like `useAppSelector`, but keeps its last result while the screen is not focused. An edit therefore recalculates no
 * hidden screen, and a screen that is closing after a delete keeps its content during the transition.
 */
export function useScreenSelector<Result>(selector: (state: RootState) => Result): Result {
  const isFocused = useIsFocused();
  const [selectUnlessPaused] = useState(createPausableSelector);
  return useAppSelector((state) => selectUnlessPaused(state, selector, !isFocused));
}

import { useRef } from 'react';

/** Returns a function that runs `task`, unless an earlier task is still pending. */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  // A ref, because a second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);
  return async (task) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  };
}

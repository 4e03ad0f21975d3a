export interface SyncScheduler {
  /** Resolves when an attempt that started after this call has finished. Calls made during an attempt share the next. */
  requestSync(): Promise<void>;
  stopScheduling(): void;
}

const INITIAL_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** The jitter keeps phones from returning in step after an outage. */
function calculateRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs `attemptSync` one at a time, with exponential backoff while it asks for a retry. It must not reject. */
export function createSyncScheduler(attemptSync: () => Promise<{ shouldRetry: boolean }>): SyncScheduler {
  let currentAttempt: Promise<void> = Promise.resolve();
  let nextAttempt: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runAttempt(): Promise<void> {
    nextAttempt = null;
    clearTimeout(retryTimer);
    if (isStopped) return;

    const { shouldRetry } = await attemptSync();
    failureCount = shouldRetry ? failureCount + 1 : 0;
    if (shouldRetry && !isStopped) retryTimer = setTimeout(requestSync, calculateRetryDelay(failureCount));
  }

  function requestSync(): Promise<void> {
    nextAttempt ??= currentAttempt.then(runAttempt);
    currentAttempt = nextAttempt;
    return nextAttempt;
  }

  return {
    requestSync,
    stopScheduling() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

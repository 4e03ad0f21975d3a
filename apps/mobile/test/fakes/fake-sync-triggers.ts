import type { SyncTriggers } from '@/services/sync-triggers';

export interface FakeSyncTriggers extends SyncTriggers {
  /** Acts as a reconnect or a return to the foreground. */
  fireTrigger(): void;
  getListenerCount(): number;
}

export function createFakeSyncTriggers(): FakeSyncTriggers {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fireTrigger: () => listeners.forEach((listener) => listener()),
    getListenerCount: () => listeners.size,
  };
}

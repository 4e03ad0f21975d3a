import type { KeyValueStorage } from '@/services/key-value-storage';
import { createDeferred } from './deferred';

const MAX_VALUE_BYTE_COUNT = 2_000_000;

type Operation = 'read' | 'write';

export interface FakeKeyValueStorage extends KeyValueStorage {
  getEntries(): Record<string, string>;
  /** Makes each `operation` reject after the next `successCount` have succeeded. A removal counts as a write. */
  failOperation(operation: Operation, successCount?: number): void;
  /** Leaves each `operation` pending until `clearFaults`. */
  stallOperation(operation: Operation): void;
  clearFaults(): void;
}

/** In-memory storage that, like Android's AsyncStorage, accepts a value above 2 MB but cannot read it back. */
export function createFakeKeyValueStorage(initialEntries: Record<string, string> = {}): FakeKeyValueStorage {
  const entries = new Map(Object.entries(initialEntries));
  const remainingSuccessCounts = new Map<Operation, number>();
  const stalls = new Map<Operation, ReturnType<typeof createDeferred>>();

  async function applyFaults(operation: Operation): Promise<void> {
    await stalls.get(operation)?.promise;
    const remainingCount = remainingSuccessCounts.get(operation) ?? Infinity;
    if (remainingCount === 0) throw new Error(`Storage ${operation} failed`);
    remainingSuccessCounts.set(operation, remainingCount - 1);
  }

  return {
    async getItem(key) {
      await applyFaults('read');
      const value = entries.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTE_COUNT) {
        throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
      }
      return value;
    },
    async setItem(key, value) {
      await applyFaults('write');
      // Native storage holds UTF-8, which replaces half of a surrogate pair with U+FFFD.
      entries.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      await applyFaults('write');
      entries.delete(key);
    },
    async getAllKeys() {
      await applyFaults('read');
      return [...entries.keys()];
    },
    getEntries: () => Object.fromEntries(entries),
    failOperation(operation, successCount = 0) {
      remainingSuccessCounts.set(operation, successCount);
    },
    stallOperation(operation) {
      stalls.set(operation, createDeferred());
    },
    clearFaults() {
      remainingSuccessCounts.clear();
      stalls.forEach(({ resolve }) => resolve());
      stalls.clear();
    },
  };
}

/** The phone's storage could not be read or written. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(`Key-value storage operation failed: ${String(cause)}`, { cause });
}

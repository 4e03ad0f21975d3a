const transientErrorCodes = new Set([
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Whether the same request may succeed later. mysql2 sets `fatal` on every error that ends a connection. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'fatal' in error || error.name === 'KnexTimeoutError' || transientErrorCodes.has(getErrorCode(error));
}

/** Resolves to false when `insertQuery` violates a unique key. */
export async function tryInsert(insertQuery: PromiseLike<unknown>): Promise<boolean> {
  try {
    await insertQuery;
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'ER_DUP_ENTRY') return false;
    throw error;
  }
}

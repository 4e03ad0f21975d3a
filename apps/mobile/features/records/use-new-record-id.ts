import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id that is stable for the life of a form, so that saving again after a failed write creates no duplicate. */
export function useNewRecordId(): string {
  return useState(randomUUID)[0];
}

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

function createRecordIdCache(): (key: string) => string {
  const idsByKey: Record<string, string> = {};
  return (key) => (idsByKey[key] ??= randomUUID());
}

/** Returns a function whose ids are stable per key, so that saving again after a failed write creates no duplicates. */
export function useRecordIdCache(): (key: string) => string {
  return useState(createRecordIdCache)[0];
}

import type { KeyValueStorage } from '@/services/key-value-storage';
import { createTaskQueue } from './task-queue';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below Android's 2 MB read limit. */
const MAX_CHUNK_LENGTH = 500_000;

interface Manifest {
  generation: number;
  /** The names of the chunks that hold the JSON of each top-level field. */
  chunkNamesByField: Record<string, string[]>;
}

type StoredState = Record<string, unknown>;

export function splitIntoChunks(text: string, maxChunkLength: number): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + maxChunkLength;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores one immutable state object of any size under `keyPrefix`. A write stores the changed fields as new chunks and
 * then the manifest that lists them, so an interrupted write leaves the previous state readable.
 */
export function createChunkedStorage(storage: KeyValueStorage, keyPrefix: string) {
  const manifestKey = `${keyPrefix}:manifest`;
  const chunkKeyPrefix = `${keyPrefix}:chunk:`;
  const enqueueTask = createTaskQueue();
  let generation = 0;
  let storedFields: Record<string, { value: unknown; chunkNames: string[] }> = {};
  let latestState: StoredState = {};

  async function readManifest(): Promise<Manifest | null> {
    const json = await storage.getItem(manifestKey);
    return json === null ? null : (JSON.parse(json) as Manifest);
  }

  async function readField(chunkNames: string[]): Promise<unknown> {
    const chunks = await Promise.all(chunkNames.map((chunkName) => storage.getItem(chunkKeyPrefix + chunkName)));
    if (chunks.includes(null)) throw new Error(`${manifestKey} lists a missing chunk among ${chunkNames.join(', ')}`);
    return JSON.parse(chunks.join(''));
  }

  async function readState(): Promise<StoredState | undefined> {
    const manifest = await readManifest();
    if (!manifest) return undefined;

    generation = manifest.generation;
    const state: StoredState = {};
    await Promise.all(
      Object.entries(manifest.chunkNamesByField).map(async ([field, chunkNames]) => {
        state[field] = await readField(chunkNames);
        storedFields[field] = { value: state[field], chunkNames };
      }),
    );
    return state;
  }

  async function writeField(field: string, value: unknown): Promise<string[]> {
    const storedField = storedFields[field];
    if (storedField && storedField.value === value) return storedField.chunkNames;

    const chunkNames: string[] = [];
    for (const chunk of splitIntoChunks(JSON.stringify(value), MAX_CHUNK_LENGTH)) {
      const chunkName = `${field}:${generation}:${chunkNames.length}`;
      await storage.setItem(chunkKeyPrefix + chunkName, chunk);
      chunkNames.push(chunkName);
    }
    storedFields[field] = { value, chunkNames };
    return chunkNames;
  }

  async function removeUnlistedChunks(): Promise<void> {
    const listedNames = Object.values((await readManifest())?.chunkNamesByField ?? {}).flat();
    const listedKeys = new Set(listedNames.map((chunkName) => chunkKeyPrefix + chunkName));
    const chunkKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(chunkKeyPrefix));
    await Promise.all(chunkKeys.filter((key) => !listedKeys.has(key)).map((key) => storage.removeItem(key)));
  }

  async function writeLatestState(): Promise<void> {
    const fields = Object.entries(latestState);
    if (fields.every(([field, value]) => storedFields[field]?.value === value)) return;

    generation += 1;
    const manifest: Manifest = { generation, chunkNamesByField: {} };
    try {
      for (const [field, value] of fields) manifest.chunkNamesByField[field] = await writeField(field, value);
      await storage.setItem(manifestKey, JSON.stringify(manifest));
    } catch (error) {
      // Either manifest may now be the stored one, so the next write reuses no chunk.
      storedFields = {};
      throw error;
    } finally {
      // The next write repeats a cleanup that fails.
      await removeUnlistedChunks().catch(() => undefined);
    }
  }

  async function removeState(): Promise<void> {
    storedFields = {};
    await storage.removeItem(manifestKey);
    await removeUnlistedChunks();
  }

  return {
    readState: () => enqueueTask(readState),
    /** Resolves once `state`, or a later one, is stored. Writes that wait in the queue collapse into one. */
    writeState(state: object): Promise<void> {
      latestState = { ...state };
      return enqueueTask(writeLatestState);
    },
    waitForWrites: () => enqueueTask(async () => undefined),
    removeState: () => enqueueTask(removeState),
  };
}

export type ChunkedStorage = ReturnType<typeof createChunkedStorage>;

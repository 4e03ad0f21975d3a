import { createFakeKeyValueStorage, type FakeKeyValueStorage } from '@/test/fakes/fake-key-value-storage';
import { createChunkedStorage, splitIntoChunks, type ChunkedStorage } from './chunked-storage';

let keyValueStorage: FakeKeyValueStorage;
let storage: ChunkedStorage;

beforeEach(() => {
  keyValueStorage = createFakeKeyValueStorage();
  storage = createChunkedStorage(keyValueStorage, 'state');
});

function readAfterRestart() {
  return createChunkedStorage(createFakeKeyValueStorage(keyValueStorage.getEntries()), 'state').readState();
}

it('never splits a surrogate pair', () => {
  expect(splitIntoChunks('ab🌽🌽c', 3)).toEqual(['ab', '🌽', '🌽c']);
});

it.each([
  ['three-byte characters', '€'.repeat(1_500_000)],
  ['surrogate pairs on the chunk boundaries', '🌽'.repeat(750_000)],
])('reads back a value above 2 MB made of %s', async (_description, notes) => {
  await storage.writeState({ notes });

  const state = await readAfterRestart();

  expect(state?.notes === notes).toBe(true);
});

it.each([0, 1, 2])('keeps the whole previous state when a write is interrupted after %i keys', async (keyCount) => {
  await storage.writeState({ records: 'old', cursor: 1 });
  keyValueStorage.failOperation('write', keyCount);

  await expect(storage.writeState({ records: 'new', cursor: 2 })).rejects.toThrow('Storage write failed');

  expect(await readAfterRestart()).toEqual({ records: 'old', cursor: 1 });
});

it('stores the same state when a failed write is repeated', async () => {
  keyValueStorage.failOperation('write', 2);
  await expect(storage.writeState({ records: 'new', cursor: 2 })).rejects.toThrow('Storage write failed');
  keyValueStorage.clearFaults();

  await storage.writeState({ records: 'new', cursor: 2 });

  expect(await readAfterRestart()).toEqual({ records: 'new', cursor: 2 });
});

it('succeeds when only the cleanup of old chunks fails', async () => {
  await storage.writeState({ cursor: 1 });
  keyValueStorage.failOperation('write', 2);

  await storage.writeState({ cursor: 2 });

  expect(await readAfterRestart()).toEqual({ cursor: 2 });
});

it('rewrites only the changed field and removes its old chunk', async () => {
  await storage.writeState({ records: 'same', cursor: 1 });

  await storage.writeState({ records: 'same', cursor: 2 });

  expect(await keyValueStorage.getAllKeys()).toEqual([
    'state:chunk:records:1:0',
    'state:manifest',
    'state:chunk:cursor:2:0',
  ]);
});

it('collapses concurrent writes into one write of the latest state', async () => {
  await Promise.all([1, 2, 3].map((cursor) => storage.writeState({ cursor })));

  expect(keyValueStorage.getEntries()).toMatchObject({ 'state:chunk:cursor:1:0': '3' });
});

it('rejects a state with a missing chunk', async () => {
  await storage.writeState({ cursor: 1 });
  await keyValueStorage.removeItem('state:chunk:cursor:1:0');

  await expect(readAfterRestart()).rejects.toThrow('state:manifest lists a missing chunk');
});

it('removes its own keys, including orphaned chunks, and no others', async () => {
  await storage.writeState({ cursor: 1 });
  await keyValueStorage.setItem('state:chunk:cursor:9:0', '9');
  await keyValueStorage.setItem('language', 'af');

  await storage.removeState();

  expect(keyValueStorage.getEntries()).toEqual({ language: 'af' });
});

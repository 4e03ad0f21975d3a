import type { RecordChange } from '@/api/records';
import { buildFarm, buildId } from '@/test/factories';
import { splitIntoBatches } from './push-batches';

function buildChanges(changeCount: number, notes: string): RecordChange[] {
  return Array.from({ length: changeCount }, (_, index) => ({
    recordType: 'farm',
    record: buildFarm({ id: buildId(index), notes }),
  }));
}

it('puts at most 500 changes in a batch', () => {
  const batches = [...splitIntoBatches(buildChanges(1001, ''))];

  expect(batches.map((batch) => batch.length)).toEqual([500, 500, 1]);
});

it('keeps a batch of three-byte characters below 2 MB', () => {
  const changes = buildChanges(500, '€'.repeat(2000));

  const batches = [...splitIntoBatches(changes)];

  const byteCounts = batches.map((batch) => Buffer.byteLength(JSON.stringify({ changes: batch })));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  expect(batches.flat()).toEqual(changes);
});

it('makes no batch from an empty outbox', () => {
  expect([...splitIntoBatches([])]).toEqual([]);
});

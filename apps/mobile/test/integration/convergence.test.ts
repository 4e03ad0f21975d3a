import * as fc from 'fast-check';
import { selectUnsyncedCount } from '@/store/sync-selectors';
import { disposePhones } from '@/test/fakes/fake-phone';
import {
  createStepRunner,
  findVersion,
  SHARED_RECORDS,
  WORKING_CONNECTION,
  type SavedEdit,
  type Step,
} from './simulated-phone';
import { createTestAccount } from './test-account';

const PHONE_COUNT = 3;
const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const runParameters = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_SEQUENCE_COUNT ?? 10),
  // Shrinking replays hundreds of sequences, which would reach the timeout before reporting the failure.
  endOnFailure: true,
  unbiased: true,
};
jest.setTimeout(600_000 + runParameters.numRuns * 10_000);

const routeFault = fc.constantFrom(null, 'timeout', 'lostResponse');
const connection = fc.oneof(
  fc.constantFrom(WORKING_CONNECTION, { ...WORKING_CONNECTION, isOffline: true }),
  fc.record({ isOffline: fc.constant(false), pushFault: routeFault, pullFault: routeFault }),
);
const editFields = { recordIndex: fc.nat(SHARED_RECORDS.length - 1), deleted: fc.constantFrom(false, false, true) };
const interruptedEditKind = fc.constantFrom('editTwiceDuringPush', 'editAndCrashDuringPush');
const skewMs = fc.constantFrom(0, 4 * MINUTE_MS, -4 * MINUTE_MS, 6 * MINUTE_MS, YEAR_MS, -YEAR_MS);

const faultSteps: fc.WeightedArbitrary<Step>[] = [
  { weight: 8, arbitrary: fc.record({ kind: fc.constant('edit'), ...editFields }) },
  { weight: 2, arbitrary: fc.record({ kind: interruptedEditKind, ...editFields }) },
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('setConnection'), connection }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('sync', 'restart') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('crashDuringWrite'), writeCount: fc.nat(6) }) },
];
const clockSkewStep = { weight: 4, arbitrary: fc.record({ kind: fc.constant('setClockSkew'), skewMs }) };

type Sequence = { phoneIndex: number; step: Step }[];

/** Runs `sequence` on a new account, lets the phones sync, and checks that all hold the server's version of each record. */
async function runSequence(sequence: Sequence) {
  const account = await createTestAccount();
  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, account.addPhone));
  const savedEdits: SavedEdit[] = [];
  const stepRunners = phones.map((phone) => createStepRunner(phone, savedEdits));
  const runOnAllPhones = (step: Step) => Promise.all(stepRunners.map((runStep) => runStep(step)));

  for (const { phoneIndex, step } of sequence) await stepRunners[phoneIndex]?.(step);
  await runOnAllPhones({ kind: 'setConnection', connection: WORKING_CONNECTION });
  // The first sync delivers every outbox, and the second fetches what the other phones delivered.
  await runOnAllPhones({ kind: 'sync' });
  await runOnAllPhones({ kind: 'sync' });
  const newPhone = await account.addPhone();

  expect(phones.map((phone) => selectUnsyncedCount(phone.getState()))).toEqual([0, 0, 0]);
  return SHARED_RECORDS.map((sharedRecord) => {
    const finalVersion = findVersion(newPhone, sharedRecord);
    for (const phone of phones) expect(findVersion(phone, sharedRecord)).toEqual(finalVersion);
    return { finalVersion, edits: savedEdits.filter((edit) => edit.sharedRecord === sharedRecord) };
  }).filter(({ edits }) => edits.length > 0);
}

type RecordHistory = Awaited<ReturnType<typeof runSequence>>[number];

function assertForAllSequences(steps: fc.WeightedArbitrary<Step>[], checkHistory: (history: RecordHistory) => void) {
  const phoneStep = fc.record({ phoneIndex: fc.nat(PHONE_COUNT - 1), step: fc.oneof(...steps) });
  const property = fc.asyncProperty(fc.array(phoneStep, { maxLength: 60, size: 'max' }), async (sequence) => {
    (await runSequence(sequence)).forEach(checkHistory);
  });
  return fc.assert(property.afterEach(disposePhones), runParameters);
}

it('converges on the last edit of each record when the clocks are correct', () =>
  assertForAllSequences(faultSteps, ({ finalVersion, edits }) => {
    expect(finalVersion).toMatchObject({ editNumber: edits.at(-1)?.editNumber, deleted: edits.at(-1)?.deleted });
  }));

it('converges on the edit with the latest timestamp, and never on an overwritten one, when the clocks jump', () =>
  assertForAllSequences([...faultSteps, clockSkewStep], ({ finalVersion, edits }) => {
    const overwrittenNumbers = edits.map(({ parentEditNumber }) => parentEditNumber);
    const candidates = edits
      .filter(({ editNumber }) => !overwrittenNumbers.includes(editNumber))
      .map(({ editNumber, deleted, updatedAt }) => ({ editNumber, deleted, updatedAt }));
    const latestCandidates = candidates.filter(({ updatedAt }) =>
      candidates.every((other) => other.updatedAt <= updatedAt),
    );

    expect(latestCandidates).toContainEqual(finalVersion);
  }));

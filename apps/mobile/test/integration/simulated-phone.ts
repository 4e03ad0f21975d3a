import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { RecordChange, RecordEdit } from '@/api/records';
import { buildBudget, buildContract, buildCropPlan, buildRainfall } from '@/test/factories';
import type { FakePhone } from '@/test/fakes/fake-phone';

/** A record that the phones compete for. Each edit writes its own number into `editNumberField`. */
export type SharedRecord = RecordChange & { editNumberField: string };

// The plan and the budget share an id.
export const SHARED_RECORDS: SharedRecord[] = [
  { recordType: 'cropPlan', record: buildCropPlan(), editNumberField: 'hectares' },
  { recordType: 'budget', record: buildBudget(), editNumberField: 'combinedPerHa' },
  { recordType: 'contract', record: buildContract(), editNumberField: 'lockedPrice' },
  { recordType: 'rainfall', record: buildRainfall(), editNumberField: 'mm' },
];

export interface Version {
  editNumber: number;
  deleted: boolean;
  updatedAt: string;
}

/** An edit that the app reported as saved. `updatedAt` is the last timestamp that its own phone gave it. */
export interface SavedEdit extends Version {
  sharedRecord: SharedRecord;
  /** The edit that the phone showed when this one was made. */
  parentEditNumber: number | undefined;
}

type RouteFault = 'timeout' | 'lostResponse' | null;

export interface Connection {
  isOffline: boolean;
  pushFault: RouteFault;
  pullFault: RouteFault;
}

export const WORKING_CONNECTION: Connection = { isOffline: false, pushFault: null, pullFault: null };

export type Step =
  | { kind: 'edit' | 'editTwiceDuringPush' | 'editAndCrashDuringPush'; recordIndex: number; deleted: boolean }
  | { kind: 'sync' | 'restart' }
  | { kind: 'crashDuringWrite'; writeCount: number }
  | { kind: 'setConnection'; connection: Connection }
  | { kind: 'setClockSkew'; skewMs: number };

export function findVersion(phone: FakePhone, { recordType, editNumberField }: SharedRecord): Version | undefined {
  const [record] = phone.getRecords(recordType);
  return (
    record && { editNumber: Reflect.get(record, editNumberField), deleted: record.deleted, updatedAt: record.updatedAt }
  );
}

/** Returns the function that runs one step on `phone`. Each saved edit is appended to `savedEdits`. */
export function createStepRunner(phone: FakePhone, savedEdits: SavedEdit[]) {
  const { network, keyValueStorage } = phone;
  const ownEdits: SavedEdit[] = [];
  let connection = WORKING_CONNECTION;
  let stopTracking = trackTimestamps();

  // A failed write stands for the moment of a crash, after which the process sends nothing.
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    setItem(key, value).catch((error: unknown) => {
      network.setOffline(true);
      throw error;
    });

  function trackTimestamps(): () => void {
    return phone.getSession().store.subscribe(() => {
      for (const edit of ownEdits) {
        const version = findVersion(phone, edit.sharedRecord);
        if (version?.editNumber === edit.editNumber) edit.updatedAt = version.updatedAt;
      }
    });
  }

  function setConnection(nextConnection: Connection): void {
    connection = nextConnection;
    network.setOffline(connection.isOffline);
    network.setFault('POST /sync/push', connection.pushFault);
    network.setFault('GET /sync/pull', connection.pullFault);
  }

  async function saveEdit(recordIndex: number, deleted: boolean): Promise<void> {
    const sharedRecord = SHARED_RECORDS[recordIndex];
    if (!sharedRecord) throw new RangeError(`No shared record has index ${recordIndex}`);
    // Gives each edit a millisecond of its own, so that "later" is defined.
    await waitForTimeout(2);

    const editNumber = savedEdits.length + 1;
    const parentEditNumber = findVersion(phone, sharedRecord)?.editNumber;
    const record = { ...sharedRecord.record, [sharedRecord.editNumberField]: editNumber, deleted };
    const edit = { sharedRecord, editNumber, parentEditNumber, deleted, updatedAt: '' };
    ownEdits.push(edit);
    await phone.getSession().saveRecords([{ recordType: sharedRecord.recordType, record } as RecordEdit]);
    savedEdits.push(edit);
  }

  /** Saves an edit, and runs `interruptPush` after the server has handled its push but before the response arrives. */
  async function saveEditWithStalledPush(recordIndex: number, deleted: boolean, interruptPush: () => Promise<void>) {
    setConnection({ ...connection, isOffline: false, pushFault: connection.pushFault && 'lostResponse' });
    const stall = network.stallResponse('POST /sync/push');
    await saveEdit(recordIndex, deleted);
    await stall.requestHandled;
    await interruptPush();
    stall.releaseResponse();
  }

  async function crashAndRestart(): Promise<void> {
    stopTracking();
    keyValueStorage.failOperation('write');
    await phone.getManager().dispose();
    keyValueStorage.clearFaults();
    setConnection(connection);
    await phone.restartApp();
    stopTracking = trackTimestamps();
  }

  async function startStep(step: Step): Promise<void> {
    switch (step.kind) {
      case 'edit':
        return saveEdit(step.recordIndex, step.deleted);
      case 'editTwiceDuringPush':
        return saveEditWithStalledPush(step.recordIndex, false, () => saveEdit(step.recordIndex, step.deleted));
      case 'editAndCrashDuringPush':
        return saveEditWithStalledPush(step.recordIndex, step.deleted, crashAndRestart);
      case 'crashDuringWrite':
        keyValueStorage.failOperation('write', step.writeCount);
        network.setOffline(false);
        await phone.syncNow();
        return crashAndRestart();
      case 'restart':
        return crashAndRestart();
    }
  }

  return async function runStep(step: Step): Promise<void> {
    if (step.kind === 'setConnection') return setConnection(step.connection);
    if (step.kind === 'setClockSkew') return phone.setClockSkew(step.skewMs);
    await startStep(step);
    await phone.syncNow();
  };
}

import type { Action } from '@reduxjs/toolkit';
import type { Farm, RecordChange } from '@/api/records';
import type { PushResult } from '@/api/types';
import { buildBudget, buildCropPlan, buildFarm, FARM_ID } from '@/test/factories';
import { changesPulled, epochReceived, pushResultsReceived, recordsSaved } from './data-actions';
import { dataReducer } from './data-reducer';
import { initialDataState } from './data-state';

const FARM_KEY = `farm:${FARM_ID}`;
const earlierFarm = buildFarm({ name: 'Earlier', updatedAt: '2027-01-09T08:00:00.000Z' });
const laterFarm = buildFarm({ name: 'Later', updatedAt: '2027-01-09T09:00:00.000Z' });

const buildChanges = (record: Farm): RecordChange[] => [{ recordType: 'farm', record }];
const saveFarm = (farm: Farm) => recordsSaved({ changes: buildChanges(farm), deviceTimeMs: 0 });
const pullChanges = (changes: RecordChange[]) =>
  changesPulled({ changes, since: null, nextCursor: '7', hasMore: false });
const pullFarm = (farm: Farm) => pullChanges(buildChanges(farm));
const reduceActions = (...actions: Action[]) => actions.reduce(dataReducer, initialDataState);

function receiveResult(sentFarm: Farm, result: Pick<PushResult, 'status' | 'record' | 'errors'>) {
  return pushResultsReceived({
    sentChanges: buildChanges(sentFarm),
    results: [{ recordType: 'farm', id: FARM_ID, ...result }],
    serverTime: '2027-01-09T10:00:00.000Z',
  });
}

describe('a local edit', () => {
  it('has one outbox entry however often it is repeated', () => {
    const { outbox } = reduceActions(saveFarm(earlierFarm), saveFarm(laterFarm));

    expect(Object.keys(outbox)).toEqual([FARM_KEY]);
  });

  it('is queued separately for a plan and a budget that share an id', () => {
    const changes: RecordChange[] = [
      { recordType: 'cropPlan', record: buildCropPlan() },
      { recordType: 'budget', record: buildBudget() },
    ];

    const { outbox } = reduceActions(recordsSaved({ changes, deviceTimeMs: 0 }));

    expect(Object.keys(outbox)).toHaveLength(2);
  });

  it('leaves the previous state unchanged and shares the other tables with it', () => {
    const previousState = reduceActions(pullFarm(earlierFarm));

    const state = dataReducer(previousState, saveFarm(laterFarm));

    expect(previousState.records.farm[FARM_ID]?.name).toBe('Earlier');
    expect(previousState.outbox).toEqual({});
    expect(state.records.rainfall).toBe(previousState.records.rainfall);
  });
});

describe('a push result', () => {
  it('clears the outbox entry and leaves the cursor', () => {
    const state = reduceActions(saveFarm(earlierFarm), receiveResult(earlierFarm, { status: 'applied' }));

    expect(state.outbox).toEqual({});
    expect(state.cursor).toBeNull();
  });

  it.each(['applied', 'stale', 'rejected'] as const)('of %s is ignored after a newer edit', (status) => {
    const previousState = reduceActions(saveFarm(earlierFarm), saveFarm(laterFarm));

    const state = dataReducer(previousState, receiveResult(earlierFarm, { status, record: earlierFarm, errors: [] }));

    expect(state).toBe(previousState);
  });

  it('of stale is no conflict for a retry, whose absent fields return as null', () => {
    const record = { ...earlierFarm, province: null, notes: null };

    const state = reduceActions(saveFarm(earlierFarm), receiveResult(earlierFarm, { status: 'stale', record }));

    expect(state.outbox).toEqual({});
    expect(state.replacedEdits).toEqual({});
  });

  it('of stale adopts the stored record on a tie and keeps the losing version', () => {
    const record = { ...earlierFarm, name: 'Stored' };

    const state = reduceActions(saveFarm(earlierFarm), receiveResult(earlierFarm, { status: 'stale', record }));

    expect(state.records.farm[FARM_ID]?.name).toBe('Stored');
    expect(state.replacedEdits[FARM_KEY]?.record).toBe(earlierFarm);
  });
});

describe('a pulled record', () => {
  it('never replaces a later pending edit', () => {
    const state = reduceActions(saveFarm(laterFarm), pullFarm(earlierFarm));

    expect(state.records.farm[FARM_ID]?.name).toBe('Later');
    expect(Object.keys(state.outbox)).toEqual([FARM_KEY]);
  });

  it('replaces an earlier pending edit, which is kept for restoring', () => {
    const state = reduceActions(saveFarm(earlierFarm), pullFarm(laterFarm));

    expect(state.records.farm[FARM_ID]?.name).toBe('Later');
    expect(state.outbox).toEqual({});
    expect(state.replacedEdits[FARM_KEY]?.record).toBe(earlierFarm);
  });

  it('is no conflict when both phones deleted it', () => {
    const state = reduceActions(saveFarm({ ...earlierFarm, deleted: true }), pullFarm({ ...laterFarm, deleted: true }));

    expect(state.replacedEdits).toEqual({});
  });

  it('replaces a tombstone with the same updatedAt, so that an undo restores the same fields on every phone', () => {
    const tombstone = { ...earlierFarm, deleted: true };

    const state = reduceActions(saveFarm(tombstone), pullFarm({ ...tombstone, name: 'Stored' }));

    expect(state.records.farm[FARM_ID]?.name).toBe('Stored');
  });

  it('of an unknown type is skipped', () => {
    const unknownChange = { recordType: 'livestock' as string, record: earlierFarm } as RecordChange;

    const state = reduceActions(pullChanges([unknownChange]));

    expect(state.records).toBe(initialDataState.records);
    expect(state.cursor).toBe('7');
  });
});

describe('an epoch', () => {
  const syncedState = reduceActions(epochReceived('first'), pullFarm(earlierFarm));

  it('changes nothing when it is the known one', () => {
    expect(dataReducer(syncedState, epochReceived('first'))).toBe(syncedState);
  });

  it('clears the cursor and queues every record unchanged when it is new', () => {
    const state = dataReducer(syncedState, epochReceived('second'));

    expect(state.cursor).toBeNull();
    expect(Object.keys(state.outbox)).toEqual([FARM_KEY]);
    expect(state.records).toBe(syncedState.records);
  });

  it('causes no conflict when a queued record is merely out of date', () => {
    const state = dataReducer(dataReducer(syncedState, epochReceived('second')), pullFarm(laterFarm));

    expect(state.replacedEdits).toEqual({});
  });
});

import { createDeferred } from '@/test/fakes/deferred';
import { createSyncScheduler } from './sync-scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

function createFailingScheduler(randomValue: number) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const attemptSeconds: number[] = [];
  const outcome = { shouldRetry: true };
  const scheduler = createSyncScheduler(async () => {
    attemptSeconds.push(Date.now() / 1000);
    return outcome;
  });
  return { ...scheduler, attemptSeconds, outcome };
}

it('runs one more attempt, afterwards, for all requests made during an attempt', async () => {
  const attemptFinished = createDeferred();
  const attemptSync = jest.fn(() => attemptFinished.promise.then(() => ({ shouldRetry: false })));
  const { requestSync } = createSyncScheduler(attemptSync);
  void requestSync();
  await jest.advanceTimersByTimeAsync(1);

  const laterRequests = [requestSync(), requestSync(), requestSync()];
  await jest.advanceTimersByTimeAsync(1);
  expect(attemptSync).toHaveBeenCalledTimes(1);

  attemptFinished.resolve();
  await Promise.all(laterRequests);
  expect(attemptSync).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to five minutes', async () => {
  const { requestSync, attemptSeconds } = createFailingScheduler(1);

  await requestSync();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(attemptSeconds).toEqual([0, 4, 12, 28, 60, 124, 252, 508, 808, 1108]);
});

it('shortens a retry delay by up to half at random', async () => {
  const { requestSync, attemptSeconds } = createFailingScheduler(0);

  await requestSync();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptSeconds).toEqual([0, 2, 6]);
});

it('resets the delay after a success', async () => {
  const { requestSync, attemptSeconds, outcome } = createFailingScheduler(1);
  await requestSync();
  outcome.shouldRetry = false;
  await jest.advanceTimersByTimeAsync(100_000);
  outcome.shouldRetry = true;

  await requestSync();
  await jest.advanceTimersByTimeAsync(5000);

  expect(attemptSeconds).toEqual([0, 4, 100, 104]);
});

it('makes no attempt after it is stopped', async () => {
  const { requestSync, stopScheduling, attemptSeconds } = createFailingScheduler(1);
  await requestSync();

  stopScheduling();
  await jest.advanceTimersByTimeAsync(100_000);
  await requestSync();

  expect(attemptSeconds).toEqual([0]);
});

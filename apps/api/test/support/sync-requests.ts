import type { Change, PullResponse, PushResult } from '../../src/sync/sync.schemas.js';
import type { TestUser } from './test-api.js';

type Caller = Pick<TestUser, 'http'>;

export async function pushChanges({ http }: Caller, changes: unknown[]): Promise<PushResult[]> {
  const { body } = await http.post('/sync/push').send({ changes }).expect(200);
  return body.results;
}

export async function pullPage({ http }: Caller, since?: string): Promise<PullResponse> {
  const { body } = await http.get('/sync/pull').query({ since }).expect(200);
  return body;
}

/** Follows `nextCursor` to the last page. */
export async function pullChanges(caller: Caller, since?: string): Promise<Change[]> {
  const { changes, hasMore, nextCursor } = await pullPage(caller, since);
  return hasMore ? [...changes, ...(await pullChanges(caller, nextCursor))] : changes;
}

export function getSortedIds(changes: Change[]): string[] {
  return changes.map(({ record }) => record.id).sort();
}

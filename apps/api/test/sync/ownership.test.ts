import { describe, expect } from 'vitest';
import { recordTypes } from '../../src/sync/record.schemas.js';
import { getError, it } from '../support/fixtures.js';
import { buildChange, EARLIER, editChange, LATER } from '../support/record-factory.js';
import { pullChanges, pushChanges } from '../support/sync-requests.js';

describe.for(recordTypes)('ownership of a %s record', (recordType) => {
  it("stores nothing from a push that names another account's ownerId", async ({ api, user }) => {
    const otherUser = await api.signUp();
    const changes = [buildChange(user, recordType), buildChange(otherUser, recordType)];

    expect(await getError(user.http.post('/sync/push').send({ changes }))).toBe('403 owner_mismatch');
    expect([...(await pullChanges(user)), ...(await pullChanges(otherUser))]).toEqual([]);
  });

  it("neither reveals nor replaces another account's record with the same id", async ({ api, user }) => {
    const otherUser = await api.signUp();
    const otherChange = buildChange(otherUser, recordType);
    await pushChanges(otherUser, [otherChange]);
    const earlierChange = editChange(otherChange, { ownerId: user.userId, updatedAt: EARLIER });
    const laterChange = editChange(earlierChange, { deleted: true, updatedAt: LATER });

    const results = await pushChanges(user, [earlierChange, laterChange]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
    expect(await pullChanges(user)).toEqual([laterChange]);
    expect(await pullChanges(otherUser)).toEqual([otherChange]);
  });
});

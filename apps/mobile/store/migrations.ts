import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';

export const DATA_VERSION = 1;

/**
 * Keyed by the version that each migration produces. A migration returns new objects and never mutates its input.
 * One that adds a record type adds its empty table and sets `cursor` to null, since earlier versions skipped that type.
 */
export const dataMigrations: MigrationManifest = {};

export async function migrateDataState(state: PersistedState): Promise<PersistedState> {
  if (state && state._persist.version > DATA_VERSION) {
    throw new Error(`Stored state has version ${state._persist.version}; expected at most ${DATA_VERSION}`);
  }
  return createMigrate(dataMigrations)(state, DATA_VERSION);
}

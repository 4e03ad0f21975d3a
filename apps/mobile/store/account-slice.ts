import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@/api/types';
import { syncSucceeded } from './sync-status-slice';

export interface AccountState {
  /** Holds only the email typed at sign-in until GET /account has answered once. */
  profile: Partial<Account>;
  lastSyncedAt: string | null;
}

const initialState: AccountState = { profile: {}, lastSyncedAt: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountUpdated(state, { payload }: PayloadAction<Partial<Account>>) {
      Object.assign(state.profile, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncSucceeded, (state, { payload }) => {
      state.lastSyncedAt = payload.syncedAt;
    }),
  selectors: {
    selectAccount: (state) => state.profile,
    selectAccountEmail: (state) => state.profile.email ?? null,
  },
});

export const { accountUpdated } = accountSlice.actions;
export const { selectAccount, selectAccountEmail } = accountSlice.selectors;

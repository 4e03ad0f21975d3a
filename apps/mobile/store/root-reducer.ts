import { combineReducers, type Store } from '@reduxjs/toolkit';
import { accountSlice } from './account-slice';
import { dataReducer } from './data-reducer';
import { marketSlice } from './market-slice';
import { syncStatusSlice } from './sync-status-slice';

export const sliceReducers = {
  data: dataReducer,
  market: marketSlice.reducer,
  account: accountSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
};

/** The reducer without persistence. `openPersistedStore` builds the persisted one from the same slices. */
export const rootReducer = combineReducers(sliceReducers);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;
export type AppDispatch = AppStore['dispatch'];

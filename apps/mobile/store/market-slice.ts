import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '@/api/api-error';
import type { MarketItemByResource, MarketResource, MarketResponse } from '@/api/types';

export interface MarketCache<Item> {
  items: Item[];
  etag: string | null;
  /** When the server last confirmed `items`; null before the first successful request. */
  fetchedAt: string | null;
}

export type MarketRequest =
  { status: 'idle' | 'loading' | 'succeeded' } | { status: 'failed'; errorCode: ApiErrorCode };

export type MarketState = { [Resource in MarketResource]: MarketCache<MarketItemByResource[Resource]> } & {
  /** Not persisted. */
  requests: Record<MarketResource, MarketRequest>;
};

const emptyCache = { items: [], etag: null, fetchedAt: null };

const initialState: MarketState = {
  quotes: emptyCache,
  silos: emptyCache,
  basis: emptyCache,
  requests: { quotes: { status: 'idle' }, silos: { status: 'idle' }, basis: { status: 'idle' } },
};

interface MarketSuccess {
  resource: MarketResource;
  /** Null when the server answered 304. */
  response: MarketResponse<MarketResource> | null;
  fetchedAt: string;
}

export const marketSlice = createSlice({
  name: 'market',
  initialState,
  reducers: {
    marketRequestStarted(state, { payload: resource }: PayloadAction<MarketResource>) {
      state.requests[resource] = { status: 'loading' };
    },
    marketRequestSucceeded(state, { payload }: PayloadAction<MarketSuccess>) {
      Object.assign(state[payload.resource], payload.response, { fetchedAt: payload.fetchedAt });
      state.requests[payload.resource] = { status: 'succeeded' };
    },
    marketRequestFailed(state, { payload }: PayloadAction<{ resource: MarketResource; errorCode: ApiErrorCode }>) {
      state.requests[payload.resource] = { status: 'failed', errorCode: payload.errorCode };
    },
  },
});

export const { marketRequestStarted, marketRequestSucceeded, marketRequestFailed } = marketSlice.actions;

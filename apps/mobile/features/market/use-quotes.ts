import { useEffect, useState } from 'react';
import type { Quote } from '@/api/records';
import { useSession } from '@/features/session/session-context';
import { useAppSelector } from '@/store/hooks';
import { selectLastSyncedAt } from '@/store/sync-selectors';

/** `loading` means that nothing is cached yet; `unpublished`, that the server answered with no quotes. */
type QuoteStatus = 'loading' | 'available' | 'unpublished' | 'offline' | 'offlineEmpty';

export interface QuoteFeed {
  quotes: Quote[];
  hasSamples: boolean;
  status: QuoteStatus;
  fetchedAt: string | null;
  isRefreshing: boolean;
  refreshQuotes: () => Promise<void>;
}

function getQuoteStatus(hasQuotes: boolean, hasFetched: boolean, hasFailed: boolean): QuoteStatus {
  if (hasQuotes) return hasFailed ? 'offline' : 'available';
  if (hasFailed) return 'offlineEmpty';
  return hasFetched ? 'unpublished' : 'loading';
}

/** The cached quotes. While `isVisible` they refresh at once and after each sync, which covers a reconnect. */
export function useQuotes(isVisible: boolean): QuoteFeed {
  const { refreshMarket } = useSession();
  const { items: quotes, fetchedAt } = useAppSelector((state) => state.market.quotes);
  const requestStatus = useAppSelector((state) => state.market.requests.quotes.status);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);

  // A retry can take as long as the request timeout, and the offline message stays until it succeeds.
  const isRefreshing = requestStatus === 'loading';
  const [settledStatus, setSettledStatus] = useState(requestStatus);
  if (!isRefreshing && requestStatus !== settledStatus) setSettledStatus(requestStatus);

  useEffect(() => {
    if (isVisible) void refreshMarket();
  }, [isVisible, lastSyncedAt, refreshMarket]);

  const status = getQuoteStatus(quotes.length > 0, fetchedAt !== null, settledStatus === 'failed');
  const hasSamples = quotes.some(({ isSample }) => isSample);
  return { quotes, hasSamples, status, fetchedAt, isRefreshing, refreshQuotes: refreshMarket };
}

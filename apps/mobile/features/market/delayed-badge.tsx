import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/api/records';
import { Badge } from '@/components/badge';
import { isQuoteDelayed } from '@/domain/quote';

const CLOCK_INTERVAL_MS = 10_000;

/** An interval, because a single timeout fires late after the phone has been suspended. */
function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Renders nothing until `quote` passes the delay threshold. */
export function DelayedBadge({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const isDelayed = useSyncExternalStore(subscribeToClock, () => isQuoteDelayed(quote, Date.now()));
  return isDelayed ? <Badge tone="warning" label={t('market.quotes.delayed')} /> : null;
}

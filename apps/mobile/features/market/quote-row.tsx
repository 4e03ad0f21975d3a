import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Quote } from '@/api/records';
import { Badge } from '@/components/badge';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { isQuoteDelayed } from '@/domain/quote';
import { useFormatter } from '@/i18n/use-formatter';

const CLOCK_INTERVAL_MS = 10_000;
/** At a font scale of 1. In a narrower window, a badge would push the price to a second line. */
const MIN_BADGE_WINDOW_WIDTH = 384;

/** An interval, because a single timeout fires late after the phone has been suspended. */
function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** A row with the source timestamp of `quote`, labelled as delayed once that passes the threshold. */
export function QuoteRow({ quote, ...props }: { quote: Quote } & ListRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const timestamp = useFormatter().formatDateTime(quote.sourceTimestamp);
  const isDelayed = useSyncExternalStore(subscribeToClock, () => isQuoteDelayed(quote, Date.now()));
  const label = t('market.quotes.delayed');

  if (isDelayed && width < MIN_BADGE_WINDOW_WIDTH * fontScale) {
    return <ListRow {...props} subtitle={`${timestamp}\n${label}`} subtitleColor="onWarningContainer" />;
  }
  return <ListRow {...props} subtitle={timestamp} badge={isDelayed && <Badge tone="warning" label={label} />} />;
}

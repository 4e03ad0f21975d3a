import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useFormatter } from '@/i18n/use-formatter';
import type { QuoteFeed } from './use-quotes';

/** Says why quotes are missing or may be out of date. */
export function QuoteStatusNotice({ feed: { status, fetchedAt } }: { feed: QuoteFeed }) {
  const { t } = useTranslation();
  const time = useFormatter().formatDateTime(fetchedAt);
  switch (status) {
    case 'available':
      return null;
    case 'loading':
      return <Notice tone="neutral" icon={RefreshCw} message={t('market.quotes.loading')} />;
    case 'unpublished':
      return <Notice tone="info" message={t('market.quotes.unpublished')} />;
    case 'offline':
      return <Notice tone="warning" icon={WifiOff} message={t('market.quotes.offline', { time })} />;
    case 'offlineEmpty':
      return <Notice tone="warning" icon={WifiOff} message={t('market.quotes.offlineEmpty')} />;
  }
}

export function SampleNotice() {
  const { t } = useTranslation();
  return <Notice tone="info" icon={FlaskConical} message={t('market.quotes.sampleNotice')} />;
}

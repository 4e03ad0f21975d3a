import { useTranslation } from 'react-i18next';
import type { RecordDraft } from '@/api/records';
import { Notice } from '@/components/notice';
import { findHarvestQuote, getHarvestMonth } from '@/domain/quote';
import { useFormatter } from '@/i18n/use-formatter';
import type { PocketPriceCalculation } from './use-pocket-price';

interface HarvestMonthNoticeProps {
  calculation: PocketPriceCalculation;
  season: RecordDraft<'season'> | undefined;
}

/** Warns when the selected quote, or every quote, is for a month before the season's harvest. */
export function HarvestMonthNotice({ calculation, season }: HarvestMonthNoticeProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { quote, quotes, delivery } = calculation;
  const candidates = quote ? [quote] : quotes;
  if (!season || candidates.length === 0 || findHarvestQuote(candidates, delivery.crop, season)) return null;

  const harvestMonth = formatMonth(getHarvestMonth(delivery.crop, season));
  const message = quote
    ? t('market.plan.beforeHarvest', { month: formatMonth(quote.contractMonth), harvestMonth })
    : t('market.plan.noHarvestQuote', { harvestMonth });
  return <Notice tone="info" message={message} />;
}

import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { getProfitColor } from '@/components/profit-color';
import { NO_VALUE } from '@/domain/formatter';
import { calculateBreakEvenMargin } from '@/domain/marketing';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { QuoteRow } from './quote-row';
import type { PocketPriceCalculation } from './use-pocket-price';

interface PocketPriceBreakdownProps {
  calculation: PocketPriceCalculation;
  breakEvenPrice?: Big | null;
}

/** The SAFEX price, each deduction on its own line, and the result. */
export function PocketPriceBreakdown({ calculation, breakEvenPrice }: PocketPriceBreakdownProps) {
  const { t } = useTranslation();
  const { formatRand, formatRandPerTonne, formatDate } = useFormatter();
  const { quote, safexPrice, pocketPrice } = calculation;
  const { basis, handling, transport, isCustomBasis, publishedBasis } = calculation.deductions;
  const margin = pocketPrice && breakEvenPrice ? calculateBreakEvenMargin(pocketPrice, breakEvenPrice) : pocketPrice;

  const formatDeduction = (amount: number) => `${amount < 0 ? '+' : ''}${formatRand(-amount)}`;

  function describePublishedBasis(): string | null {
    if (!publishedBasis) return null;
    return isCustomBasis
      ? t('market.pocket.publishedBasis', { price: formatRand(publishedBasis.basis) })
      : t('market.pocket.basisFrom', { date: formatDate(publishedBasis.effectiveDate) });
  }

  return (
    <RowCard>
      {quote ? (
        <QuoteRow
          quote={quote}
          title={quote.isSample ? t('market.pocket.samplePrice') : t('market.pocket.safexPrice')}
          value={formatRand(safexPrice)}
        />
      ) : (
        <ListRow title={t('market.pocket.safexPrice')} value={formatRand(safexPrice)} />
      )}
      <ListRow
        testID="basis-row"
        title={isCustomBasis ? t('market.pocket.ownBasis') : t('market.pocket.basis')}
        subtitle={joinDetails(basis !== null && basis < 0 && t('market.pocket.premium'), describePublishedBasis())}
        value={basis === null ? NO_VALUE : formatDeduction(basis)}
      />
      {handling !== null && (
        <ListRow testID="handling-row" title={t('market.pocket.ownHandling')} value={formatDeduction(handling)} />
      )}
      {transport !== null && (
        <ListRow testID="transport-row" title={t('market.pocket.ownTransport')} value={formatDeduction(transport)} />
      )}
      <ListRow
        testID="pocket-price-row"
        title={t('market.pocket.title')}
        subtitle={breakEvenPrice && t('market.pocket.breakEven', { price: formatRandPerTonne(breakEvenPrice) })}
        value={formatRandPerTonne(pocketPrice)}
        valueVariant={pocketPrice ? 'titleLarge' : undefined}
        valueColor={pocketPrice ? getProfitColor(margin, 'primary') : 'onSurface'}
      />
    </RowCard>
  );
}

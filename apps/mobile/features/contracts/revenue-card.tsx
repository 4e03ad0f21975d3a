import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { splitRevenue } from '@/domain/marketing';
import type { Projection } from '@/domain/projection';
import { useFormatter } from '@/i18n/use-formatter';

/** A plan's revenue as contracted tonnes at the locked price plus unsold tonnes at the plan price. */
export function RevenueCard({ projection }: { projection: Projection }) {
  const { t } = useTranslation();
  const { formatRand, formatTonnes, formatRandPerTonne } = useFormatter();
  const { averageLockedPrice, pricePerTonne, unsoldTonnes } = projection;
  const { deliveredTonnes, unsoldRevenue } = splitRevenue(projection);

  const describeSale = (tonnes: Big, price: Big) => `${formatTonnes(tonnes)} × ${formatRandPerTonne(price)}`;

  return (
    <RowCard testID="revenue-card">
      {averageLockedPrice && (
        <ListRow
          title={t('contracts.plan.contracted')}
          subtitle={describeSale(deliveredTonnes, averageLockedPrice)}
          value={formatRand(projection.contractedRevenue)}
        />
      )}
      {unsoldTonnes.gt(0) && (
        <ListRow
          title={t('contracts.plan.unsold')}
          subtitle={
            pricePerTonne
              ? describeSale(unsoldTonnes, pricePerTonne)
              : t('scenarios.unpricedTonnes', { tonnes: formatTonnes(unsoldTonnes) })
          }
          subtitleColor={pricePerTonne ? undefined : 'onWarningContainer'}
          value={formatRand(unsoldRevenue)}
        />
      )}
      <ListRow
        title={t('terms.figures.revenue')}
        value={formatRand(projection.revenue)}
        valueVariant="title"
        valueColor="primary"
      />
    </RowCard>
  );
}

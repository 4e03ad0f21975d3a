import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';
import { MarketedBar } from '@/components/marketed-bar';
import { Notice } from '@/components/notice';
import type { CropPosition } from '@/domain/crop-position';
import { calculatePercent } from '@/domain/decimal';
import type { PlanSummary } from '@/domain/plan-summary';
import { useFormatter } from '@/i18n/use-formatter';

/** How much of a harvest is sold: that of a crop, or of one plan. */
export type Position = Pick<
  CropPosition,
  | 'productionTonnes'
  | 'marketedTonnes'
  | 'percentMarketed'
  | 'averageLockedPrice'
  | 'shortfallTonnes'
  | 'isOverMarketed'
  | 'pessimisticTonnes'
  | 'pessimisticUnsoldTonnes'
  | 'pessimisticShortfallTonnes'
>;

export function getPlanPosition({ projection, pessimistic }: PlanSummary): Position {
  return {
    ...projection,
    pessimisticTonnes: pessimistic.productionTonnes,
    pessimisticUnsoldTonnes: pessimistic.unsoldTonnes,
    pessimisticShortfallTonnes: pessimistic.shortfallTonnes,
  };
}

export function getMarkerPercent({ pessimisticTonnes, productionTonnes }: Position): number | undefined {
  return calculatePercent(pessimisticTonnes, productionTonnes)?.toNumber();
}

/** The marketed share of the expected harvest, with a marker at the pessimistic harvest. */
export function PositionBar({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  return (
    <MarketedBar
      label={t('contracts.position.barLabel', {
        marketed: formatTonnes(position.marketedTonnes),
        expected: formatTonnes(position.productionTonnes),
        pessimistic: formatTonnes(position.pessimisticTonnes),
      })}
      percent={position.isOverMarketed ? 100 : (position.percentMarketed?.toNumber() ?? 0)}
      markerPercent={getMarkerPercent(position)}
      color={position.isOverMarketed ? 'error' : 'primary'}
    />
  );
}

export function PercentMarketedBadge({ position }: { position: Position }) {
  const { formatPercent } = useFormatter();
  const tone = position.marketedTonnes.gt(0) ? 'primary' : 'neutral';
  return <Badge label={formatPercent(position.percentMarketed)} tone={position.isOverMarketed ? 'error' : tone} />;
}

export function OverMarketedNotice({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  if (!position.isOverMarketed) return null;
  return (
    <Notice
      tone="error"
      title={t('terms.figures.overMarketed')}
      message={t('contracts.position.overMarketed', { tonnes: formatTonnes(position.shortfallTonnes) })}
    />
  );
}

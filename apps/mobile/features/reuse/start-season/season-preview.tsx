import { useTranslation } from 'react-i18next';
import { buildProfitRow } from '@/components/comparison-table';
import { Notice } from '@/components/notice';
import { sortByKey } from '@/domain/collections';
import { getCropSortKey } from '@/domain/crop';
import { calculatePlanTotals } from '@/domain/plan-totals';
import type { Portfolio } from '@/domain/portfolio';
import { getBudgetSource } from '@/domain/season-copy';
import { getCropName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { PortfolioComparison } from '../portfolio-comparison';
import type { PlanSelection } from './plan-selection';

interface SeasonPreviewProps {
  selection: PlanSelection;
  /** The source season. */
  current: Portfolio;
  preview: Portfolio;
  /** Whether the target season already has input prices or overheads. */
  hasExistingCosts: boolean;
}

function calculateCropProfit({ cropPositions }: Portfolio, cropKey: string) {
  return calculatePlanTotals(cropPositions.find((position) => position.cropKey === cropKey)?.summaries ?? []).profit;
}

export function SeasonPreview({ selection, current, preview, hasExistingCosts }: SeasonPreviewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unbudgetedNames = selection.planCopies
    .filter((copy) => !getBudgetSource(copy))
    .map(({ plan }) => plan.fieldName);

  const hectaresRow = {
    label: t('terms.figures.hectares'),
    currentValue: formatter.formatHectares(current.hectares),
    newValue: formatter.formatHectares(preview.hectares),
  };
  const positions = sortByKey([...current.cropPositions, ...preview.cropPositions], getCropSortKey);
  const cropNamesByKey = new Map(positions.map((position) => [position.cropKey, getCropName(position, t)]));
  const cropRows = [...cropNamesByKey].map(([cropKey, crop]) =>
    buildProfitRow(
      t('reuse.comparison.cropProfit', { crop }),
      calculateCropProfit(current, cropKey),
      calculateCropProfit(preview, cropKey),
      formatter,
    ),
  );

  return (
    <>
      {unbudgetedNames.length > 0 && (
        <Notice
          tone="warning"
          testID="plans-without-budget"
          title={t('reuse.startSeason.withoutBudget', { count: unbudgetedNames.length })}
          message={unbudgetedNames.join(', ')}
        />
      )}
      <PortfolioComparison current={current} preview={preview} detailRows={[hectaresRow, ...cropRows]} />
      {hasExistingCosts && (
        <Notice tone="info" message={t('reuse.startSeason.existingCosts', { season: selection.target.season.label })} />
      )}
    </>
  );
}

import { calculateCropPositions, type CropPosition } from './crop-position';
import { calculatePercent } from './decimal';
import type { PlanSummary } from './plan-summary';
import { calculateShortfall, sumContracts, type ContractTotals } from './sales';

export type PositionTotals = ContractTotals &
  Pick<
    CropPosition,
    'crop' | 'cropLabel' | 'productionTonnes' | 'percentMarketed' | 'shortfallTonnes' | 'pessimisticShortfallTonnes'
  >;

/** The crop positions of a subset of a season's plans, which count only the tonnes allocated to those plans. */
export function calculateAllocatedPositions(summaries: readonly PlanSummary[]): PositionTotals[] {
  return calculateCropPositions(summaries, []).map((position) => {
    const { crop, cropLabel, productionTonnes, pessimisticTonnes } = position;
    const contractTotals = sumContracts(position.summaries.flatMap(({ contracts }) => contracts));
    const { marketedTonnes } = contractTotals;
    return {
      ...contractTotals,
      crop,
      cropLabel,
      productionTonnes,
      percentMarketed: calculatePercent(marketedTonnes, productionTonnes),
      shortfallTonnes: calculateShortfall(marketedTonnes, productionTonnes),
      pessimisticShortfallTonnes: calculateShortfall(marketedTonnes, pessimisticTonnes),
    };
  });
}

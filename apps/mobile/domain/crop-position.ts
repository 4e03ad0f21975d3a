import type Big from 'big.js';
import type { Contract, Crop } from '@/api/records';
import { groupBy, sortByKey } from './collections';
import { getContractScope } from './contract';
import { getCropKey, getCropSortKey, type CropIdentity } from './crop';
import { calculatePercent, clampToZero, sumBy, ZERO } from './decimal';
import type { PlanSummary } from './plan-summary';
import { calculateShortfall, sumContracts, type ContractTotals } from './sales';

/** How much of one crop is sold in a season. Every contract of the crop counts, linked or not. */
export interface CropPosition extends ContractTotals {
  cropKey: string;
  crop: Crop;
  cropLabel: string | null;
  summaries: PlanSummary[];
  contracts: Contract[];
  productionTonnes: Big;
  unsoldTonnes: Big;
  shortfallTonnes: Big;
  pessimisticTonnes: Big;
  pessimisticUnsoldTonnes: Big;
  pessimisticShortfallTonnes: Big;
  /** Tonnes of contracts that apply to no plan, and so are in no profit. */
  unlinkedTonnes: Big;
  percentMarketed: Big | null;
  isOverMarketed: boolean;
}

function calculateCropPosition(identity: CropIdentity, summaries: PlanSummary[], contracts: Contract[]): CropPosition {
  const contractTotals = sumContracts(contracts);
  const { marketedTonnes } = contractTotals;
  const productionTonnes = sumBy(summaries, ({ expected }) => expected.productionTonnes);
  const pessimisticTonnes = sumBy(summaries, ({ pessimistic }) => pessimistic.productionTonnes);
  const shortfallTonnes = calculateShortfall(marketedTonnes, productionTonnes);
  const unlinkedContracts = contracts.filter(
    (contract) => summaries.length === 0 || getContractScope(contract) === 'none',
  );
  return {
    ...contractTotals,
    cropKey: getCropKey(identity),
    crop: identity.crop,
    cropLabel: identity.crop === 'other' ? (identity.cropLabel ?? null) : null,
    summaries,
    contracts,
    productionTonnes,
    unsoldTonnes: clampToZero(productionTonnes.minus(marketedTonnes)),
    shortfallTonnes,
    pessimisticTonnes,
    pessimisticUnsoldTonnes: clampToZero(pessimisticTonnes.minus(marketedTonnes)),
    pessimisticShortfallTonnes: calculateShortfall(marketedTonnes, pessimisticTonnes),
    unlinkedTonnes: sumBy(unlinkedContracts, ({ tonnes }) => tonnes),
    percentMarketed: calculatePercent(marketedTonnes, productionTonnes),
    isOverMarketed: shortfallTonnes.gt(ZERO),
  };
}

/** Returns a position for each crop that has a plan or a contract, in crop order. */
export function calculateCropPositions(
  summaries: readonly PlanSummary[],
  contracts: readonly Contract[],
): CropPosition[] {
  const summariesByCropKey = groupBy(summaries, ({ plan }) => getCropKey(plan));
  const contractsByCropKey = groupBy(contracts, getCropKey);
  const cropKeys = new Set([...summariesByCropKey.keys(), ...contractsByCropKey.keys()]);
  const positions = [...cropKeys].flatMap((cropKey) => {
    const cropSummaries = summariesByCropKey.get(cropKey) ?? [];
    const cropContracts = contractsByCropKey.get(cropKey) ?? [];
    const identity = cropSummaries[0]?.plan ?? cropContracts[0];
    return identity ? calculateCropPosition(identity, cropSummaries, cropContracts) : [];
  });
  return sortByKey(positions, getCropSortKey);
}

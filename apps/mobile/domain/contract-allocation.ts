import Big from 'big.js';
import type { Contract, CropPlan } from '@/api/records';
import { compareText, groupBy } from './collections';
import { getContractScope } from './contract';
import { getCropKey } from './crop';
import { clampToZero, sumBy, ZERO } from './decimal';
import { toScaledInteger } from './fixed-point';
import { ONE_KILOGRAM, sumContracts } from './sales';

export interface AllocatedContract {
  tonnes: Big;
  lockedPrice: Big;
  /** The contract linked to the plan, or `null` for the plan's share of all crop-wide contracts. */
  contract: Contract | null;
}

type AllocationsByPlanId = Map<string, AllocatedContract[]>;

interface PlanWeight {
  planId: string;
  weight: Big;
}

/** Hectares have 4 decimals and yields 3, so no weight has more than this. */
const WEIGHT_DECIMAL_COUNT = 7;

/** Splits `tonnes` by weight into whole kilograms that add up: largest remainder first, ties by plan id. */
function apportionTonnes(tonnes: Big, planWeights: readonly PlanWeight[]): Map<string, Big> {
  if (tonnes.eq(ZERO)) return new Map();
  const scaleWeight = (weight: Big) => toScaledInteger(weight, WEIGHT_DECIMAL_COUNT);
  const totalKilograms = tonnes.times(1000).round().toNumber();
  const totalWeight = scaleWeight(sumBy(planWeights, ({ weight }) => weight));

  const shares = planWeights.map(({ planId, weight }) => {
    const product = BigInt(totalKilograms) * scaleWeight(weight);
    return { planId, kilograms: Number(product / totalWeight), remainder: product % totalWeight };
  });
  shares.sort((left, right) => Number(right.remainder - left.remainder) || compareText(left.planId, right.planId));

  const remainingKilograms = shares.reduce((remaining, share) => remaining - share.kilograms, totalKilograms);
  return new Map(
    shares.map(({ planId, kilograms }, index) => [
      planId,
      ONE_KILOGRAM.times(index < remainingKilograms ? kilograms + 1 : kilograms),
    ]),
  );
}

/** Appends each plan's share of `contracts` to `allocations`, which already holds the plan-linked contracts. */
function addCropWideShares(allocations: AllocationsByPlanId, plans: CropPlan[], contracts: Contract[]): void {
  const { marketedTonnes, averageLockedPrice } = sumContracts(contracts);
  if (!averageLockedPrice) return;

  const unsoldWeights = plans.map((plan) => {
    const linkedTonnes = sumBy(allocations.get(plan.id) ?? [], ({ tonnes }) => tonnes);
    return { planId: plan.id, weight: clampToZero(Big(plan.hectares).times(plan.yieldExpected).minus(linkedTonnes)) };
  });
  const hectareWeights = plans.map((plan) => ({ planId: plan.id, weight: Big(plan.hectares) }));
  const unsoldTonnes = sumBy(unsoldWeights, ({ weight }) => weight).round(3, Big.roundDown);
  const excessTonnes = clampToZero(marketedTonnes.minus(unsoldTonnes));

  const unsoldShares = apportionTonnes(marketedTonnes.minus(excessTonnes), unsoldWeights);
  const excessShares = apportionTonnes(excessTonnes, hectareWeights);
  for (const { id } of plans) {
    const tonnes = (unsoldShares.get(id) ?? ZERO).plus(excessShares.get(id) ?? ZERO);
    if (tonnes.gt(ZERO)) allocations.get(id)?.push({ tonnes, lockedPrice: averageLockedPrice, contract: null });
  }
}

/** Returns the contracted tonnes of each plan by its id. `plans` and `contracts` belong to one season. */
export function allocateContracts(plans: readonly CropPlan[], contracts: readonly Contract[]): AllocationsByPlanId {
  const allocations: AllocationsByPlanId = new Map(plans.map(({ id }) => [id, []]));
  for (const contract of contracts) {
    const { cropPlanId, tonnes, lockedPrice } = contract;
    if (cropPlanId) allocations.get(cropPlanId)?.push({ tonnes: Big(tonnes), lockedPrice: Big(lockedPrice), contract });
  }

  const cropWideContracts = contracts.filter((contract) => getContractScope(contract) === 'crop');
  const contractsByCropKey = groupBy(cropWideContracts, getCropKey);
  for (const [cropKey, cropPlans] of groupBy(plans, getCropKey)) {
    addCropWideShares(allocations, cropPlans, contractsByCropKey.get(cropKey) ?? []);
  }
  return allocations;
}

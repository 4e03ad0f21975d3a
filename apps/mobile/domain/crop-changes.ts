import Big from 'big.js';
import { limits } from '@/api/generated/limits';
import type { RecordDraft } from '@/api/records';
import { groupBy, sortByKey } from './collections';
import { getCropKey, getCropSortKey, type CropIdentity } from './crop';
import { divide, roundHalfAwayFromZero, sumBy } from './decimal';
import { getDefaultScenarioYields } from './scenarios';

export type PlanDraft = RecordDraft<'cropPlan'>;

export interface CropGroup extends CropIdentity {
  cropKey: string;
  plans: PlanDraft[];
}

/** New values for all plans of one crop. With `null`, each plan keeps its own value. */
export interface CropChange {
  cropKey: string;
  planPrice: number | null;
  yieldExpected: number | null;
  /** Scales all plans by one factor, so that `yieldExpected` is their average, instead of assigning it to each. */
  isAverageYield: boolean;
}

const YIELD_LIMITS = limits.CropPlan.yieldExpected;

/** In crop order. */
export function groupPlansByCrop(plans: readonly PlanDraft[]): CropGroup[] {
  return [...groupBy(sortByKey(plans, getCropSortKey), getCropKey)].flatMap(([cropKey, cropPlans]) => {
    const [firstPlan] = cropPlans;
    return firstPlan ? { cropKey, crop: firstPlan.crop, cropLabel: firstPlan.cropLabel, plans: cropPlans } : [];
  });
}

/** Weighted by hectares. `plans` must not be empty. */
export function calculateAverageYield(plans: readonly PlanDraft[]): Big {
  const totalTonnes = sumBy(plans, ({ hectares, yieldExpected }) => Big(hectares).times(yieldExpected));
  const totalHectares = sumBy(plans, ({ hectares }) => hectares);
  return divide(totalTonnes, totalHectares);
}

function scaleYield(yieldPerHa: number, newBase: number, oldBase: Big | number): number {
  return roundHalfAwayFromZero(divide(Big(yieldPerHa).times(newBase), oldBase), YIELD_LIMITS.maxDecimals).toNumber();
}

function setExpectedYield(plan: PlanDraft, yieldExpected: number): PlanDraft {
  if (yieldExpected === plan.yieldExpected) return plan;
  if (plan.yieldExpected === 0) return { ...plan, yieldExpected, ...getDefaultScenarioYields(yieldExpected) };
  return {
    ...plan,
    yieldExpected,
    yieldPessimistic: scaleYield(plan.yieldPessimistic, yieldExpected, plan.yieldExpected),
    yieldOptimistic: Math.min(scaleYield(plan.yieldOptimistic, yieldExpected, plan.yieldExpected), YIELD_LIMITS.max),
  };
}

function changeYields(plans: PlanDraft[], { yieldExpected, isAverageYield }: CropChange): PlanDraft[] {
  if (yieldExpected === null) return plans;
  const averageYield = calculateAverageYield(plans);
  const isScaled = isAverageYield && averageYield.gt(0);
  return plans.map((plan) =>
    setExpectedYield(plan, isScaled ? scaleYield(plan.yieldExpected, yieldExpected, averageYield) : yieldExpected),
  );
}

/** Returns a changed plan whose expected yield exceeds the limit, which scaling to an average can cause. */
export function findPlanOverYieldLimit({ plans }: CropGroup, change: CropChange): PlanDraft | undefined {
  return changeYields(plans, change).find(({ yieldExpected }) => yieldExpected > YIELD_LIMITS.max);
}

export function setManualPrice(plan: PlanDraft, planPrice: number | null, setAt: string): PlanDraft {
  const planPriceSetAt = planPrice === null ? null : setAt;
  return { ...plan, planPrice, planPriceSource: 'manual', planPriceSetAt, planPriceContractMonth: null };
}

/** Returns all `plans` in crop order. A plan that no change affects is returned as the same object. */
export function applyCropChanges(
  plans: readonly PlanDraft[],
  changes: readonly CropChange[],
  changedAt: string,
): PlanDraft[] {
  return groupPlansByCrop(plans).flatMap((group) => {
    const change = changes.find(({ cropKey }) => cropKey === group.cropKey);
    if (!change) return group.plans;
    const { planPrice } = change;
    return changeYields(group.plans, change).map((plan) =>
      planPrice === null || planPrice === plan.planPrice ? plan : setManualPrice(plan, planPrice, changedAt),
    );
  });
}

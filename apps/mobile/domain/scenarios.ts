import { limits } from '@/api/generated/limits';
import type { CropPlan } from '@/api/records';
import { adjustByPercent } from './decimal';
import type { Scenario } from './outcome';
import { buildPlanModel, type PlanInput } from './plan-model';
import { projectModel, type Projection } from './projection';

export const SCENARIO_NAMES = ['pessimistic', 'expected', 'optimistic'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

type ScenarioYields = Pick<CropPlan, 'yieldPessimistic' | 'yieldOptimistic'>;

const PESSIMISTIC_CHANGE_PERCENT = -30;
const OPTIMISTIC_CHANGE_PERCENT = 20;

function adjustYield(yieldPerHa: number, changePercent: number): number {
  const { max, maxDecimals } = limits.CropPlan.yieldOptimistic;
  return Math.min(adjustByPercent(yieldPerHa, changePercent).round(maxDecimals).toNumber(), max);
}

/** Returns the yields that follow `yieldExpected` until the farmer edits them. */
export function getDefaultScenarioYields(yieldExpected: number): ScenarioYields {
  return {
    yieldPessimistic: adjustYield(yieldExpected, PESSIMISTIC_CHANGE_PERCENT),
    yieldOptimistic: adjustYield(yieldExpected, OPTIMISTIC_CHANGE_PERCENT),
  };
}

export function calculateScenarios(
  input: PlanInput & { plan: ScenarioYields },
  buyOutPrice?: Scenario['buyOutPrice'],
): Record<ScenarioName, Projection> {
  const model = buildPlanModel(input);
  return {
    pessimistic: projectModel(model, { yieldPerHa: input.plan.yieldPessimistic, buyOutPrice }),
    expected: projectModel(model, { buyOutPrice }),
    optimistic: projectModel(model, { yieldPerHa: input.plan.yieldOptimistic, buyOutPrice }),
  };
}

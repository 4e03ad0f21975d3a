import type Big from 'big.js';
import { adjustByPercent } from './decimal';
import type { Scenario } from './outcome';
import { buildPlanModel, type PlanInput } from './plan-model';
import { projectModel, type Projection } from './projection';

export const SENSITIVITY_STEP_PERCENTS = [5, 10, 15] as const;
export type SensitivityStepPercent = (typeof SENSITIVITY_STEP_PERCENTS)[number];

const STEP_OFFSETS = [-2, -1, 0, 1, 2];

/** The row and column of the plan's own yield and price. */
export const SENSITIVITY_CENTRE_INDEX = STEP_OFFSETS.indexOf(0);

export interface SensitivityGrid {
  /** Shared by both axes, ascending. */
  changePercents: number[];
  yields: Big[];
  /** Prices of unsold tonnes; all `null` without a plan price. */
  prices: (Big | null)[];
  /** Indexed as `cells[yieldIndex][priceIndex]`. */
  cells: Projection[][];
}

export function calculateSensitivityGrid(
  input: PlanInput,
  stepPercent: SensitivityStepPercent,
  buyOutPrice?: Scenario['buyOutPrice'],
): SensitivityGrid {
  const model = buildPlanModel(input);
  const changePercents = STEP_OFFSETS.map((offset) => offset * stepPercent);
  const yields = changePercents.map((percent) => adjustByPercent(model.yieldExpected, percent));
  const prices = changePercents.map((percent) => model.planPrice && adjustByPercent(model.planPrice, percent));
  const cells = yields.map((yieldPerHa) =>
    prices.map((pricePerTonne) => projectModel(model, { yieldPerHa, pricePerTonne, buyOutPrice })),
  );
  return { changePercents, yields, prices, cells };
}

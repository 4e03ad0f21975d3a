import Big from 'big.js';
import type { Budget } from '@/api/records';
import {
  calculateLineCostPerHa,
  listMissingFields,
  type CostLineContext,
  type CostLineField,
  type CostLineInput,
} from './cost-line';
import { sumBy, ZERO } from './decimal';
import { fromFixedPoint, type FixedPoint } from './fixed-point';

export type BudgetInput = Pick<Budget, 'mode' | 'combinedPerHa'>;

/** One reason why a plan has no profit figure. */
export type MissingInput =
  | { kind: 'budget' }
  | { kind: 'combinedPerHa' }
  | { kind: 'costLines' }
  | { kind: 'costLineValues'; costLine: CostLineInput; fields: CostLineField[] }
  | { kind: 'nonZeroCost' }
  | { kind: 'planPrice' };

export interface LineCost {
  costLine: CostLineInput;
  /** At expected yield; `null` when the line cannot be calculated yet. */
  fixedPointCostPerHa: FixedPoint | null;
}

export interface BudgetCost {
  /** The usable lines at expected yield, or the combined amount. */
  costPerHa: Big;
  /** The rate at which cost moves with production. */
  costPerTonne: Big;
  /** Empty unless the budget is itemised. */
  lineCosts: LineCost[];
  missingInputs: MissingInput[];
}

type PlanContext = Omit<CostLineContext, 'principalPerHa'>;

export function getLineCostPerHa({ fixedPointCostPerHa }: LineCost): Big | null {
  return fixedPointCostPerHa === null ? null : fromFixedPoint(fixedPointCostPerHa);
}

export function isLineUsable(lineCost: LineCost): boolean {
  return lineCost.fixedPointCostPerHa !== null;
}

function sumLineCosts(lineCosts: LineCost[]): FixedPoint {
  return lineCosts.reduce((total, lineCost) => total + (lineCost.fixedPointCostPerHa ?? 0n), 0n);
}

function buildFlatCost(costPerHa: Big, missingInputs: MissingInput[] = []): BudgetCost {
  return { costPerHa, costPerTonne: ZERO, lineCosts: [], missingInputs };
}

function listMissingInputs(lineCosts: LineCost[], totalPerHa: Big): MissingInput[] {
  const unusableLines = lineCosts.filter((lineCost) => !isLineUsable(lineCost));
  if (unusableLines.length === 0) return totalPerHa.eq(ZERO) ? [{ kind: 'nonZeroCost' }] : [];

  const missingValues = unusableLines
    .map(({ costLine }) => ({ kind: 'costLineValues' as const, costLine, fields: listMissingFields(costLine) }))
    .filter(({ fields }) => fields.length > 0);
  // An unusable line that has all its own values is a percentage of a revenue that is unknown.
  return missingValues.length < unusableLines.length ? [...missingValues, { kind: 'planPrice' }] : missingValues;
}

function calculateItemisedCost(costLines: readonly CostLineInput[], planContext: PlanContext): BudgetCost {
  // Without a principal the interest lines cost null, so the first pass adds up exactly the other lines.
  const context: CostLineContext = { ...planContext, principalPerHa: null };
  const lineCosts = costLines.map((costLine) => ({
    costLine,
    fixedPointCostPerHa: calculateLineCostPerHa(costLine, context),
  }));
  const principalPerHa = sumLineCosts(lineCosts);

  const interestCosts = lineCosts.filter(({ costLine }) => costLine.entry === 'interest');
  for (const lineCost of interestCosts) {
    lineCost.fixedPointCostPerHa = calculateLineCostPerHa(lineCost.costLine, { ...planContext, principalPerHa });
  }

  const costPerHa = fromFixedPoint(principalPerHa + sumLineCosts(interestCosts));
  return {
    costPerHa,
    costPerTonne: sumBy(costLines, (line) => (line.entry === 'perTonne' ? (line.perTonne ?? null) : null)),
    lineCosts,
    missingInputs: listMissingInputs(lineCosts, costPerHa),
  };
}

/** Costs the budget's current mode. The other mode's values are kept in the records and ignored here. */
export function calculateBudgetCost(
  budget: BudgetInput | null | undefined,
  costLines: readonly CostLineInput[],
  planContext: PlanContext,
): BudgetCost {
  if (!budget) return buildFlatCost(ZERO, [{ kind: 'budget' }]);
  if (budget.mode === 'combined') {
    if (!budget.combinedPerHa) return buildFlatCost(ZERO, [{ kind: 'combinedPerHa' }]);
    return buildFlatCost(Big(budget.combinedPerHa));
  }
  if (costLines.length === 0) return buildFlatCost(ZERO, [{ kind: 'costLines' }]);
  return calculateItemisedCost(costLines, planContext);
}

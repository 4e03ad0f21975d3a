import Big from 'big.js';
import type { CropPlan } from '@/api/records';
import { calculateBudgetCost, type BudgetCost, type BudgetInput } from './budget';
import type { CostLineInput } from './cost-line';
import { toFixedPoint } from './fixed-point';
import { calculateSales, sumContracts, type ContractedTonnes, type ContractTotals, type Sales } from './sales';

export interface PlanInput {
  plan: Pick<CropPlan, 'hectares' | 'yieldExpected' | 'planPrice'>;
  budget: BudgetInput | null | undefined;
  costLines: readonly CostLineInput[];
  /** The tonnes allocated to this plan. */
  contracts: readonly ContractedTonnes[];
}

/** The figures of a plan that are the same in every scenario, so that scenarios share the costly part. */
export interface PlanModel {
  hectares: Big;
  yieldExpected: Big;
  planPrice: Big | null;
  contractTotals: ContractTotals;
  expectedSales: Sales;
  budgetCost: BudgetCost;
  isBudgetComplete: boolean;
}

export function buildPlanModel({ plan, budget, costLines, contracts }: PlanInput): PlanModel {
  const hectares = Big(plan.hectares);
  const yieldExpected = Big(plan.yieldExpected);
  const planPrice = plan.planPrice == null ? null : Big(plan.planPrice);
  const contractTotals = sumContracts(contracts);
  const expectedSales = calculateSales(hectares.times(yieldExpected), planPrice, contractTotals);
  const budgetCost = calculateBudgetCost(budget, costLines, {
    hectares: toFixedPoint(plan.hectares),
    yieldExpected: toFixedPoint(plan.yieldExpected),
    expectedRevenue: expectedSales.revenue && toFixedPoint(expectedSales.revenue),
  });
  const isBudgetComplete = budgetCost.missingInputs.length === 0;
  return { hectares, yieldExpected, planPrice, contractTotals, expectedSales, budgetCost, isBudgetComplete };
}

/** Only per-tonne lines move with `yieldPerHa`; insurance and interest stay at their expected amounts. */
export function calculateCostPerHa({ budgetCost, yieldExpected }: PlanModel, yieldPerHa: Big): Big {
  return budgetCost.costPerHa.plus(budgetCost.costPerTonne.times(yieldPerHa.minus(yieldExpected)));
}

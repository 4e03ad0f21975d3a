import type Big from 'big.js';
import { sumBy } from './decimal';
import type { PlanSummary } from './plan-summary';
import { calculateScenarioTotals, type ScenarioTotals } from './plan-totals';
import type { ScenarioName } from './scenarios';

/** Its amounts cover only the complete plans, so `revenue` less `totalCost` equals `profit`. */
export interface IncomeStatement extends ScenarioTotals {
  revenue: Big | null;
  totalCost: Big | null;
  profitAfterOverheads: Big | null;
}

export function calculateIncomeStatement(
  summaries: readonly PlanSummary[],
  scenarioName: ScenarioName,
  overheadTotal: Big,
): IncomeStatement {
  const getOutcome = (summary: PlanSummary) => summary[scenarioName === 'expected' ? 'projection' : scenarioName];
  const totals = calculateScenarioTotals(summaries, getOutcome);
  const outcomes = summaries.filter(({ projection }) => projection.isComplete).map(getOutcome);
  return {
    ...totals,
    revenue: totals.profit && sumBy(outcomes, ({ revenue }) => revenue),
    totalCost: outcomes.length > 0 ? sumBy(outcomes, ({ totalCost }) => totalCost) : null,
    profitAfterOverheads: totals.profit && totals.profit.minus(overheadTotal),
  };
}

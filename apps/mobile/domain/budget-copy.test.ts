import { buildBudget, buildCostLine } from '@/test/factories';
import { buildBudgetCopyEdits, isBudgetEmpty } from './budget-copy';

const source = { budget: buildBudget({ mode: 'itemised' }), costLines: [buildCostLine({ perHa: 500 })] };
const emptyTarget = { plan: { id: 'target' }, costLines: [] };
const createId = () => 'copy';

it('copies both modes under the id of the target plan', () => {
  expect(buildBudgetCopyEdits(source, emptyTarget, createId)).toMatchObject([
    { recordType: 'budget', record: { id: 'target', cropPlanId: 'target', mode: 'itemised', combinedPerHa: 18000 } },
    { recordType: 'costLine', record: { id: 'copy', budgetId: 'target', perHa: 500, deleted: false } },
  ]);
});

it('deletes the lines that the target had', () => {
  const target = { ...emptyTarget, costLines: [buildCostLine({ id: 'replaced', budgetId: 'target' })] };

  const deletions = buildBudgetCopyEdits(source, target, createId).filter(({ record }) => record.deleted);

  expect(deletions).toMatchObject([{ recordType: 'costLine', record: { id: 'replaced' } }]);
});

it('leaves the target unchanged when the source has no budget', () => {
  expect(buildBudgetCopyEdits({ budget: undefined, costLines: [] }, emptyTarget, createId)).toEqual([]);
});

it('counts a budget as empty only when neither mode has a value', () => {
  const budget = buildBudget({ combinedPerHa: null });

  expect(isBudgetEmpty({ budget, costLines: [] })).toBe(true);
  expect(isBudgetEmpty({ budget, costLines: source.costLines })).toBe(false);
  expect(isBudgetEmpty({ ...source, costLines: [] })).toBe(false);
});

import type { FarmInputPrice, OverheadCost, RecordEdit } from '@/api/records';
import { buildBudgetCopyEdits, isBudgetEmpty } from './budget-copy';
import { increaseCosts } from './cost-increase';
import { isSameCrop, type CropIdentity } from './crop';
import { applyCropChanges, setManualPrice, type CropChange, type PlanDraft } from './crop-changes';
import { matchInputPrices, relinkCostLines } from './input-prices';
import type { PlanSummary } from './plan-summary';
import { findByName, normaliseLabel } from './text';

export interface PlanCopy {
  /** Has the new crop, but still the `id` and `seasonId` of the source plan. */
  plan: PlanDraft;
  /** The plan that supplies the budget, yields and price. `undefined` for a crop that the source season lacks. */
  template: PlanSummary | undefined;
}

export interface SeasonCosts {
  inputPrices: readonly FarmInputPrice[];
  overheads: readonly OverheadCost[];
}

export interface SeasonCopy {
  targetSeasonId: string;
  planCopies: readonly PlanCopy[];
  sourceCosts: SeasonCosts;
  /** Entries that the target season already has. Each stays unchanged, and replaces the source entry of its name. */
  targetCosts: SeasonCosts;
  /** Returns the same id for the same key. */
  getRecordId: (key: string) => string;
}

export interface SeasonAdjustments {
  cropChanges: readonly CropChange[];
  costIncreasePercent: number | null;
}

/** Prefers a complete budget, then any budget, then the farm `farmId`, then the most hectares. */
function findCropTemplate(summaries: readonly PlanSummary[], crop: CropIdentity, farmId: string) {
  return summaries
    .filter(({ plan }) => isSameCrop(plan, crop))
    .sort(
      (left, right) =>
        Number(right.projection.isBudgetComplete) - Number(left.projection.isBudgetComplete) ||
        Number(isBudgetEmpty(left)) - Number(isBudgetEmpty(right)) ||
        Number(right.plan.farmId === farmId) - Number(left.plan.farmId === farmId) ||
        right.plan.hectares - left.plan.hectares,
    )[0];
}

/** Plans `crop` on the field of `source`. A changed crop keeps no budget, yield or price of the previous crop. */
export function buildPlanCopy(
  source: PlanSummary,
  crop: CropIdentity,
  seasonSummaries: readonly PlanSummary[],
): PlanCopy {
  if (isSameCrop(source.plan, crop)) return { plan: source.plan, template: source };
  const template = findCropTemplate(seasonSummaries, crop, source.plan.farmId);
  const plan = {
    ...source.plan,
    crop: crop.crop,
    cropLabel: crop.cropLabel ?? null,
    yieldPessimistic: template?.plan.yieldPessimistic ?? 0,
    yieldExpected: template?.plan.yieldExpected ?? 0,
    yieldOptimistic: template?.plan.yieldOptimistic ?? 0,
    planPrice: template?.plan.planPrice ?? null,
  };
  return { plan, template };
}

/** Returns the plan whose budget is copied, or `undefined` when the copy gets no budget. */
export function getBudgetSource({ template }: PlanCopy): PlanSummary | undefined {
  return template && !isBudgetEmpty(template) ? template : undefined;
}

/** Returns the records of the target season. The caller checks them with `findCostOverLimit` before saving. */
export function buildSeasonCopyEdits(
  { targetSeasonId, planCopies, sourceCosts, targetCosts, getRecordId }: SeasonCopy,
  { cropChanges, costIncreasePercent }: SeasonAdjustments,
  copiedAt: string,
): RecordEdit[] {
  const getCopyId = (sourceId: string) => getRecordId(`${targetSeasonId} ${sourceId}`);
  function copyRecord<Source extends { id: string }>(source: Source) {
    return { ...source, id: getCopyId(source.id), seasonId: targetSeasonId };
  }

  // After a failed write the target season holds the copies themselves, which a retry replaces.
  const copyIds = new Set([...sourceCosts.inputPrices, ...sourceCosts.overheads].map(({ id }) => getCopyId(id)));
  const existingPrices = targetCosts.inputPrices.filter(({ id }) => !copyIds.has(id));
  const existingOverheads = targetCosts.overheads.filter(({ id }) => !copyIds.has(id));

  const inputPrices = sourceCosts.inputPrices.filter(({ name }) => !findByName(existingPrices, name));
  const inputPriceIds = matchInputPrices(sourceCosts.inputPrices, existingPrices);
  for (const { id } of inputPrices) inputPriceIds.set(id, getCopyId(id));

  const existingLabels = new Set(existingOverheads.map(({ label }) => normaliseLabel(label)));
  const overheads = sourceCosts.overheads.filter(({ label }) => !existingLabels.has(normaliseLabel(label)));

  // A market price came from a quote for the source season's harvest, so each copied price becomes a manual one.
  const unchangedPlans = planCopies.map(({ plan }) => setManualPrice(plan, plan.planPrice ?? null, copiedAt));
  const plans = applyCropChanges(unchangedPlans, cropChanges, copiedAt);

  const budgetEdits = planCopies.flatMap(({ plan, template }) => {
    if (!template) return [];
    const source = { budget: template.budget, costLines: relinkCostLines(template.costLines, inputPriceIds) };
    let lineIndex = 0;
    const createLineId = () => getCopyId(`${plan.id} costLine ${lineIndex++}`);
    return buildBudgetCopyEdits(source, { plan: copyRecord(plan), costLines: [] }, createLineId);
  });

  const edits = [
    ...inputPrices.map((source): RecordEdit => ({ recordType: 'farmInputPrice', record: copyRecord(source) })),
    ...overheads.map((source): RecordEdit => ({ recordType: 'overheadCost', record: copyRecord(source) })),
    ...plans.map((source): RecordEdit => ({ recordType: 'cropPlan', record: copyRecord(source) })),
    ...budgetEdits,
  ];
  return costIncreasePercent ? edits.map((edit) => increaseCosts(edit, costIncreasePercent)) : edits;
}

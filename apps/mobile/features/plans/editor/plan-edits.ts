import type { Contract, CostLine, CropPlan, RecordDraft, RecordEdit } from '@/api/records';
import { findByName } from '@/domain/text';
import type { PlanFormOptions, PlanFormOutput } from './plan-form-schema';

type PlanDraft = RecordDraft<'cropPlan'>;
type PlanArea = Pick<CropPlan, 'fieldId' | 'fieldName' | 'hectares'>;
type PriceOrigin = Pick<CropPlan, 'planPriceSource' | 'planPriceSetAt' | 'planPriceContractMonth'>;

interface PlanDraftContext extends Pick<PlanFormOptions, 'farms' | 'fields'> {
  /** The plan that the form started from. */
  sourcePlan?: CropPlan;
  /** Set when the save replaces a plan instead of creating one. */
  editedPlanId?: string;
  /** Returns the same id for the same key. */
  getRecordId: (key: string) => string;
}

/** A quote is the origin of a price only for the quoted crop. */
function getPriceOrigin(values: PlanFormOutput, sourcePlan?: CropPlan): PriceOrigin {
  const { planPrice, calculatedPrice } = values;
  const { crop } = values.cropIdentity;
  if (sourcePlan?.crop === crop && planPrice === (sourcePlan.planPrice ?? null)) {
    const { planPriceSource, planPriceSetAt = null, planPriceContractMonth = null } = sourcePlan;
    return { planPriceSource, planPriceSetAt, planPriceContractMonth };
  }
  const isCalculated = calculatedPrice?.price === planPrice && calculatedPrice.crop === crop;
  const contractMonth = isCalculated ? calculatedPrice.contractMonth : null;
  return {
    planPriceSource: contractMonth ? 'market' : 'manual',
    planPriceSetAt: planPrice === null ? null : new Date().toISOString(),
    planPriceContractMonth: contractMonth,
  };
}

/** A typed name that a farm already has refers to that farm. */
function resolveFarm({ farm }: PlanFormOutput, context: PlanDraftContext): { farmId: string; edits: RecordEdit[] } {
  const existingId = farm.mode === 'existing' ? farm.id : findByName(context.farms, farm.name)?.id;
  if (existingId) return { farmId: existingId, edits: [] };
  const record = { id: context.getRecordId('farm'), name: farm.name };
  return { farmId: record.id, edits: [{ recordType: 'farm', record }] };
}

function resolveAreas(
  { field }: PlanFormOutput,
  farmId: string,
  { fields, sourcePlan, getRecordId }: PlanDraftContext,
): { areas: PlanArea[]; edits: RecordEdit[] } {
  const farmFields = fields.filter((candidate) => candidate.farmId === farmId);
  if (field.mode === 'multiple') {
    const selectedFields = farmFields.filter(({ id }) => field.ids.includes(id));
    return {
      areas: selectedFields.map(({ id, name, hectares }) => ({ fieldId: id, fieldName: name, hectares })),
      edits: [],
    };
  }

  const { name, hectares } = field;
  const existingField =
    field.mode === 'new' ? findByName(farmFields, name) : farmFields.find(({ id }) => id === field.id);
  if (existingField)
    return { areas: [{ fieldId: existingField.id, fieldName: existingField.name, hectares }], edits: [] };

  // A plan outlives its deleted field, and saving the plan must not recreate the field.
  const isDeletedField = sourcePlan?.farmId === farmId && sourcePlan.fieldName === name;
  if (isDeletedField) return { areas: [{ fieldId: null, fieldName: name, hectares }], edits: [] };

  const record = { id: getRecordId('field'), farmId, name, hectares };
  return { areas: [{ fieldId: record.id, fieldName: name, hectares }], edits: [{ recordType: 'field', record }] };
}

/** Returns one plan per chosen field, and the edits that store them with any farm or field that the form named. */
export function buildPlanEdits(
  values: PlanFormOutput,
  context: PlanDraftContext,
): { plans: PlanDraft[]; edits: RecordEdit[] } {
  const { farmId, edits: farmEdits } = resolveFarm(values, context);
  const { areas, edits: fieldEdits } = resolveAreas(values, farmId, context);
  const priceOrigin = getPriceOrigin(values, context.sourcePlan);
  const plans = areas.map((area, index) => ({
    id: context.editedPlanId ?? context.getRecordId(`cropPlan ${index}`),
    farmId,
    seasonId: values.seasonId,
    planPrice: values.planPrice,
    ...area,
    ...values.cropIdentity,
    ...values.yields,
    ...values.silo,
    ...priceOrigin,
  }));
  const planEdits = plans.map((record): RecordEdit => ({ recordType: 'cropPlan', record }));
  return { plans, edits: [...farmEdits, ...fieldEdits, ...planEdits] };
}

export function buildContractUnlinkEdits(contracts: readonly Contract[]): RecordEdit[] {
  return contracts.map((contract) => ({
    recordType: 'contract',
    record: { ...contract, cropPlanId: null, appliesToCrop: false },
  }));
}

/** Stores the price list's current prices on `costLines`, which would otherwise revert to the price at linking. */
export function buildInputPriceUnlinkEdits(costLines: readonly CostLine[]): RecordEdit[] {
  return costLines
    .filter(({ inputPriceId }) => inputPriceId)
    .map((line) => ({ recordType: 'costLine', record: { ...line, inputPriceId: null } }));
}

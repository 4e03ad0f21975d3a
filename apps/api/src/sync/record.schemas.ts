import { z } from 'zod';
import {
  basisSchema,
  calendarDateSchema,
  createDecimalSchema,
  createRequiredTextSchema,
  createTextSchema,
  cropSchema,
  idSchema,
  instantSchema,
  pricePerTonneSchema,
  siloIdSchema,
  yearMonthSchema,
} from '../common/value.schemas.js';

const nameSchema = createRequiredTextSchema(100);
const labelSchema = createTextSchema(100);
const hectaresSchema = createDecimalSchema(0.0001, 100_000, 4);
const yieldSchema = createDecimalSchema(0, 30, 3);
const costPerHaSchema = createDecimalSchema(0, 1_000_000, 2);
const unitPriceSchema = createDecimalSchema(0, 1_000_000, 4);
const packSizeSchema = createDecimalSchema(0.0001, 10_000_000, 4);
const percentSchema = createDecimalSchema(0, 100, 3);
const costCategorySchema = z
  .enum(['seed', 'fertiliser', 'lime', 'pestControl', 'fuel', 'other'])
  .meta({ id: 'CostCategory' });

const syncShape = {
  id: idSchema,
  ownerId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
};
const siloShape = { siloId: siloIdSchema.nullish(), siloText: labelSchema.nullish() };

const farmSchema = z
  .object({
    ...syncShape,
    name: nameSchema,
    province: labelSchema.nullish(),
    notes: createTextSchema(2000).nullish(),
  })
  .meta({ id: 'Farm' });

const seasonSchema = z
  .object({
    ...syncShape,
    label: createRequiredTextSchema(40),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  })
  .refine((season) => season.startDate <= season.endDate, {
    path: ['endDate'],
    message: 'Expected startDate <= endDate',
  })
  .meta({ id: 'Season' });

const fieldSchema = z
  .object({ ...syncShape, farmId: idSchema, name: nameSchema, hectares: hectaresSchema })
  .meta({ id: 'Field' });

const cropPlanSchema = z
  .object({
    ...syncShape,
    farmId: idSchema,
    seasonId: idSchema,
    fieldId: idSchema.nullish(),
    fieldName: nameSchema,
    crop: cropSchema,
    cropLabel: labelSchema.nullish(),
    hectares: hectaresSchema,
    yieldExpected: yieldSchema,
    yieldPessimistic: yieldSchema,
    yieldOptimistic: yieldSchema,
    ...siloShape,
    planPrice: pricePerTonneSchema.nullish(),
    planPriceSource: z.enum(['manual', 'market']),
    planPriceSetAt: instantSchema.nullish(),
    planPriceContractMonth: yearMonthSchema.nullish().describe('Contract month of the quote behind a market price.'),
  })
  .refine((plan) => plan.yieldPessimistic <= plan.yieldExpected, {
    path: ['yieldPessimistic'],
    message: 'Expected yieldPessimistic <= yieldExpected',
  })
  .refine((plan) => plan.yieldExpected <= plan.yieldOptimistic, {
    path: ['yieldOptimistic'],
    message: 'Expected yieldExpected <= yieldOptimistic',
  })
  .meta({ id: 'CropPlan' });

const budgetSchema = z
  .object({
    ...syncShape,
    cropPlanId: idSchema,
    mode: z.enum(['combined', 'itemised']),
    combinedPerHa: costPerHaSchema.nullish(),
  })
  .meta({ id: 'Budget' });

const costLineSchema = z
  .object({
    ...syncShape,
    budgetId: idSchema,
    category: costCategorySchema,
    label: labelSchema,
    entry: z.enum(['perHa', 'qtyPrice', 'perTonne', 'percentOfRevenue', 'interest']),
    perHa: costPerHaSchema.nullish(),
    qtyPerHa: createDecimalSchema(0, 10_000_000, 4).nullish(),
    unit: createTextSchema(20).nullish().describe('Unit of qtyPerHa.'),
    unitPrice: unitPriceSchema.nullish(),
    packSize: packSizeSchema.nullish().describe('Applied units in one priced unit; null means 1.'),
    inputPriceId: idSchema.nullish().describe('The farmInputPrice that supplies unit, unitPrice and packSize.'),
    perTonne: pricePerTonneSchema.nullish(),
    revenuePercent: percentSchema.nullish(),
    annualInterestPercent: percentSchema.nullish(),
    interestMonthCount: createDecimalSchema(0, 36, 1).nullish(),
  })
  .meta({ id: 'CostLine' });

const contractSchema = z
  .object({
    ...syncShape,
    seasonId: idSchema,
    crop: cropSchema,
    cropLabel: labelSchema.nullish(),
    cropPlanId: idSchema.nullish(),
    appliesToCrop: z.boolean().nullish().describe('Applies to all plans of its crop; ignored when cropPlanId is set.'),
    reference: createRequiredTextSchema(60),
    buyer: labelSchema.nullish(),
    tonnes: createDecimalSchema(0.001, 3_000_000, 3),
    lockedPrice: pricePerTonneSchema,
    ...siloShape,
    deliveryMonth: yearMonthSchema,
  })
  .meta({ id: 'Contract' });

const rainfallSchema = z
  .object({
    ...syncShape,
    farmId: idSchema,
    date: calendarDateSchema,
    mm: createDecimalSchema(0, 500, 1),
    note: createTextSchema(500).nullish(),
  })
  .meta({ id: 'Rainfall' });

const settingsSchema = z
  .object({ ...syncShape, language: z.enum(['en', 'af']), activeSeasonId: idSchema.nullish() })
  .meta({ id: 'Settings' });

const customSiloBasisSchema = z
  .object({
    ...syncShape,
    ...siloShape,
    commodity: cropSchema,
    cropLabel: labelSchema.nullish(),
    basis: basisSchema.nullish().describe('Replaces the published basis; null keeps the published one.'),
    handling: pricePerTonneSchema.nullish(),
    transport: pricePerTonneSchema.nullish(),
  })
  .meta({ id: 'CustomSiloBasis' });

const farmInputPriceSchema = z
  .object({
    ...syncShape,
    seasonId: idSchema,
    name: nameSchema,
    category: costCategorySchema,
    unit: createRequiredTextSchema(20),
    packSize: packSizeSchema,
    price: unitPriceSchema,
  })
  .meta({ id: 'FarmInputPrice' });

const overheadCostSchema = z
  .object({ ...syncShape, seasonId: idSchema, label: nameSchema, amount: createDecimalSchema(0, 1_000_000_000, 2) })
  .meta({ id: 'OverheadCost' });

/** Every synced record type, parents before children. */
export const recordSchemas = {
  settings: settingsSchema,
  farm: farmSchema,
  season: seasonSchema,
  field: fieldSchema,
  farmInputPrice: farmInputPriceSchema,
  overheadCost: overheadCostSchema,
  cropPlan: cropPlanSchema,
  budget: budgetSchema,
  costLine: costLineSchema,
  contract: contractSchema,
  customSiloBasis: customSiloBasisSchema,
  rainfall: rainfallSchema,
};

export type RecordType = keyof typeof recordSchemas;
export const recordTypes = Object.keys(recordSchemas) as RecordType[];

/** The fields that sync reads, plus those of the record's type. */
export type SyncRecord = z.infer<z.ZodObject<typeof syncShape>> & Record<string, unknown>;

import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { CropPlan, Farm, Field, RecordDraft } from '@/api/records';
import type { FieldSchemas } from '@/components/forms/use-field-schemas';
import { CROPS } from '@/domain/crop';
import type { Formatter } from '@/domain/formatter';
import { siloReferenceSchema, toSiloReference } from '@/features/silos/silo-reference';

/** The records that the form can refer to. `seasons` includes the proposed ones. */
export interface PlanFormOptions {
  farms: readonly Farm[];
  fields: readonly Field[];
  seasons: readonly RecordDraft<'season'>[];
}

export function createPlanFormSchema(options: PlanFormOptions, schemas: FieldSchemas, t: TFunction) {
  const { createTextSchema, createOptionalTextSchema, createDecimalSchema, createOptionalDecimalSchema } = schemas;
  // Another phone can delete the chosen record while the form is open.
  const createIdSchema = (records: readonly { id: string }[]) =>
    z.string().refine((id) => records.some((record) => record.id === id), t('validation.choiceRequired'));
  const liveFieldIdsSchema = z
    .array(z.string())
    .refine((ids) => options.fields.some(({ id }) => ids.includes(id)), t('plans.editor.fieldsRequired'));

  const farm = z.object({ id: z.string(), name: z.string() });
  const field = z.object({ id: z.string(), name: z.string(), hectares: z.string(), ids: z.array(z.string()) });
  const hectares = createDecimalSchema(limits.CropPlan.hectares);

  return z.object({
    farm: z.discriminatedUnion('mode', [
      farm.extend({ mode: z.literal('existing'), id: createIdSchema(options.farms) }),
      farm.extend({ mode: z.literal('new'), name: createTextSchema(limits.Farm.name) }),
    ]),
    seasonId: createIdSchema(options.seasons),
    field: z.discriminatedUnion('mode', [
      field.extend({ mode: z.literal('existing'), id: createIdSchema(options.fields), hectares }),
      field.extend({ mode: z.literal('new'), name: createTextSchema(limits.Field.name), hectares }),
      field.extend({ mode: z.literal('multiple'), ids: liveFieldIdsSchema }),
    ]),
    cropIdentity: z
      .object({
        crop: schemas.createChoiceSchema().pipe(z.enum(CROPS)),
        cropLabel: createOptionalTextSchema(limits.CropPlan.cropLabel),
      })
      .refine(({ crop, cropLabel }) => crop !== 'other' || cropLabel, {
        path: ['cropLabel'],
        error: t('validation.required'),
      })
      .transform(({ crop, cropLabel }) => ({ crop, cropLabel: crop === 'other' ? cropLabel : null })),
    silo: siloReferenceSchema,
    yields: z
      .object({
        yieldPessimistic: createDecimalSchema(limits.CropPlan.yieldPessimistic),
        yieldExpected: createDecimalSchema(limits.CropPlan.yieldExpected),
        yieldOptimistic: createDecimalSchema(limits.CropPlan.yieldOptimistic),
      })
      .refine((yields) => yields.yieldPessimistic <= yields.yieldExpected, {
        path: ['yieldPessimistic'],
        error: t('plans.editor.aboveExpected'),
      })
      .refine((yields) => yields.yieldOptimistic >= yields.yieldExpected, {
        path: ['yieldOptimistic'],
        error: t('plans.editor.belowExpected'),
      }),
    planPrice: createOptionalDecimalSchema(limits.CropPlan.planPrice),
    /** The last result of the price calculator. */
    calculatedPrice: z.object({ price: z.number(), contractMonth: z.string().nullable(), crop: z.string() }).nullable(),
  });
}

export type PlanFormValues = z.input<ReturnType<typeof createPlanFormSchema>>;
export type PlanFormOutput = z.output<ReturnType<typeof createPlanFormSchema>>;

/** Starts with `field`, or else with a choice among `farmFields`, or a typed name when there are none. */
export function getDefaultFieldValues(
  farmFields: readonly Field[],
  formatter: Formatter,
  field?: Field,
): PlanFormValues['field'] {
  const mode = farmFields.length > 0 ? 'existing' : 'new';
  return { mode, id: field?.id ?? '', name: '', hectares: formatter.formatInputValue(field?.hectares), ids: [] };
}

interface PlanFormPresets {
  /** The plan to edit or duplicate. */
  plan?: CropPlan;
  /** A duplicate starts without a field, because the original's hectares are already planned. */
  isDuplicate?: boolean;
  farmId?: string;
  fieldId?: string;
  seasonId?: string;
  crop?: string;
  cropLabel?: string;
}

export function getDefaultPlanValues(
  { plan, isDuplicate, ...presets }: PlanFormPresets,
  { farms, fields, seasons }: PlanFormOptions,
  formatter: Formatter,
): PlanFormValues {
  const { formatInputValue } = formatter;
  const { farmId, fieldId, seasonId, crop, cropLabel } = plan ?? presets;
  const field = fields.find(({ id }) => id === fieldId);
  const farm = farms.find(({ id }) => id === (field?.farmId ?? farmId)) ?? farms[0];
  const farmFields = fields.filter((candidate) => candidate.farmId === farm?.id);
  return {
    farm: { mode: farm ? 'existing' : 'new', id: farm?.id ?? '', name: '' },
    seasonId: seasonId ?? seasons[0]?.id ?? '',
    field: isDuplicate
      ? getDefaultFieldValues(farmFields, formatter)
      : {
          ...getDefaultFieldValues(farmFields, formatter, field),
          ...(plan && { hectares: formatInputValue(plan.hectares) }),
          ...(plan && !field && { mode: 'new', name: plan.fieldName }),
        },
    cropIdentity: { crop: CROPS.find((candidate) => candidate === crop) ?? '', cropLabel: cropLabel ?? '' },
    silo: toSiloReference(plan),
    yields: {
      yieldPessimistic: formatInputValue(plan?.yieldPessimistic),
      yieldExpected: formatInputValue(plan?.yieldExpected),
      yieldOptimistic: formatInputValue(plan?.yieldOptimistic),
    },
    planPrice: formatInputValue(plan?.planPrice),
    calculatedPrice: null,
  };
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { CostLine, FarmInputPrice, RecordEdit } from '@/api/records';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { COST_CATEGORIES } from '@/domain/cost-line';
import { findByName, normaliseLabel } from '@/domain/text';
import { createPricingSchema, toPricingValues } from '@/features/budget/pricing-schema';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getCostLineName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectInputPricesBySeason } from '@/store/selectors/season-costs';

export type InputPriceEditor = ReturnType<typeof useInputPriceForm>;

/** Edits `inputPrice`, or creates an entry in the season `seasonId` when it is undefined. */
export function useInputPriceForm(seasonId: string, inputPrice: FarmInputPrice | undefined) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schemas = useFieldSchemas();
  const { saveRecords } = useRecordActions();
  const newId = useNewRecordId();
  const id = inputPrice?.id ?? newId;
  const inputPrices = useScreenSelector((state) => selectInputPricesBySeason(state, seasonId));
  const otherPrices = inputPrices.filter((other) => other.id !== id);
  const summaries = useScreenSelector((state) => selectPlanSummariesBySeason(state, seasonId));
  const quantityLines = useMemo(
    () => summaries.flatMap(({ costLines }) => costLines).filter(({ entry }) => entry === 'qtyPrice'),
    [summaries],
  );
  const linkedLines = quantityLines.filter(({ inputPriceId }) => inputPriceId === id);
  // Linked lines take the entry's unit, so changing kg to t would turn 250 kg/ha into 250 t/ha.
  const fixedUnit = linkedLines[0]?.unit;

  const schema = z.object({
    name: schemas
      .createTextSchema(limits.FarmInputPrice.name)
      .refine(
        (name) => name === inputPrice?.name || !findByName(otherPrices, name),
        t('inputPrices.editor.duplicateName'),
      ),
    category: schemas.createChoiceSchema().pipe(z.enum(COST_CATEGORIES)),
    price: schemas.createDecimalSchema(limits.FarmInputPrice.price),
    pricing: createPricingSchema(schemas).refine(({ unit }) => !fixedUnit || unit === fixedUnit),
    linksMatchingLines: z.boolean(),
  });

  /** Returns the season's lines with `name` and `unit` that use no entry of the price list. */
  function listMatchingLines(name: string, unit: string): CostLine[] {
    return quantityLines.filter(
      (line) =>
        !line.inputPriceId && line.unit === unit && normaliseLabel(getCostLineName(line, t)) === normaliseLabel(name),
    );
  }

  function buildEdits({ pricing, linksMatchingLines, ...values }: z.output<typeof schema>): RecordEdit[] {
    const matchingLines = linksMatchingLines ? listMatchingLines(values.name, pricing.unit) : [];
    return [
      { recordType: 'farmInputPrice', record: { ...inputPrice, id, seasonId, ...values, ...pricing } },
      ...matchingLines.map((line): RecordEdit => ({
        recordType: 'costLine',
        record: { ...line, ...pricing, unitPrice: values.price, inputPriceId: id },
      })),
    ];
  }

  const editorForm = useEditorForm({
    schema,
    defaultValues: {
      name: inputPrice?.name ?? '',
      category: inputPrice?.category ?? '',
      price: formatter.formatInputValue(inputPrice?.price),
      pricing: toPricingValues(inputPrice ?? {}, formatter),
      linksMatchingLines: false,
    },
    async onSave(values, closeEditor) {
      await saveRecords(buildEdits(values), t('inputPrices.editor.saved', { name: values.name }));
      closeEditor();
    },
  });

  return { ...editorForm, schema, buildEdits, listMatchingLines, linkedLineCount: linkedLines.length, fixedUnit };
}

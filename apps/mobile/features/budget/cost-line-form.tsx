import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordEdit } from '@/api/records';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/forms/choice-field';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { goBack } from '@/components/page/go-back';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { COST_CATEGORIES, type CostLineInput } from '@/domain/cost-line';
import type { PlanSummary } from '@/domain/plan-summary';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getCostLineName, getPlanName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectInputPricesBySeason } from '@/store/selectors/season-costs';
import { spacing } from '@/theme/tokens';
import { CostEntryFields } from './cost-entry-fields';
import { buildItemisedBudgetEdits } from './cost-line-edits';
import { CostLinePreview } from './cost-line-preview';
import { createCostLineSchema, toCostLine, toCostLineValues, type CostLineOutput } from './cost-line-schema';

interface CostLineFormProps {
  summary: PlanSummary;
  line: CostLineInput;
  isNew: boolean;
  /** A second save button, whose `onSaved` opens another line instead of closing the screen. */
  continuation?: { label: string; onSaved: () => void };
}

export function CostLineForm({ summary, line, isNew, continuation }: CostLineFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { saveRecords, confirmDelete } = useRecordActions();
  const { seasonId } = summary.plan;
  const newInputPriceId = useNewRecordId();
  // After a failed write the store holds this form's own entry, which is no duplicate of itself.
  const inputPrices = useScreenSelector((state) => selectInputPricesBySeason(state, seasonId)).filter(
    ({ id }) => id !== newInputPriceId,
  );
  const schema = createCostLineSchema(inputPrices, useFieldSchemas(), t);
  const onSavedRef = useRef(goBack);

  function buildEdits(values: CostLineOutput, name: string): RecordEdit[] {
    const editedLine = toCostLine(values, line);
    if (values.entry !== 'qtyPrice' || !values.addsToPriceList || values.unitPrice === null) {
      return buildItemisedBudgetEdits(summary, [editedLine]);
    }
    const { category, unitPrice: price, pricing } = values;
    return [
      { recordType: 'farmInputPrice', record: { id: newInputPriceId, seasonId, name, category, price, ...pricing } },
      ...buildItemisedBudgetEdits(summary, [{ ...editedLine, inputPriceId: newInputPriceId }]),
    ];
  }

  const { form, control, closeEditor, submitForm, saveButtonProps } = useEditorForm({
    schema,
    defaultValues: toCostLineValues(line, formatter),
    async onSave(values, closeEditor) {
      const name = getCostLineName(values, t);
      await saveRecords(buildEdits(values, name), t('budget.line.saved', { name }));
      closeEditor(onSavedRef.current);
    },
  });

  function saveLine(onSaved: () => void) {
    onSavedRef.current = onSaved;
    void submitForm();
  }

  function deleteLine() {
    void confirmDelete({
      recordType: 'costLine',
      id: line.id,
      title: t('budget.line.deleteTitle', { name: getCostLineName(line, t) }),
      message: t('budget.line.deleteMessage'),
      deletedMessage: t('budget.line.deleted'),
      onConfirmed: closeEditor,
    });
  }

  // An untouched new form follows every "add another"; saving it would leave the budget incomplete.
  const isBlank = isNew && !form.formState.isDirty;
  const footer = (
    <>
      <CostLinePreview summary={summary} line={line} schema={schema} />
      {saveButtonProps.error !== undefined && <Notice tone="error" message={saveButtonProps.error} />}
      <View style={styles.buttons}>
        {continuation && (
          <View style={styles.secondaryButton}>
            <Button
              variant="text"
              label={continuation.label}
              disabled={isBlank}
              onPress={() => saveLine(continuation.onSaved)}
            />
          </View>
        )}
        <View style={styles.primaryButton}>
          {isBlank ? (
            <Button label={t('common.done')} onPress={closeEditor} />
          ) : (
            <Button label={t('common.save')} isLoading={saveButtonProps.isSaving} onPress={() => saveLine(goBack)} />
          )}
        </View>
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page
        title={isNew ? t('budget.addCost') : t('budget.line.editTitle')}
        subtitle={getPlanName(summary.plan, t)}
        actions={
          !isNew && <IconButton icon={Trash} color="error" label={t('budget.line.delete')} onPress={deleteLine} />
        }
      >
        <PageForm footer={footer}>
          <ChoiceField
            control={control}
            name="category"
            label={t('budget.line.category')}
            options={COST_CATEGORIES.map((value) => ({ value, label: t(`terms.costCategories.${value}`) }))}
          />
          <TextField control={control} name="label" label={t('budget.line.label')} placeholder={t('common.optional')} />
          <CostEntryFields inputPrices={inputPrices} />
        </PageForm>
      </Page>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondaryButton: { flexShrink: 1 },
  primaryButton: { flexGrow: 1 },
});

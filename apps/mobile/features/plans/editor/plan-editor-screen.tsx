import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/components/forms/field-layout';
import { SaveButton } from '@/components/forms/save-button';
import { SelectField } from '@/components/forms/select';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { CropField, CropLabelField } from '@/features/crops/crop-field';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { SiloField } from '@/features/silos/silo-field';
import { getPlanName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { FarmInput } from './farm-input';
import { FieldInputs } from './field-inputs';
import { HarvestPreview } from './harvest-preview';
import { createPlanFormSchema, getDefaultPlanValues } from './plan-form-schema';
import { PriceInput } from './price-input';
import { usePlanFormOptions } from './use-plan-form-options';
import { usePlanSave, type PlanEditorSource } from './use-plan-save';
import { YieldInputs } from './yield-inputs';

type PresetParams = { farmId?: string; fieldId?: string; crop?: string; cropLabel?: string };
type PlanEditorParams = PresetParams & { planId?: string; duplicateOfId?: string };

export function PlanEditorScreen() {
  const { planId, duplicateOfId, ...presets } = useLocalSearchParams<PlanEditorParams>();
  const edited = useScreenSelector((state) => selectPlanSummaryById(state, planId));
  const duplicated = useScreenSelector((state) => selectPlanSummaryById(state, duplicateOfId));
  if ((planId && !edited) || (duplicateOfId && !duplicated)) return <MissingRecordPage />;
  return <PlanForm edited={edited} duplicated={duplicated} presets={presets} />;
}

function PlanForm({ edited, duplicated, presets }: PlanEditorSource & { presets: PresetParams }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schemas = useFieldSchemas();
  const options = usePlanFormOptions();
  const savePlans = usePlanSave({ edited, duplicated }, options);
  const activeSeasonId = useScreenSelector(selectActiveSeason)?.id;
  const plan = (edited ?? duplicated)?.plan;

  const { form, control, saveButtonProps } = useEditorForm({
    schema: createPlanFormSchema(options, schemas, t),
    defaultValues: getDefaultPlanValues(
      { ...presets, plan, isDuplicate: !!duplicated, seasonId: activeSeasonId },
      options,
      formatter,
    ),
    onSave: savePlans,
  });
  const [seasonId, crop, fieldMode, fieldIds] = useWatch({
    control,
    name: ['seasonId', 'cropIdentity.crop', 'field.mode', 'field.ids'],
  });
  const planCount = fieldMode === 'multiple' ? Math.max(1, fieldIds.length) : 1;
  const activatesSeason = activeSeasonId !== undefined && ![activeSeasonId, edited?.plan.seasonId].includes(seasonId);

  function getSubtitle(): string {
    if (edited) return getPlanName(edited.plan, t);
    if (duplicated?.budget) return t('plans.editor.duplicateSubtitle', { name: getPlanName(duplicated.plan, t) });
    return t('plans.editor.newSubtitle');
  }

  const siloField = <SiloField control={control} name="silo" label={t('common.silo.delivery')} isOptional />;
  return (
    <FormProvider {...form}>
      <Page title={edited ? t('plans.editor.editTitle') : t('plans.editor.newTitle')} subtitle={getSubtitle()}>
        <PageForm
          footer={
            <>
              <HarvestPreview fields={options.fields} />
              <SaveButton {...saveButtonProps} label={t('plans.editor.save', { count: planCount })} />
            </>
          }
        >
          <FieldRow>
            <FarmInput options={options} />
            <SelectField
              control={control}
              name="seasonId"
              label={t('terms.recordTypes.season')}
              hint={activatesSeason ? t('plans.editor.becomesActiveSeason') : undefined}
              options={options.seasonOptions}
            />
          </FieldRow>
          <FieldInputs editedPlanId={edited?.plan.id} />
          <FieldRow>
            <CropField control={control} name="cropIdentity.crop" onChange={() => form.clearErrors('cropIdentity')} />
            {crop !== 'other' && siloField}
          </FieldRow>
          {crop === 'other' && (
            <>
              <CropLabelField control={control} name="cropIdentity.cropLabel" />
              {siloField}
            </>
          )}
          <YieldInputs plan={plan} />
          <PriceInput planId={plan?.id} seasons={options.seasons} />
        </PageForm>
      </Page>
    </FormProvider>
  );
}

import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { DropdownAction } from '@/components/forms/dropdown';
import { FieldRow } from '@/components/forms/field-layout';
import { InputAction } from '@/components/forms/input-action';
import { NumberField } from '@/components/forms/number-field';
import { Select, SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { Notice } from '@/components/notice';
import { calculateLandUse } from '@/domain/land-use';
import { findByName } from '@/domain/text';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFieldsByFarm } from '@/store/selectors/farms';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { FieldChecklistSheet } from './field-checklist-sheet';
import { getTotalHectares } from './total-hectares';
import type { PlanFormValues } from './plan-form-schema';

const MULTIPLE_OPTION = 'multiple';

/** Picks one field, several fields or the name of a new one, with the hectares to plan. */
export function FieldInputs({ editedPlanId }: { editedPlanId?: string }) {
  const { t } = useTranslation();
  const { formatHectares, formatInputValue } = useFormatter();
  const { control, setValue, clearErrors, formState } = useFormContext<PlanFormValues>();
  const [farmId, seasonId, values] = useWatch({ control, name: ['farm.id', 'seasonId', 'field'] });
  const selection = useController({ control, name: 'field.ids' });
  const fields = useScreenSelector((state) => selectFieldsByFarm(state, farmId));
  const seasonPlans = useScreenSelector((state) => selectPlansBySeason(state, seasonId));
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const [isNameRequested, setIsNameRequested] = useState(false);

  const hectares = getTotalHectares(values, fields);
  const otherPlans = seasonPlans.filter(({ id }) => id !== editedPlanId);
  const { fieldUses } = calculateLandUse(fields, otherPlans);

  function updateValues(changes: Partial<PlanFormValues['field']>) {
    setValue('field', { ...values, ...changes }, { shouldDirty: true });
    clearErrors('field');
    setIsChecklistOpen(changes.mode === 'multiple');
    setIsNameRequested(changes.mode === 'new');
  }

  function selectOption(id: string) {
    const field = fields.find((candidate) => candidate.id === id);
    updateValues(field ? { mode: 'existing', id, hectares: formatInputValue(field.hectares) } : { mode: 'multiple' });
  }

  function describeOverPlanning(): string | null {
    if (values.mode === 'multiple') {
      const names = fieldUses
        .filter(({ field, plans }) => values.ids.includes(field.id) && plans.length > 0)
        .map(({ field }) => field.name);
      return names.length > 0
        ? t('plans.editor.overPlannedFields', { count: names.length, names: names.join(', ') })
        : null;
    }
    const field = values.mode === 'new' ? findByName(fields, values.name) : fields.find(({ id }) => id === values.id);
    const plannedHectares = fieldUses.find((fieldUse) => fieldUse.field === field)?.plannedHectares.plus(hectares ?? 0);
    if (!field || !plannedHectares?.gt(field.hectares)) return null;
    const sizes = { hectares: formatHectares(field.hectares), planned: formatHectares(plannedHectares) };
    return t('plans.editor.overPlanned', { field: field.name, ...sizes });
  }

  const actions: DropdownAction[] = [
    { label: t('plans.editor.newField'), icon: Plus, onPress: () => updateValues({ mode: 'new' }) },
  ];
  if (!editedPlanId && fields.length > 1) {
    actions.push({
      label: t('plans.editor.severalFields'),
      icon: ListChecks,
      onPress: () => selectOption(MULTIPLE_OPTION),
    });
  }
  const options = fields.map(({ id, name }) => ({ value: id, label: name }));
  const selectProps = { label: t('terms.recordTypes.field'), actions, onChange: selectOption };
  const selectionLabel = joinDetails(
    t('plans.editor.fieldCount', { count: values.ids.length }),
    formatHectares(hectares),
  );
  // While saving, the store already holds the new plans, which would count twice.
  const warning = formState.isSubmitting ? null : describeOverPlanning();

  return (
    <>
      {values.mode === 'multiple' ? (
        <Select
          {...selectProps}
          options={[{ value: MULTIPLE_OPTION, label: selectionLabel }, ...options]}
          value={MULTIPLE_OPTION}
          error={selection.fieldState.error?.message}
        />
      ) : (
        <FieldRow>
          {values.mode === 'new' ? (
            <TextField
              control={control}
              name="field.name"
              label={t('plans.editor.fieldName')}
              autoCapitalize="words"
              autoFocus={isNameRequested}
              trailing={
                fields.length > 0 && (
                  <InputAction
                    icon={List}
                    label={t('plans.editor.chooseField')}
                    onPress={() => updateValues({ mode: 'existing' })}
                  />
                )
              }
            />
          ) : (
            <SelectField {...selectProps} control={control} name="field.id" options={options} />
          )}
          <NumberField
            control={control}
            name="field.hectares"
            label={t('terms.figures.hectares')}
            unit={t('terms.units.hectare')}
            limits={limits.CropPlan.hectares}
            returnKeyType="done"
          />
        </FieldRow>
      )}
      {warning !== null && <Notice tone="warning" message={warning} />}
      {isChecklistOpen && (
        <FieldChecklistSheet
          fieldUses={fieldUses}
          selectedIds={values.ids}
          onChange={selection.field.onChange}
          onClose={() => setIsChecklistOpen(false)}
        />
      )}
    </>
  );
}

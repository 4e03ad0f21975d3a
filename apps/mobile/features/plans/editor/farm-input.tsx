import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputAction } from '@/components/forms/input-action';
import { SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { useFormatter } from '@/i18n/use-formatter';
import { getDefaultFieldValues, type PlanFormOptions, type PlanFormValues } from './plan-form-schema';

/** Picks a farm, or takes the name of a new one. */
export function FarmInput({ options: { farms, fields } }: { options: PlanFormOptions }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, getValues, setValue, clearErrors } = useFormContext<PlanFormValues>();
  const farm = useWatch({ control, name: 'farm' });

  function changeFarm(mode: PlanFormValues['farm']['mode'], id = '') {
    setValue('farm', { ...farm, mode, id }, { shouldDirty: true });
    clearErrors(['farm', 'field']);
    const field = getValues('field');
    const farmFields = fields.filter(({ farmId }) => farmId === id);
    const hasFieldOfFarm = farmFields.some((candidate) => [field.id, ...field.ids].includes(candidate.id));
    if (hasFieldOfFarm) return;
    const { name, hectares } = field;
    const defaults = getDefaultFieldValues(farmFields, formatter);
    const hasTypedName = field.mode === 'new' && name !== '';
    setValue('field', { ...defaults, name, hectares, mode: hasTypedName ? 'new' : defaults.mode });
  }

  if (farm.mode === 'new') {
    const hasFarms = farms.length > 0;
    return (
      <TextField
        control={control}
        name="farm.name"
        label={t('plans.editor.farmName')}
        autoCapitalize="words"
        autoFocus={hasFarms}
        trailing={
          hasFarms && (
            <InputAction icon={List} label={t('plans.editor.chooseFarm')} onPress={() => changeFarm('existing')} />
          )
        }
      />
    );
  }
  return (
    <SelectField
      control={control}
      name="farm.id"
      label={t('terms.recordTypes.farm')}
      options={farms.map(({ id, name }) => ({ value: id, label: name }))}
      actions={[{ label: t('plans.editor.newFarm'), icon: Plus, onPress: () => changeFarm('new') }]}
      onChange={(id) => changeFarm('existing', id)}
    />
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/choice-field';
import { SelectField } from '@/components/forms/select';
import { joinDetails } from '@/i18n/labels';
import { CONTRACT_SCOPES, type ContractForm } from './contract-schema';
import { useSelectedCropPosition } from './use-selected-crop-position';

/** Chooses whether the contract applies to all plans of its crop, to one, or to none. */
export function ContractScopeFields({ form }: { form: ContractForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const scope = useWatch({ control, name: 'scope' });
  const summaries = useSelectedCropPosition(form)?.summaries ?? [];

  const planOptions = summaries.map(({ plan, farm }) => ({
    value: plan.id,
    label: joinDetails(plan.fieldName, farm.name),
  }));
  const onlyPlanId = planOptions.length === 1 ? planOptions[0]?.value : undefined;
  const scopes = CONTRACT_SCOPES.filter((value) => value !== 'plan' || value === scope || planOptions.length > 0);
  const hintByScope = {
    crop: t('contracts.editor.cropScopeHint', { count: planOptions.length }),
    plan: undefined,
    none: t('contracts.editor.noScopeHint'),
  };

  return (
    <>
      <ChoiceField
        control={control}
        name="scope"
        label={t('contracts.editor.scope')}
        hint={hintByScope[scope]}
        options={scopes.map((value) => ({ value, label: t(`contracts.editor.scopes.${value}`) }))}
        onChange={() => {
          form.clearErrors('cropPlanId');
          if (onlyPlanId) form.setValue('cropPlanId', onlyPlanId);
        }}
      />
      {scope === 'plan' && (
        <SelectField
          control={control}
          name="cropPlanId"
          label={t('terms.recordTypes.cropPlan')}
          options={planOptions}
        />
      )}
    </>
  );
}

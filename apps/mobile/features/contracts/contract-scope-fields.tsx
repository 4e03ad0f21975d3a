import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/forms/choice-field';
import { SelectField } from '@/components/forms/select';
import { Notice } from '@/components/notice';
import { parseValidDecimal } from '@/domain/decimal-input';
import { calculateExcessTonnes } from '@/domain/marketing';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { CONTRACT_SCOPES, type ContractForm } from './contract-schema';
import { selectCropPosition } from './select-crop-position';

function useSelectedCropPosition({ control }: ContractForm) {
  const [seasonId, crop, cropLabel] = useWatch({ control, name: ['seasonId', 'crop', 'cropLabel'] });
  return useScreenSelector((state) => selectCropPosition(state, { seasonId, crop, cropLabel }));
}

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

/** Offers the crop-wide scope when the tonnes exceed the linked plan's harvest, and warns when they exceed the crop's. */
export function ExcessTonnesNotice({ form, contractId }: { form: ContractForm; contractId: string }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  const [scope, cropPlanId, tonnesText] = useWatch({ control: form.control, name: ['scope', 'cropPlanId', 'tonnes'] });
  const position = useSelectedCropPosition(form);
  const tonnes = parseValidDecimal(tonnesText, limits.Contract.tonnes);
  if (tonnes === null || !position || position.summaries.length === 0) return null;

  const otherContracts = position.contracts.filter(({ id }) => id !== contractId);
  const linkedSummary = position.summaries.find(({ plan }) => plan.id === cropPlanId);
  if (scope === 'plan' && linkedSummary && position.summaries.length > 1) {
    const planContracts = otherContracts.filter((contract) => contract.cropPlanId === cropPlanId);
    const planExcess = calculateExcessTonnes(tonnes, planContracts, linkedSummary.projection.productionTonnes);
    if (planExcess.gt(0)) {
      return (
        <>
          <Notice
            tone="warning"
            title={t('contracts.editor.planExcessTitle', { tonnes: formatTonnes(planExcess) })}
            message={t('contracts.editor.planExcessMessage')}
          />
          <Button
            variant="tonal"
            label={t('contracts.editor.applyToCrop')}
            onPress={() => form.setValue('scope', 'crop', { shouldDirty: true })}
          />
        </>
      );
    }
  }

  const cropExcess = calculateExcessTonnes(tonnes, otherContracts, position.productionTonnes);
  if (cropExcess.eq(0)) return null;
  return (
    <Notice
      tone="warning"
      title={t('terms.figures.overMarketed')}
      message={t('contracts.editor.overMarketed', { tonnes: formatTonnes(cropExcess) })}
    />
  );
}

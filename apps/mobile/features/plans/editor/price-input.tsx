import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { NumberField } from '@/components/forms/number-field';
import { CROPS } from '@/domain/crop';
import { PriceCalculatorAction, type CalculatedPrice } from '@/features/market/price-calculator-action';
import { hasSilo } from '@/features/silos/silo-reference';
import { useFormatter } from '@/i18n/use-formatter';
import type { PlanFormValues } from './plan-form-schema';

export function PriceInput({ planId }: { planId?: string }) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const { control, setValue } = useFormContext<PlanFormValues>();
  const [cropIdentity, silo, seasonId] = useWatch({ control, name: ['cropIdentity', 'silo', 'seasonId'] });
  const crop = CROPS.find((candidate) => candidate === cropIdentity.crop);

  function applyPrice(calculatedPrice: CalculatedPrice) {
    setValue('calculatedPrice', calculatedPrice);
    setValue('planPrice', formatInputValue(calculatedPrice.price), { shouldDirty: true, shouldValidate: true });
    if (hasSilo(calculatedPrice.silo)) setValue('silo', calculatedPrice.silo);
  }

  return (
    <>
      <NumberField
        control={control}
        name="planPrice"
        label={t('terms.figures.planPrice')}
        hint={t('terms.farmPriceHint')}
        unit={t('terms.units.randPerTonne')}
        limits={limits.CropPlan.planPrice}
        returnKeyType="done"
      />
      {crop && (
        <PriceCalculatorAction
          crop={{ ...cropIdentity, crop }}
          silo={silo}
          seasonId={seasonId}
          planId={planId}
          onApply={applyPrice}
        />
      )}
    </>
  );
}

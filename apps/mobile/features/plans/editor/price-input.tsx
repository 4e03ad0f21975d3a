import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { FarmPriceField } from '@/features/market/farm-price-field';
import type { PlanFormOptions, PlanFormValues } from './plan-form-schema';

export function PriceInput({ planId, seasons }: { planId?: string } & Pick<PlanFormOptions, 'seasons'>) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PlanFormValues>();
  const [cropIdentity, silo, seasonId] = useWatch({ control, name: ['cropIdentity', 'silo', 'seasonId'] });
  return (
    <FarmPriceField
      control={control}
      name="planPrice"
      label={t('terms.figures.planPrice')}
      limits={limits.CropPlan.planPrice}
      cropValues={cropIdentity}
      silo={silo}
      season={seasons.find(({ id }) => id === seasonId)}
      planId={planId}
      onApply={({ price, contractMonth, silo: calculatorSilo }) => {
        setValue('calculatedPrice', { price, contractMonth, crop: cropIdentity.crop });
        setValue('silo', calculatorSilo, { shouldDirty: true });
      }}
    />
  );
}

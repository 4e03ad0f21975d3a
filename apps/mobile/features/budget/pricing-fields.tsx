import type { TFunction } from 'i18next';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { NumberField } from '@/components/forms/number-field';
import { Select, SelectField } from '@/components/forms/select';
import { COST_UNITS, listPricedPerOptions, needsPackSize, type PricedPer } from '@/domain/pricing-unit';
import { getUnitName } from '@/i18n/labels';
import type { PricingValues } from './pricing-schema';

const PACK_NAMES: Partial<Record<PricedPer, 'bag' | 'container'>> = {
  kilogramBag: 'bag',
  kernelBag: 'bag',
  litreContainer: 'container',
};

/** These fields need a FormProvider whose form holds PricingValues under `pricing`. */
function usePricingForm() {
  const form = useFormContext<{ pricing: PricingValues }>();
  return { ...form, pricing: useWatch({ control: form.control, name: 'pricing' }) };
}

/** Spells out the one-letter symbols, which are unreadable without a number before them. */
function getUnitOptionLabel(unit: string, t: TFunction): string {
  if (unit === 'l') return t('budget.pricing.options.litre');
  return unit === 't' ? t('budget.pricing.options.tonne') : getUnitName(unit, t);
}

export function UnitField() {
  const { t } = useTranslation();
  const { setValue, clearErrors, pricing } = usePricingForm();
  const units = new Set([...COST_UNITS, pricing.unit]);

  function changeUnit(unit: string) {
    if (unit === pricing.unit) return;
    setValue('pricing', { unit, pricedPer: listPricedPerOptions(unit)[0], packSize: '' }, { shouldDirty: true });
    clearErrors('pricing');
  }

  return (
    <Select
      label={t('budget.pricing.unit')}
      options={[...units].map((unit) => ({ value: unit, label: getUnitOptionLabel(unit, t) }))}
      value={pricing.unit}
      onChange={changeUnit}
    />
  );
}

export function PricedPerField() {
  const { t } = useTranslation();
  const { control, clearErrors, pricing } = usePricingForm();
  const options = listPricedPerOptions(pricing.unit).map((value) => ({
    value,
    label: value === 'appliedUnit' ? getUnitOptionLabel(pricing.unit, t) : t(`budget.pricing.options.${value}`),
  }));
  return (
    <SelectField
      control={control}
      name="pricing.pricedPer"
      label={t('budget.pricing.pricedPer')}
      options={options}
      onChange={() => clearErrors('pricing')}
    />
  );
}

/** Renders nothing while "priced per" has a fixed size. */
export function PackSizeField() {
  const { t } = useTranslation();
  const { control, pricing } = usePricingForm();
  if (!needsPackSize(pricing.pricedPer)) return null;
  return (
    <NumberField
      control={control}
      name="pricing.packSize"
      label={t(`budget.pricing.packSize.${PACK_NAMES[pricing.pricedPer] ?? 'pack'}`)}
      unit={getUnitName(pricing.unit, t)}
      limits={limits.CostLine.packSize}
      returnKeyType="done"
    />
  );
}

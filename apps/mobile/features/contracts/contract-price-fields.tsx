import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { NumberField } from '@/components/forms/number-field';
import { parseValidDecimal } from '@/domain/decimal-input';
import { sumContracts } from '@/domain/sales';
import { PreviewRow } from '@/features/budget/preview-row';
import { PriceCalculatorAction } from '@/features/market/price-calculator-action';
import { useFormatter } from '@/i18n/use-formatter';
import type { ContractForm } from './contract-schema';

export function LockedPriceField({ form: { control, setValue } }: { form: ContractForm }) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const [seasonId, crop, cropLabel, silo, scope, cropPlanId] = useWatch({
    control,
    name: ['seasonId', 'crop', 'cropLabel', 'silo', 'scope', 'cropPlanId'],
  });
  return (
    <>
      <NumberField
        control={control}
        name="lockedPrice"
        label={t('terms.figures.lockedPrice')}
        hint={t('terms.farmPriceHint')}
        unit={t('terms.units.randPerTonne')}
        limits={limits.Contract.lockedPrice}
        returnKeyType="done"
      />
      <PriceCalculatorAction
        crop={{ crop, cropLabel }}
        silo={silo}
        seasonId={seasonId}
        planId={scope === 'plan' ? cropPlanId : null}
        onApply={(calculatedPrice) => {
          setValue('lockedPrice', formatInputValue(calculatedPrice.price), { shouldDirty: true, shouldValidate: true });
          setValue('silo', calculatedPrice.silo, { shouldDirty: true });
        }}
      />
    </>
  );
}

/** Tonnes × locked price, once both are valid. */
export function ContractValueRow({ form: { control } }: { form: ContractForm }) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  const tonnes = parseValidDecimal(useWatch({ control, name: 'tonnes' }), limits.Contract.tonnes);
  const lockedPrice = parseValidDecimal(useWatch({ control, name: 'lockedPrice' }), limits.Contract.lockedPrice);
  if (tonnes === null || lockedPrice === null) return null;
  const { contractValue } = sumContracts([{ tonnes, lockedPrice }]);
  return <PreviewRow caption={t('contracts.editor.value')} value={formatRand(contractValue)} />;
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { RecordDraft } from '@/api/records';
import { parseValidDecimal } from '@/domain/decimal-input';
import { sumContracts } from '@/domain/sales';
import { PreviewRow } from '@/features/budget/preview-row';
import { FarmPriceField } from '@/features/market/farm-price-field';
import { useFormatter } from '@/i18n/use-formatter';
import type { ContractForm } from './contract-schema';

interface LockedPriceFieldProps {
  form: ContractForm;
  season: RecordDraft<'season'> | undefined;
}

export function LockedPriceField({ form: { control, setValue }, season }: LockedPriceFieldProps) {
  const { t } = useTranslation();
  const [crop, cropLabel, silo, scope, cropPlanId] = useWatch({
    control,
    name: ['crop', 'cropLabel', 'silo', 'scope', 'cropPlanId'],
  });
  return (
    <FarmPriceField
      control={control}
      name="lockedPrice"
      label={t('terms.figures.lockedPrice')}
      limits={limits.Contract.lockedPrice}
      cropValues={{ crop, cropLabel }}
      silo={silo}
      season={season}
      planId={scope === 'plan' ? cropPlanId : undefined}
      onApply={(calculatedPrice) => setValue('silo', calculatedPrice.silo, { shouldDirty: true })}
    />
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

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Field } from '@/api/records';
import { parseValidDecimal } from '@/domain/decimal-input';
import { calculateProjection } from '@/domain/projection';
import { PreviewRow } from '@/features/budget/preview-row';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import type { PlanFormValues } from './plan-form-schema';
import { getTotalHectares } from './total-hectares';

/** The expected tonnes and their value at the plan price, once the form has hectares and a yield. */
export function HarvestPreview({ fields }: { fields: readonly Field[] }) {
  const { t } = useTranslation();
  const { formatRand, formatTonnes } = useFormatter();
  const { control } = useFormContext<PlanFormValues>();
  const [field, yieldText, priceText, seasonId, crop] = useWatch({
    control,
    name: ['field', 'yields.yieldExpected', 'planPrice', 'seasonId', 'cropIdentity.crop'],
  });
  // Contracted tonnes earn their locked price, so with contracts the value is not called revenue.
  const hasContracts = useScreenSelector((state) =>
    selectContractsBySeason(state, seasonId).some((contract) => contract.crop === crop),
  );

  const hectares = getTotalHectares(field, fields);
  const yieldExpected = parseValidDecimal(yieldText, limits.CropPlan.yieldExpected);
  if (!hectares || yieldExpected === null) return null;

  const plan = { hectares, yieldExpected, planPrice: parseValidDecimal(priceText, limits.CropPlan.planPrice) };
  const { productionTonnes, revenue } = calculateProjection({ plan, budget: null, costLines: [], contracts: [] });
  const revenueKey = hasContracts ? 'plans.editor.revenueAtPlanPrice' : 'plans.editor.revenue';
  return (
    <PreviewRow
      caption={t('plans.editor.expectedTonnes', { tonnes: formatTonnes(productionTonnes) })}
      value={revenue ? t(revenueKey, { amount: formatRand(revenue) }) : t('plans.detail.noPrice')}
    />
  );
}

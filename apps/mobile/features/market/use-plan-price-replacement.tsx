import { useTranslation } from 'react-i18next';
import type { CropPlan, Quote, RecordEdit } from '@/api/records';
import { buildProfitRow, ComparisonTable } from '@/components/comparison-table';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { isSameCrop } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { getSiloKey } from '@/domain/pocket-price';
import { calculateProjection } from '@/domain/projection';
import { useRecordActions } from '@/features/records/use-record-actions';
import { getSiloName, selectSilos, type SiloReference } from '@/features/silos/silo-reference';
import { getPlanName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppStore } from '@/store/hooks';
import { selectPlanById } from '@/store/selectors/plans';

interface NewPlanPrice {
  price: number;
  /** Undefined for a typed SAFEX price. */
  quote: Quote | undefined;
  silo: SiloReference;
}

function buildPlanPriceEdit(plan: CropPlan, { price, quote }: NewPlanPrice): RecordEdit {
  return {
    recordType: 'cropPlan',
    record: {
      ...plan,
      planPrice: price,
      planPriceSource: quote ? 'market' : 'manual',
      planPriceContractMonth: quote?.contractMonth ?? null,
      planPriceSetAt: new Date().toISOString(),
    },
  };
}

/** Returns a function that confirms the old and new price and profit, then saves exactly the price it displayed. */
export function usePlanPriceReplacement() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRandPerTonne, formatTonnes } = formatter;
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { saveRecordsInBackground } = useRecordActions();

  function describeReplacement({ plan, projection }: PlanSummary, { quote, silo }: NewPlanPrice): string {
    const silos = selectSilos(store.getState());
    const siloName = getSiloName(silo, silos);
    const planSiloName = getSiloName(plan, silos);
    const sentences = [`${getPlanName(plan, t)}.`];
    if (projection.marketedTonnes.gt(0)) {
      sentences.push(t('market.replace.lockedTonnes', { tonnes: formatTonnes(projection.marketedTonnes) }));
    }
    if (siloName && planSiloName && getSiloKey(plan) !== getSiloKey(silo)) {
      sentences.push(t('market.replace.otherSilo', { silo: siloName, planSilo: planSiloName }));
    }
    if (quote?.isSample) sentences.push(t('market.replace.sample'));
    return sentences.join(' ');
  }

  return async function replacePlanPrice(summary: PlanSummary, newPrice: NewPlanPrice): Promise<void> {
    const { plan, projection } = summary;
    // The plan changes, not a scenario, because costs that are a percentage of revenue follow the plan price.
    const newProjection = calculateProjection({ ...summary, plan: { ...plan, planPrice: newPrice.price } });
    const rows = [
      {
        label: t('terms.figures.planPrice'),
        currentValue: formatRandPerTonne(plan.planPrice),
        newValue: formatRandPerTonne(newPrice.price),
      },
      buildProfitRow(t('terms.figures.profit'), projection.profit, newProjection.profit, formatter),
    ];
    const hasPlanPrice = plan.planPrice != null;
    const isConfirmed = await requestConfirmation({
      title: hasPlanPrice ? t('market.replace.title') : t('market.replace.firstTitle'),
      message: describeReplacement(summary, newPrice),
      content: <ComparisonTable rows={rows} />,
      confirmLabel: t('market.replace.action'),
      cancelLabel: hasPlanPrice ? t('market.replace.keep') : undefined,
    });
    if (!isConfirmed) return;

    // A sync may have edited or deleted the plan while the confirmation was open.
    const latestPlan = selectPlanById(store.getState(), plan.id);
    if (latestPlan && isSameCrop(latestPlan, plan)) {
      saveRecordsInBackground([buildPlanPriceEdit(latestPlan, newPrice)], t('market.replace.saved'));
    } else {
      showToast({ message: t('market.replace.planChanged'), isError: true });
    }
  };
}

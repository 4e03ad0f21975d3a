import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { enumValues } from '@/api/generated/limits';
import { Select } from '@/components/forms/select';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page/page';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { hasSilo, selectUsedSilos } from '@/features/silos/silo-reference';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { PlanPriceForm } from './plan-price-form';
import { usePocketPrice } from './use-pocket-price';
import { useQuotes } from './use-quotes';

/** Without a `contractMonth` parameter, the farmer chooses the crop and types the SAFEX price. */
export function PocketPriceScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const params = useLocalSearchParams<{ commodity?: string; contractMonth?: string }>();
  const crop = enumValues.Commodity.find((commodity) => commodity === params.commodity) ?? enumValues.Commodity[0];
  const feed = useQuotes(useIsFocused());
  const usedSilos = useScreenSelector(selectUsedSilos);
  const seasonSummaries = useScreenSelector((state) =>
    selectPlanSummariesBySeason(state, selectActiveSeason(state)?.id),
  );
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  const summaries = seasonSummaries.filter(({ plan }) => plan.crop === crop);
  const summary = summaries.find(({ plan }) => plan.id === selectedPlanId) ?? summaries[0];
  const calculation = usePocketPrice({
    feed,
    crop: { crop },
    defaultContractMonth: params.contractMonth,
    defaultSilo: summary && hasSilo(summary.plan) ? summary.plan : usedSilos[0],
  });

  return (
    <Page
      tone="warning"
      title={t('market.pocket.title')}
      subtitle={joinDetails(
        t(`terms.crops.${crop}`),
        calculation.quote && formatMonth(calculation.quote.contractMonth),
      )}
      actions={<IconButton icon={RefreshCw} label={t('market.quotes.refresh')} onPress={feed.refreshQuotes} />}
    >
      <PlanPriceForm calculation={calculation} summary={summary}>
        {!params.contractMonth && (
          <Select
            label={t('common.crop.label')}
            options={enumValues.Commodity.map((value) => ({ value, label: t(`terms.crops.${value}`) }))}
            value={crop}
            onChange={(commodity) => router.setParams({ commodity })}
          />
        )}
        {summary && (
          <Select
            label={t('terms.recordTypes.cropPlan')}
            options={summaries.map(({ plan, farm }) => ({
              value: plan.id,
              label: joinDetails(plan.fieldName, farm.name),
            }))}
            value={summary.plan.id}
            onChange={setSelectedPlanId}
          />
        )}
      </PlanPriceForm>
    </Page>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PageForm } from '@/components/page/page-form';
import type { PlanSummary } from '@/domain/plan-summary';
import { findHarvestQuote, getHarvestMonth } from '@/domain/quote';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectSeasonById } from '@/store/selectors/seasons';
import { BreakEvenNotice } from './break-even-notice';
import { PocketPriceCalculator } from './pocket-price-calculator';
import { usePlanPriceReplacement } from './use-plan-price-replacement';
import type { PocketPriceCalculation } from './use-pocket-price';

interface PlanPriceFormProps {
  calculation: PocketPriceCalculation;
  /** Undefined when the crop has no plan. */
  summary: PlanSummary | undefined;
  /** Rendered above the calculator. */
  children: ReactNode;
}

/** Page content that sets a pocket price against a plan's break-even and offers it as the plan price. */
export function PlanPriceForm({ calculation, summary, children }: PlanPriceFormProps) {
  const { t } = useTranslation();
  const replacePlanPrice = usePlanPriceReplacement();
  const { feed, pocketPrice, storablePrice: price, quote, silo } = calculation;
  const canReplace = summary !== undefined && price !== null;
  return (
    <PageForm
      onRefresh={feed.refreshQuotes}
      footer={
        <Button
          label={t('market.replace.action')}
          disabled={!canReplace}
          onPress={() => canReplace && replacePlanPrice(summary, { price, quote, silo })}
        />
      }
    >
      {children}
      <PocketPriceCalculator
        calculation={calculation}
        planId={summary?.plan.id}
        breakEvenPrice={summary?.projection.breakEvenPrice}
      >
        {canReplace && pocketPrice && <BreakEvenNotice pocketPrice={pocketPrice} projection={summary.projection} />}
        {summary && <HarvestMonthNotice calculation={calculation} seasonId={summary.plan.seasonId} />}
      </PocketPriceCalculator>
    </PageForm>
  );
}

/** Warns when the selected quote, or every quote, is for a month before the season's harvest. */
function HarvestMonthNotice({ calculation, seasonId }: { calculation: PocketPriceCalculation; seasonId: string }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const season = useScreenSelector((state) => selectSeasonById(state, seasonId));
  const { quote, quotes, delivery } = calculation;
  const candidates = quote ? [quote] : quotes;
  if (!season || candidates.length === 0 || findHarvestQuote(candidates, delivery.crop, season)) return null;

  const harvestMonth = formatMonth(getHarvestMonth(delivery.crop, season));
  const message = quote
    ? t('market.plan.beforeHarvest', { month: formatMonth(quote.contractMonth), harvestMonth })
    : t('market.plan.noHarvestQuote', { harvestMonth });
  return <Notice tone="info" message={message} />;
}

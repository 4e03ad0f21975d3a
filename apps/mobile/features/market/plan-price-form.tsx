import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PageForm } from '@/components/page/page-form';
import type { PlanSummary } from '@/domain/plan-summary';
import { openNewPlanEditor } from '@/features/plans/plan-routes';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectSeasonById } from '@/store/selectors/seasons';
import { BreakEvenNotice } from './break-even-notice';
import { HarvestMonthNotice } from './harvest-month-notice';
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
  const season = useScreenSelector((state) => selectSeasonById(state, summary?.plan.seasonId));
  const { feed, pocketPrice, storablePrice: price, quote, silo, delivery } = calculation;
  const canReplace = summary !== undefined && price !== null;
  return (
    <PageForm
      onRefresh={feed.refreshQuotes}
      footer={
        summary ? (
          <Button
            label={t('market.replace.action')}
            disabled={!canReplace}
            onPress={() => canReplace && replacePlanPrice(summary, { price, quote, silo })}
          />
        ) : (
          <Button variant="tonal" icon={Plus} label={t('plans.list.add')} onPress={() => openNewPlanEditor(delivery)} />
        )
      }
    >
      {children}
      <PocketPriceCalculator
        calculation={calculation}
        planId={summary?.plan.id}
        breakEvenPrice={summary?.projection.breakEvenPrice}
      >
        {canReplace && pocketPrice && <BreakEvenNotice pocketPrice={pocketPrice} projection={summary.projection} />}
        {!summary && <Notice tone="info" message={t('market.plan.none')} />}
        <HarvestMonthNotice calculation={calculation} season={season} />
      </PocketPriceCalculator>
    </PageForm>
  );
}

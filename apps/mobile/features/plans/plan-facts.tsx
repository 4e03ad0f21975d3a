import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import type { PlanSummary } from '@/domain/plan-summary';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getSiloName, selectSilos } from '@/features/silos/silo-reference';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectSeasonById } from '@/store/selectors/seasons';
import { PlanPriceRow } from './plan-price-row';
import { openPlanEditor } from './plan-routes';

/** The inputs behind the plan's revenue, with the origin of its price. */
export function PlanFacts({ summary: { plan, projection } }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const season = useScreenSelector((state) => selectSeasonById(state, plan.seasonId));
  const siloName = getSiloName(plan, useScreenSelector(selectSilos));

  return (
    <>
      <SectionHeader
        title={t('plans.detail.title', { season: season?.label ?? '' })}
        action={{ label: t('common.edit'), onPress: () => openPlanEditor(plan.id) }}
      />
      <RowCard>
        <PlanPriceRow plan={plan} />
        <ListRow
          title={t('terms.figures.expectedHarvest')}
          subtitle={joinDetails(formatter.formatYield(plan.yieldExpected), siloName)}
          value={formatter.formatTonnes(projection.productionTonnes)}
        />
        <ListRow
          title={t('terms.figures.revenue')}
          subtitle={
            projection.marketedTonnes.gt(0)
              ? t('plans.detail.underContract', { tonnes: formatter.formatTonnes(projection.marketedTonnes) })
              : null
          }
          value={formatter.formatRand(projection.revenue)}
        />
        <ListRow
          title={t('terms.figures.breakEvenPrice')}
          value={formatter.formatRandPerTonne(projection.breakEvenPrice)}
        />
      </RowCard>
    </>
  );
}

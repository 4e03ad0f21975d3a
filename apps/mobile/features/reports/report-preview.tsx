import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '@/components/forms/field-layout';
import { Notice } from '@/components/notice';
import { GradientFigures, ProfitGradientCard } from '@/components/profit-gradient-card';
import { isPlanComplete } from '@/domain/plan-summary';
import { describeShortfall } from '@/features/scenarios/outcome-labels';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import type { SeasonReport } from './select-season-report';

/** The report's key figures and omissions, for the farmer to check before sharing it. */
export function ReportPreview({ report: { totals, summaries, farm } }: { report: SeasonReport }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRand, formatHectares, formatPercent } = formatter;
  const shortfallText = describeShortfall(totals, t, formatter);
  const incompletePlan = summaries.find((summary) => !isPlanComplete(summary))?.plan;
  return (
    <>
      <ProfitGradientCard
        label={t('scenarios.profitBeforeOverheads')}
        profit={totals.profit}
        caption={joinDetails(t('summary.planCount', { count: totals.planCount }), formatHectares(totals.hectares))}
        testID="report-profit"
      >
        <GradientFigures
          figures={[
            { label: t('terms.figures.directCosts'), value: formatRand(totals.totalCost), testID: 'report-cost' },
            {
              label: t('terms.figures.marketed'),
              value: formatPercent(totals.percentMarketed),
              testID: 'report-marketed',
            },
          ]}
        />
        {shortfallText !== null && <Notice tone="warning" message={shortfallText} />}
      </ProfitGradientCard>
      {farm && <FieldMessage hint={t('reports.overheadsHint')} />}
      {incompletePlan && (
        <Notice
          tone="warning"
          title={t('reports.incomplete', { count: totals.incompletePlanCount })}
          message={t('reports.incompleteMessage', { count: totals.incompletePlanCount })}
          onPress={() => router.navigate(`/plan/${incompletePlan.id}?tab=budget`)}
        />
      )}
    </>
  );
}

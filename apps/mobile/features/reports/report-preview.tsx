import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { MetricTiles } from '@/components/metric-tiles';
import { Notice } from '@/components/notice';
import { getProfitColor } from '@/components/profit-color';
import { Text } from '@/components/text';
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
  const incompletePlan = summaries.find(({ projection }) => !projection.isComplete)?.plan;
  return (
    <>
      <Card testID="report-preview">
        <View>
          <Text variant="label" color="onSurfaceVariant">
            {t('scenarios.profitBeforeOverheads')}
          </Text>
          <Amount variant="headline" color={getProfitColor(totals.profit, 'primary')}>
            {formatRand(totals.profit)}
          </Amount>
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails(t('summary.planCount', { count: totals.planCount }), formatHectares(totals.hectares))}
          </Text>
        </View>
        <MetricTiles
          metrics={[
            { label: t('terms.figures.directCosts'), value: formatRand(totals.totalCost), tone: 'neutral' },
            { label: t('terms.figures.marketed'), value: formatPercent(totals.percentMarketed), tone: 'info' },
          ]}
        />
        {shortfallText !== null && <Notice tone="warning" message={shortfallText} />}
        {farm && (
          <Text variant="caption" color="onSurfaceVariant">
            {t('reports.overheadsHint')}
          </Text>
        )}
      </Card>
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

import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MetricTiles, type Metric } from '@/components/metric-tiles';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import type { Portfolio } from '@/domain/portfolio';
import { describeShortfall, describeUnpricedTonnes } from '@/features/scenarios/outcome-labels';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

const SCENARIOS = [
  { name: 'pessimistic', profitTone: 'neutral' },
  { name: 'optimistic', profitTone: 'info' },
] as const;

export function OutlookSection({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const metrics = SCENARIOS.map(({ name, profitTone }): Metric & { warning: string } => {
    const totals = portfolio[name];
    return {
      label: t(`terms.scenarios.${name}`),
      value: formatter.formatRand(totals.profit),
      tone: totals.profit?.lt(0) ? 'error' : profitTone,
      testID: `dashboard-${name}`,
      warning: joinDetails(describeShortfall(totals, t, formatter), describeUnpricedTonnes(totals, t, formatter)),
    };
  });

  return (
    <>
      <SectionHeader title={t('dashboard.outlook.title')} />
      <RowCard>
        <View style={styles.figures}>
          <MetricTiles metrics={metrics} />
          {metrics
            .filter(({ warning }) => warning !== '')
            .map(({ label, warning }) => (
              <Notice key={label} tone="warning" title={label} message={warning} testID="dashboard-outlook-warning" />
            ))}
        </View>
        <ListRow
          leading={<IconTile icon={SlidersHorizontal} />}
          title={t('whatIf.title')}
          subtitle={t('dashboard.outlook.whatIfDescription')}
          hasChevron
          onPress={() => router.navigate('/what-if')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

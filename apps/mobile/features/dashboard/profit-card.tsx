import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarketedBar } from '@/components/marketed-bar';
import { Notice } from '@/components/notice';
import { GradientFigures, ProfitGradientCard } from '@/components/profit-gradient-card';
import { Text } from '@/components/text';
import type { Portfolio } from '@/domain/portfolio';
import { describeProfitScope, describeShortfall } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

export function ProfitCard({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRand, formatTonnes, formatPercent } = formatter;
  const { profit, totalCost, percentMarketed } = portfolio;
  const marketed = formatTonnes(portfolio.marketedTonnes);
  const expected = formatTonnes(portfolio.productionTonnes);
  const shortfall = describeShortfall(portfolio, t, formatter);

  return (
    <ProfitGradientCard
      label={t('terms.figures.projectedProfit')}
      profit={profit}
      caption={describeProfitScope(portfolio.incompletePlanCount, t)}
      testID="dashboard-profit"
    >
      {shortfall && <Notice tone="warning" message={shortfall} />}
      <GradientFigures
        figures={[
          { label: t('terms.figures.directCosts'), value: formatRand(totalCost), testID: 'dashboard-cost' },
          { label: t('terms.figures.expectedHarvest'), value: expected, testID: 'dashboard-tonnes' },
        ]}
      />
      <View>
        <View style={styles.row}>
          <Text variant="label" color="onGradient">
            {t('dashboard.marketed', { tonnes: marketed })}
          </Text>
          <Text variant="label" color="onGradient" testID="dashboard-percent-marketed">
            {formatPercent(percentMarketed)}
          </Text>
        </View>
        <MarketedBar
          label={t('dashboard.marketedBar', { marketed, expected })}
          percent={percentMarketed?.toNumber() ?? 0}
          color="gradientAccent"
          trackColor="gradientTrack"
        />
      </View>
    </ProfitGradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});

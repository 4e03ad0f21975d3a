import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { GradientCard } from '@/components/gradient-card';
import { MarketedBar } from '@/components/marketed-bar';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Portfolio } from '@/domain/portfolio';
import { describeProfitScope, describeShortfall } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function ProfitCard({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const { formatRand, formatTonnes, formatPercent } = formatter;
  const { profit, percentMarketed } = portfolio;
  const marketed = formatTonnes(portfolio.marketedTonnes);
  const expected = formatTonnes(portfolio.productionTonnes);
  const shortfall = describeShortfall(portfolio, t, formatter);

  return (
    <GradientCard gradient={profit?.lt(0) ? 'loss' : 'profit'}>
      <Text variant="label" color="onGradient">
        {t('terms.figures.projectedProfit')}
      </Text>
      <Amount variant="display" color="onGradient" testID="dashboard-profit">
        {formatRand(profit)}
      </Amount>
      <Text variant="caption" color="onGradient">
        {describeProfitScope(portfolio.incompletePlanCount, t)}
      </Text>
      <View style={[styles.details, { borderColor: colors.gradientTrack }]}>
        {shortfall && <Notice tone="warning" message={shortfall} />}
        <View style={styles.row}>
          <Figure
            label={t('terms.figures.directCosts')}
            value={formatRand(portfolio.totalCost)}
            testID="dashboard-cost"
          />
          <Figure label={t('terms.figures.expectedHarvest')} value={expected} testID="dashboard-tonnes" />
        </View>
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
      </View>
    </GradientCard>
  );
}

function Figure({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View style={styles.figure}>
      <Text variant="caption" color="onGradient">
        {label}
      </Text>
      <Amount color="onGradient" testID={testID}>
        {value}
      </Amount>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, marginTop: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  figure: { minWidth: '48%', maxWidth: '100%' },
});

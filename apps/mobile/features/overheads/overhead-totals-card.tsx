import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { GradientCard } from '@/components/gradient-card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Portfolio } from '@/domain/portfolio';
import { describeShortfall } from '@/features/scenarios/outcome-labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function OverheadTotalsCard({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const { formatRand } = formatter;
  const shortfall = describeShortfall(portfolio, t, formatter);
  const { profit, overheadTotal, profitAfterOverheads, incompletePlanCount } = portfolio;
  const operands = [
    { label: t('terms.figures.projectedProfit'), amount: profit, testID: 'profit-before-overheads' },
    { label: t('overheads.total'), amount: overheadTotal, testID: 'overhead-total' },
  ];
  return (
    <GradientCard gradient={profitAfterOverheads?.lt(0) ? 'loss' : 'profit'}>
      <Text variant="label" color="onGradient">
        {t('dashboard.profitAfterOverheads')}
      </Text>
      <Amount variant="display" color="onGradient" testID="overheads-net-profit">
        {formatRand(profitAfterOverheads)}
      </Amount>
      {(profit === null || incompletePlanCount > 0) && (
        <Text variant="caption" color="onGradient">
          {profit === null
            ? t('overheads.noCompletePlan')
            : t('overheads.excludedPlans', { count: incompletePlanCount })}
        </Text>
      )}
      <View style={[styles.operands, { borderColor: colors.gradientTrack }]}>
        {operands.map(({ label, amount, testID }) => (
          <View key={testID} style={styles.operand}>
            <Text variant="caption" color="onGradient">
              {label}
            </Text>
            <Amount color="onGradient" testID={testID}>
              {formatRand(amount)}
            </Amount>
          </View>
        ))}
      </View>
      {shortfall && (
        <View style={styles.shortfall}>
          <Notice tone="warning" title={t('dashboard.beforeOverheads')} message={shortfall} />
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  operands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  shortfall: { marginTop: spacing.md },
  operand: { flexGrow: 1 },
});

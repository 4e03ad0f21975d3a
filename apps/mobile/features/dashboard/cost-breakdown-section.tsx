import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { LegendDot, StackedBar } from '@/components/stacked-bar';
import { Text } from '@/components/text';
import { useIsTextLarge } from '@/components/use-is-text-large';
import type { CostBreakdownItem } from '@/domain/cost-breakdown';
import { getCategoryCostName } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { costCategoryColors } from '@/theme/subject-colors';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useCollapsedList } from './use-collapsed-list';

const COLLAPSED_ROW_COUNT = 7;

export function CostBreakdownSection({ items }: { items: CostBreakdownItem[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  const { formatRand, formatPercent } = useFormatter();
  const segments = items.map((item) => ({
    ...item,
    name: getCategoryCostName(item, t),
    value: item.percent?.toNumber() ?? 0,
    percentText: formatPercent(item.percent),
    color: item.category === 'combined' ? colors.chartComparison : costCategoryColors[item.category],
  }));
  const { visibleItems, toggleAction } = useCollapsedList(segments, COLLAPSED_ROW_COUNT);
  if (items.length === 0) return null;
  if (items.every(({ category }) => category === 'combined')) {
    return <Notice tone="info" icon={ChartPie} message={t('dashboard.costs.itemiseHint')} />;
  }

  return (
    <>
      <SectionHeader title={t('dashboard.costs.title')} action={toggleAction} />
      <Card>
        <StackedBar
          label={segments.map(({ name, percentText }) => `${name} ${percentText}`).join(', ')}
          segments={segments}
        />
        {visibleItems.map(({ key, name, color, amount, percentText }) => (
          <View key={key} accessible style={styles.row} testID="cost-breakdown-row">
            <LegendDot color={color} />
            <View style={[styles.texts, !isTextLarge && styles.row]}>
              <Text variant="bodySmall" numberOfLines={2} style={!isTextLarge && styles.name}>
                {name}
              </Text>
              <Amount variant="label" align={isTextLarge ? 'left' : 'right'}>
                {formatRand(amount)}
              </Amount>
            </View>
            <Text variant="caption" color="onSurfaceVariant" align="right" style={styles.percent}>
              {percentText}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  name: { flex: 1, minWidth: '42%' },
  percent: { minWidth: 28, flexShrink: 0 },
});

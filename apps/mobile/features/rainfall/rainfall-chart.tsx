import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { LegendDot } from '@/components/stacked-bar';
import { Text } from '@/components/text';
import type { RainfallComparison } from '@/domain/rainfall-comparison';
import { useFormatter } from '@/i18n/use-formatter';
import { chartColors } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 3;
/** Fits twelve months at 320 dp. */
const MIN_COLUMN_WIDTH = 20;
/** A narrower column shows only the initial of its month. */
const MONTH_NAME_WIDTH = 26;
/** The padding of the page and the card, on both sides. */
const HORIZONTAL_PADDING = 2 * (spacing.screenPadding + spacing.lg);
/** From this amount a bar's label is rounded to whole millimetres, to fit its column. */
const ROUNDED_LABEL_MIN_MM = 10;

export function RainfallChart({ seasonLabel, comparison }: { seasonLabel: string; comparison: RainfallComparison }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const { formatDecimal, formatLongMonth, formatMillimetres, formatMonthName } = useFormatter();
  const { months, previousTotalMm, previousSeason } = comparison;
  const hasRainfall = months.some(({ mm }) => mm > 0);
  const hasPreviousRainfall = previousTotalMm > 0;
  const previousLabel = previousSeason?.label ?? t('rainfall.chart.yearBefore');
  const maxMm = Math.max(...months.flatMap(({ mm, previousMm }) => [mm, previousMm]));
  const fitsMonthNames = months.length * MONTH_NAME_WIDTH * fontScale <= width - HORIZONTAL_PADDING;
  const getBarHeight = (mm: number) => (mm === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (mm / maxMm) * MAX_BAR_HEIGHT));

  const monthDescriptions = months.map(({ month, mm, previousMm }) =>
    t(hasPreviousRainfall ? 'rainfall.chart.comparedMonth' : 'rainfall.chart.month', {
      month: formatLongMonth(month),
      amount: formatMillimetres(mm),
      previousAmount: formatMillimetres(previousMm),
      previousSeason: previousLabel,
    }),
  );

  return (
    <Card>
      <SectionHeader
        title={t('rainfall.chart.title')}
        trailing={
          <View style={styles.legend}>
            <LegendItem color={chartColors.blue} label={seasonLabel} />
            {hasPreviousRainfall && <LegendItem color={colors.chartComparison} label={previousLabel} />}
          </View>
        }
      />
      <View
        accessible
        role="img"
        aria-label={t('rainfall.chart.description', { season: seasonLabel, months: monthDescriptions.join(' ') })}
      >
        <ScrollView horizontal alwaysBounceHorizontal={false} persistentScrollbar contentContainerStyle={styles.plot}>
          {months.map(({ month, mm, previousMm }) => (
            <View key={month} style={[styles.column, { width: MIN_COLUMN_WIDTH * fontScale }]}>
              <View style={styles.bars}>
                <View style={hasRainfall && styles.currentSeries}>
                  {mm > 0 && (
                    <Text variant="captionStrong" align="center" style={styles.valueLabel}>
                      {formatDecimal(mm, mm >= ROUNDED_LABEL_MIN_MM ? 0 : undefined)}
                    </Text>
                  )}
                  <View style={[styles.bar, { height: getBarHeight(mm), backgroundColor: chartColors.blue }]} />
                </View>
                {hasPreviousRainfall && (
                  <View
                    style={[
                      styles.bar,
                      styles.previousSeries,
                      { height: getBarHeight(previousMm), backgroundColor: colors.chartComparison },
                    ]}
                  />
                )}
              </View>
              <Text variant="caption" color="onSurfaceVariant" align="center">
                {fitsMonthNames ? formatMonthName(month) : formatMonthName(month).charAt(0)}
              </Text>
            </View>
          ))}
        </ScrollView>
      </View>
      {hasPreviousRainfall && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('rainfall.chart.previousTotal', { season: previousLabel, amount: formatMillimetres(previousTotalMm) })}
        </Text>
      )}
    </Card>
  );
}

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.legendItem}>
      <LegendDot color={color} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
  plot: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1, gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  // Above the previous season's bar, which its label can overlap.
  currentSeries: { width: '46%', zIndex: 1 },
  previousSeries: { width: '23%' },
  bar: { borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  valueLabel: { marginHorizontal: -spacing.md },
});

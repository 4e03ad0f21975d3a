import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '@/domain/formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Amount } from './amount';
import { Text } from './text';
import { useIsTextLarge } from './use-is-text-large';

export interface ComparisonRow {
  label: string;
  currentValue: string;
  newValue: string;
  isCurrentLoss?: boolean;
  isNewLoss?: boolean;
}

/** A row of two profits, in which a loss is coloured. */
export function buildProfitRow(
  label: string,
  currentProfit: Big | null,
  newProfit: Big | null,
  { formatRand }: Formatter,
): ComparisonRow {
  return {
    label,
    currentValue: formatRand(currentProfit),
    newValue: formatRand(newProfit),
    isCurrentLoss: currentProfit?.lt(0),
    isNewLoss: newProfit?.lt(0),
  };
}

/** Shows figures before and after a change that awaits confirmation. */
export function ComparisonTable({ rows }: { rows: ComparisonRow[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsTextLarge();
  const cellStyle = [styles.cell, isStacked && styles.stackedCell];
  const header: ComparisonRow = {
    label: '',
    currentValue: t('common.comparison.current'),
    newValue: t('common.comparison.new'),
  };
  return (
    <View testID="comparison-table">
      {[header, ...rows].map((row, index) => (
        <View
          key={row.label}
          accessible
          style={[
            styles.row,
            isStacked && styles.stackedRow,
            index > 0 && styles.divided,
            { borderColor: colors.outlineVariant },
          ]}
        >
          <Text variant="bodySmall" color="onSurfaceVariant" style={isStacked ? styles.stackedLabel : styles.label}>
            {row.label}
          </Text>
          <View style={cellStyle}>
            <Amount variant="label" align="right" color={row.isCurrentLoss ? 'error' : 'onSurface'}>
              {row.currentValue}
            </Amount>
          </View>
          <View
            style={[cellStyle, { backgroundColor: row.isNewLoss ? colors.errorContainer : colors.primaryContainer }]}
          >
            <Amount variant="label" align="right" color={row.isNewLoss ? 'onErrorContainer' : 'onPrimaryContainer'}>
              {row.newValue}
            </Amount>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row' },
  divided: { borderTopWidth: 1 },
  label: { width: '30%', alignSelf: 'center', paddingVertical: spacing.xs },
  cell: { width: '35%', justifyContent: 'center', paddingHorizontal: spacing.sm },
  stackedRow: { flexWrap: 'wrap', paddingBottom: spacing.sm },
  stackedLabel: { width: '100%', paddingVertical: spacing.xs },
  stackedCell: { flexGrow: 1, paddingVertical: spacing.xs, borderRadius: spacing.sm },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '@/components/amount';
import { getProfitColor } from '@/components/profit-color';
import { Text } from '@/components/text';
import type { Projection } from '@/domain/projection';
import { SENSITIVITY_CENTRE_INDEX, type SensitivityGrid } from '@/domain/sensitivity';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { describeShortfall } from './outcome-labels';
import { ScrollableTable, StickyLabel } from './scrollable-table';
import { SensitivityCell } from './sensitivity-cell';

export type GridFigure = 'profit' | 'profitPerHa';

const CELL_GAP = 3;
const YIELD_AXIS_WIDTH = 30;

export function SensitivityTable({ grid, figure }: { grid: SensitivityGrid; figure: GridFigure }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const { formatDecimal, formatCompactAmount } = formatter;
  const formatExactAmount = figure === 'profit' ? formatter.formatRand : formatter.formatRandPerHectare;
  const axisStyle = { width: YIELD_AXIS_WIDTH * useWindowDimensions().fontScale };
  const [selection, setSelection] = useState({
    yieldIndex: SENSITIVITY_CENTRE_INDEX,
    priceIndex: SENSITIVITY_CENTRE_INDEX,
  });
  const selectedCell = grid.cells[selection.yieldIndex]?.[selection.priceIndex];
  const amounts = grid.cells.flat().map((cell) => cell[figure]);
  const maxAmount = Math.max(1, ...amounts.map((amount) => amount?.toNumber() ?? 0));

  function describeAssumptions({ yieldPerHa, pricePerTonne }: Projection): string {
    return t('scenarios.grid.cell', {
      yieldPerHa: formatter.formatYield(yieldPerHa),
      price: formatter.formatRandPerTonne(pricePerTonne),
    });
  }

  function renderCell(cell: Projection, yieldIndex: number, priceIndex: number) {
    const amount = cell[figure];
    return (
      <SensitivityCell
        key={priceIndex}
        text={formatCompactAmount(amount)}
        label={joinDetails(
          `${describeAssumptions(cell)}: ${formatExactAmount(amount)}`,
          describeShortfall(cell, t, formatter),
        )}
        isLoss={amount?.lt(0) ?? false}
        intensity={(amount?.toNumber() ?? 0) / maxAmount}
        hasShortfall={cell.hasShortfall}
        isSelected={cell === selectedCell}
        onPress={() => setSelection({ yieldIndex, priceIndex })}
      />
    );
  }

  return (
    <>
      <ScrollableTable
        columnCount={grid.prices.length}
        cellTexts={amounts.map(formatCompactAmount)}
        reservedWidth={axisStyle.width + grid.prices.length * CELL_GAP}
      >
        <View role="radiogroup" aria-label={t('scenarios.grid.title')} style={styles.rows}>
          <View style={styles.row}>
            <StickyLabel style={axisStyle}>
              <AxisLabel text={t('terms.units.tonnesPerHectare')} />
            </StickyLabel>
            {grid.prices.map((price, priceIndex) => (
              <View key={priceIndex} style={styles.priceLabel}>
                <AxisLabel text={formatDecimal(price, 0)} />
              </View>
            ))}
          </View>
          {grid.cells.map((cells, yieldIndex) => (
            <View key={yieldIndex} style={styles.row}>
              <StickyLabel style={axisStyle}>
                <AxisLabel text={formatDecimal(grid.yields[yieldIndex], 2)} />
              </StickyLabel>
              {cells.map((cell, priceIndex) => renderCell(cell, yieldIndex, priceIndex))}
            </View>
          ))}
        </View>
      </ScrollableTable>
      {selectedCell && (
        <View accessible style={[styles.selection, { backgroundColor: colors.surfaceVariant }]}>
          <Text variant="caption" style={styles.assumptions}>
            {describeAssumptions(selectedCell)}
          </Text>
          <Amount align="right" color={getProfitColor(selectedCell[figure])} testID="grid-selected-amount">
            {formatExactAmount(selectedCell[figure])}
          </Amount>
          {selectedCell.hasShortfall && (
            <Text variant="captionStrong" color="onWarningContainer" style={styles.shortfall}>
              {describeShortfall(selectedCell, t, formatter)}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Amount variant="captionStrong" color="onSurfaceVariant" align="center">
      {text}
    </Amount>
  );
}

const styles = StyleSheet.create({
  rows: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  priceLabel: { flex: 1, paddingVertical: 2 },
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  assumptions: { flexGrow: 1, flexBasis: '40%' },
  shortfall: { width: '100%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/amount';
import { Card } from '@/components/card';
import { getProfitColor } from '@/components/profit-color';
import { Text } from '@/components/text';
import type { Projection } from '@/domain/projection';
import { SCENARIO_NAMES, type ScenarioName } from '@/domain/scenarios';
import { useFormatter } from '@/i18n/use-formatter';
import { tones } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { listScenarioRows } from './scenario-rows';
import { CellText, ScrollableTable, StickyLabel } from './scrollable-table';

const SCENARIO_TONES = { pessimistic: tones.error, expected: tones.primary, optimistic: tones.info };
const COLUMN_GAP = 6;

export function ScenarioTable({ scenarios }: { scenarios: Record<ScenarioName, Projection> }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const rows = listScenarioRows(Object.values(scenarios), t, formatter).map(({ figure, label, formatValue }) => ({
    figure,
    label,
    cells: SCENARIO_NAMES.map((name) => {
      const value = scenarios[name][figure];
      return { name, text: formatValue(value), color: getProfitColor(value) };
    }),
  }));

  return (
    <Card style={styles.card}>
      <ScrollableTable
        columnCount={SCENARIO_NAMES.length}
        cellTexts={rows.flatMap(({ cells }) => cells.map(({ text }) => text))}
        reservedWidth={2 * COLUMN_GAP}
      >
        <View style={[styles.cells, styles.header]}>
          {SCENARIO_NAMES.map((name) => {
            const { container, content } = SCENARIO_TONES[name];
            return (
              <View key={name} accessible style={[styles.cell, styles.tile, { backgroundColor: colors[container] }]}>
                <Amount variant="caption" color={content}>
                  {t(`terms.scenarios.${name}`)}
                </Amount>
                <Amount color={content}>{formatter.formatYield(scenarios[name].yieldPerHa)}</Amount>
              </View>
            );
          })}
        </View>
        {rows.map(({ figure, label, cells }, rowIndex) => (
          <View
            key={figure}
            style={[styles.row, rowIndex > 0 && styles.divided, { borderColor: colors.outlineVariant }]}
          >
            <StickyLabel>
              <Text variant="caption" color="onSurfaceVariant">
                {label}
              </Text>
            </StickyLabel>
            <View style={styles.cells}>
              {cells.map(({ name, text, color }) => (
                <View
                  key={name}
                  accessible
                  role="group"
                  aria-label={`${label}, ${t(`terms.scenarios.${name}`)}: ${text}`}
                  style={styles.cell}
                >
                  <CellText align="right" color={color} testID={`scenario-${figure}`}>
                    {text}
                  </CellText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ScrollableTable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.sm },
  header: { marginBottom: spacing.xs },
  tile: { padding: spacing.sm, borderRadius: radius.tile },
  row: { gap: 2, paddingVertical: 9 },
  divided: { borderTopWidth: 1 },
  cells: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '@/components/amount';
import { estimateTextWidth } from '@/components/estimate-text-width';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { PlanTotals } from '@/domain/plan-totals';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing, typography } from '@/theme/tokens';
import { buildMatrixCells, MATRIX_ROWS } from './matrix-cells';

interface MatrixColumnProps {
  title: string;
  subtitles: string[];
  totals: PlanTotals;
  /** Absent for the totals column. */
  onPress?: () => void;
}

/** Fits a crop's name on one line. */
const MIN_CONTENT_WIDTH = 88;
/** Labels and columns scroll separately, so rows have fixed heights, given at a font scale of 1. */
const HEADER_HEIGHT = 68;
const ROW_HEIGHT = 44;

export function MatrixColumn({ title, subtitles, totals, onPress }: MatrixColumnProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isTotal = !onPress;
  const cells = buildMatrixCells(totals, isTotal, t, useFormatter());
  const textWidths = Object.values(cells).map(({ text }) => estimateTextWidth(text, typography.label.fontSize));
  const contentWidth = Math.max(MIN_CONTENT_WIDTH, ...textWidths) * fontScale;
  // Half the window fits beside the row labels, so a whole column is visible with large text too.
  const width = Math.min(contentWidth + 2 * spacing.sm, windowWidth / 2);
  const cellLabels = MATRIX_ROWS.map(({ name, labelKey }) =>
    joinDetails(`${t(labelKey)} ${cells[name].text}`, cells[name].warning),
  );
  const label = [title, ...subtitles, ...cellLabels].join(', ');

  const content = (
    <>
      <View style={[styles.cell, styles.header, { height: HEADER_HEIGHT * fontScale }]}>
        <Text variant="label" color={isTotal ? 'onPrimaryContainer' : 'onSurface'} align="right" numberOfLines={1}>
          {title}
        </Text>
        {subtitles.map((subtitle, index) => (
          <Text key={index} variant="caption" color="onSurfaceVariant" align="right" numberOfLines={1}>
            {subtitle}
          </Text>
        ))}
      </View>
      {MATRIX_ROWS.map(({ name }) => {
        const { text, color, warning } = cells[name];
        return (
          <RowCell key={name}>
            <Amount variant="label" color={color} align="right" testID={`matrix-${isTotal ? 'total' : 'plan'}-${name}`}>
              {text}
            </Amount>
            {warning && (
              <Amount variant="caption" color="onWarningContainer" align="right">
                {warning}
              </Amount>
            )}
          </RowCell>
        );
      })}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={{ width }}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={{ width, backgroundColor: colors.primaryContainer }}>
      {content}
    </View>
  );
}

/** Hidden from screen readers, because each column's label names its rows. */
export function MatrixRowLabels() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden testID="matrix-row-labels" style={{ paddingTop: HEADER_HEIGHT * fontScale }}>
      {MATRIX_ROWS.map(({ name, labelKey }) => (
        <RowCell key={name}>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.rowLabel}>
            {t(labelKey)}
          </Text>
        </RowCell>
      ))}
    </View>
  );
}

function RowCell({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.cell, styles.rowCell, { height: ROW_HEIGHT * fontScale, borderColor: colors.outlineVariant }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.sm },
  header: { paddingTop: 10 },
  rowCell: { justifyContent: 'center', borderTopWidth: 1 },
  rowLabel: { paddingLeft: 6 },
});

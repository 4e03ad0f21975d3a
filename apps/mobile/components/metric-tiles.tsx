import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing, typography } from '@/theme/tokens';
import { Amount } from './amount';
import { estimateTextWidth } from './estimate-text-width';
import { Text } from './text';

export interface Metric {
  label: string;
  value: string;
  tone: Tone;
  testID?: string;
}

const TILE_GAP = 6;
const MIN_FONT_SIZE = 11;
/** A label usually fits two lines at this fraction of its one-line width. */
const TWO_LINE_WIDTH_RATIO = 0.6;
/** The padding of the page and a card, and the card's border, on both sides. */
const ROW_INSET = 2 * (spacing.screenPadding + spacing.lg + 1);
const TILE_SIZES = [
  { variant: 'bodyStrong', padding: 10 },
  { variant: 'label', padding: spacing.sm },
] as const;

function estimateTileWidths(metrics: Metric[], valueFontSize: number, padding: number, fontScale: number): number[] {
  return metrics.map(({ label, value }) => {
    const wordWidths = label.split(' ').map((word) => estimateTextWidth(word, MIN_FONT_SIZE * fontScale));
    const twoLineWidth = estimateTextWidth(label, MIN_FONT_SIZE * fontScale) * TWO_LINE_WIDTH_RATIO;
    return Math.max(estimateTextWidth(value, valueFontSize * fontScale), twoLineWidth, ...wordWidths) + 2 * padding;
  });
}

/** Selects the largest size at which all tiles fit one row. If none does, each value scales down and then wraps. */
function getTileLayout(metrics: Metric[], windowWidth: number, fontScale: number) {
  const availableWidth = windowWidth - ROW_INSET - TILE_GAP * (metrics.length - 1);
  for (const size of TILE_SIZES) {
    const widths = estimateTileWidths(metrics, typography[size.variant].fontSize, size.padding, fontScale);
    const maxWidth = Math.max(...widths);
    if (maxWidth * widths.length <= availableWidth) return { ...size, widths: widths.fill(maxWidth) };
    if (widths.reduce((total, width) => total + width, 0) <= availableWidth) return { ...size, widths };
  }
  const [size] = TILE_SIZES;
  return { ...size, widths: estimateTileWidths(metrics, MIN_FONT_SIZE, size.padding, fontScale) };
}

/** A row of tinted figures. */
export function MetricTiles({ metrics }: { metrics: Metric[] }) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const { variant, padding, widths } = getTileLayout(metrics, width, fontScale);
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, tone, testID }, index) => {
        const { container, content } = tones[tone];
        // Not minWidth: Yoga would then stretch each wrapped tile to the height of all rows.
        const sizeStyle = { flexBasis: widths[index], paddingHorizontal: padding };
        return (
          <View key={label} style={[styles.tile, sizeStyle, { backgroundColor: colors[container] }]}>
            <Text variant="caption" color={content}>
              {label}
            </Text>
            <Amount variant={variant} color={content} testID={testID}>
              {value}
            </Amount>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
});

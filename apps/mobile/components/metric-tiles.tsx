import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Amount } from './amount';
import { estimateTextWidth } from './estimate-text-width';
import { Text } from './text';

export interface Metric {
  label: string;
  value: string;
  tone: Tone;
  testID?: string;
}

const TILE_PADDING = 10;
const MIN_VALUE_FONT_SIZE = 11;

/** A row of tinted figures. Tiles wrap to a new row before a value would scale below a readable size. */
export function MetricTiles({ metrics }: { metrics: Metric[] }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, tone, testID }) => {
        const { container, content } = tones[tone];
        const unbreakableTexts = [value, ...label.split(' ')];
        const textWidths = unbreakableTexts.map((text) => estimateTextWidth(text, MIN_VALUE_FONT_SIZE * fontScale));
        // Not minWidth: Yoga would then stretch each wrapped tile to the height of all rows.
        const flexBasis = Math.max(...textWidths) + 2 * TILE_PADDING;
        return (
          <View key={label} style={[styles.tile, { flexBasis, backgroundColor: colors[container] }]}>
            <Text variant="caption" color={content}>
              {label}
            </Text>
            <Amount color={content} testID={testID}>
              {value}
            </Amount>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
});

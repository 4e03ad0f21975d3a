import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';

interface StackedBarProps {
  /** The text equivalent of the bar. */
  label: string;
  segments: { key: string; value: number; color: string }[];
}

export function StackedBar({ label, segments }: StackedBarProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ key, value, color }) => (
          <View key={key} style={[styles.segment, { flexGrow: value, backgroundColor: color }]} />
        ))}
    </View>
  );
}

/** The legend marker of a chart series. */
export function LegendDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: radius.full, overflow: 'hidden' },
  segment: { minWidth: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});

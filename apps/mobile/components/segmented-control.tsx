import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, spacing } from '@/theme/tokens';
import type { Option } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { track: 'surface', thumb: 'primary', selectedText: 'onPrimary' },
  subtle: { track: 'surfaceVariant', thumb: 'surfaceRaised', selectedText: 'primary' },
} as const;

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Divides the track equally instead of by label length. The track needs a width from its parent. */
  hasEqualSegments?: boolean;
  /** Fits the track to its labels. Set it inside a row, where Yoga gives growing segments the row's whole width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'primary',
  hasEqualSegments,
  isCompact,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  const { track, thumb, selectedText } = VARIANT_COLORS[variant];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track], borderColor: colors.outlineVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 5, bottom: 5 }}
            style={[
              styles.segment,
              !isCompact && styles.growingSegment,
              options.length > 3 && styles.narrowSegment,
              hasEqualSegments && styles.equalSegment,
              isSelected && { backgroundColor: colors[thumb] },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? selectedText : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderWidth: 1, borderRadius: 19 },
  segment: { minHeight: 38, justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: 15 },
  growingSegment: { flexGrow: 1 },
  equalSegment: { flexBasis: 0 },
  narrowSegment: { paddingHorizontal: spacing.xs },
});

import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface ChipContentProps {
  label: string;
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The pill without press handling, shared by chips and dropdown anchors. */
export function ChipContent({ label, isSelected, leading, trailing }: ChipContentProps) {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  return (
    <View style={[styles.content, { backgroundColor, borderColor: colors.outlineVariant }]}>
      {leading}
      <Text
        variant="label"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={styles.chip}
    >
      <ChipContent
        label={label}
        isSelected={isSelected}
        leading={
          isSelected && (
            <View>
              <Check size={15} color={colors.onPrimaryContainer} />
            </View>
          )
        }
      />
    </Touchable>
  );
}

interface ChipGroupProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Scrolls sideways to the screen's edges instead of wrapping. */
  isScrollable?: boolean;
  /** Follows the last option. */
  trailing?: ReactNode;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  trailing,
}: ChipGroupProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  // A chip widens for its check mark, so each selection fires a layout event.
  function centreChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const centreX = spacing.screenPadding + layout.x + layout.width / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centreX - windowWidth / 2) });
  }

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrapping]}>
      {options.map((option) => (
        <View key={option.value} onLayout={(event) => option.value === value && centreChip(event)}>
          <Chip label={option.label} isSelected={option.value === value} onPress={() => onChange(option.value)} />
        </View>
      ))}
      {trailing}
    </View>
  );
  if (!isScrollable) return group;
  // The key centres the selected chip again after the window is resized.
  return (
    <ChipScrollView key={windowWidth} ref={scrollViewRef}>
      {group}
    </ChipScrollView>
  );
}

/** A row of chips inside a page's padding that scrolls sideways to the screen's edges. */
export function ChipScrollView({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260, borderRadius: radius.full },
  content: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenPadding, marginVertical: -spacing.xs },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.xs },
});

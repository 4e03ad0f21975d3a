import { createContext, use, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { estimateTextWidth } from '@/components/estimate-text-width';
import { useAppTheme } from '@/theme/theme';

interface ScrollableTableProps {
  columnCount: number;
  cellTexts: string[];
  /** The width that gaps, padding and row labels take. */
  reservedWidth: number;
  children: ReactNode;
}

const MIN_CELL_FONT_SIZE = 10;

const ScrollOffsetContext = createContext(new Animated.Value(0));

/** Fills its container, and scrolls sideways once `cellTexts` would scale below a readable size. */
export function ScrollableTable({ columnCount, cellTexts, reservedWidth, children }: ScrollableTableProps) {
  const { fontScale } = useWindowDimensions();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const columnWidth = Math.max(...cellTexts.map((text) => estimateTextWidth(text, MIN_CELL_FONT_SIZE * fontScale)));
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], { useNativeDriver: true })}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, { width: columnCount * columnWidth + reservedWidth }]}>
        <ScrollOffsetContext value={scrollOffset}>{children}</ScrollOffsetContext>
      </View>
    </Animated.ScrollView>
  );
}

/** A row label that keeps its position while its ScrollableTable scrolls. */
export function StickyLabel({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { colors } = useAppTheme();
  const transform = [{ translateX: use(ScrollOffsetContext) }];
  return (
    <Animated.View style={[styles.label, style, { backgroundColor: colors.surface, transform }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  label: { zIndex: 1, justifyContent: 'center' },
});

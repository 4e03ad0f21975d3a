import { createContext, use, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { estimateTextWidth } from '@/components/estimate-text-width';
import { Text, type TextProps } from '@/components/text';
import { useAppTheme } from '@/theme/theme';
import { typography } from '@/theme/tokens';

interface ScrollableTableProps {
  columnCount: number;
  cellTexts: string[];
  /** The width that gaps and row labels take. */
  reservedWidth: number;
  children: ReactNode;
}

const CELL_PADDING = 3;
const FULL_FONT_SIZE = typography.label.fontSize;
const FONT_SIZES = [FULL_FONT_SIZE, 12, 11, 10];
/** Above the smallest size, so that a table overflows by more than a last digit, which could go unnoticed. */
const SCROLLING_FONT_SIZE = 11;

const ScrollOffsetContext = createContext(new Animated.Value(0));
const FontSizeContext = createContext<number>(FULL_FONT_SIZE);

/** Gives all cells the largest font size at which the columns fit. When none fits, it scrolls sideways. */
export function ScrollableTable({ columnCount, cellTexts, reservedWidth, children }: ScrollableTableProps) {
  const { fontScale } = useWindowDimensions();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [viewportWidth, setViewportWidth] = useState(Infinity);

  function getTableWidth(fontSize: number): number {
    const textWidth = Math.max(...cellTexts.map((text) => estimateTextWidth(text, fontSize * fontScale)));
    return columnCount * (textWidth + CELL_PADDING) + reservedWidth;
  }

  const fontSize = FONT_SIZES.find((size) => getTableWidth(size) <= viewportWidth) ?? SCROLLING_FONT_SIZE;
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], { useNativeDriver: true })}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, { width: getTableWidth(fontSize) }]}>
        <ScrollOffsetContext value={scrollOffset}>
          <FontSizeContext value={fontSize}>{children}</FontSizeContext>
        </ScrollOffsetContext>
      </View>
    </Animated.ScrollView>
  );
}

/** One of the `cellTexts` of a ScrollableTable. */
export function CellText(props: Pick<TextProps, 'color' | 'align' | 'testID' | 'children'>) {
  return <Text {...props} variant="label" numberOfLines={1} style={{ fontSize: use(FontSizeContext) }} />;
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

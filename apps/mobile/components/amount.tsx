import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { typography } from '@/theme/tokens';
import { estimateTextWidth } from './estimate-text-width';
import { Text, type TextProps } from './text';

interface AmountProps extends Pick<TextProps, 'variant' | 'color' | 'align' | 'testID'> {
  children: string;
}

const FLEX_ALIGNMENT = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** A figure on one line. It scales down to the available width instead of wrapping or truncating. */
export function Amount({ children, variant = 'bodyStrong', align = 'left', ...props }: AmountProps) {
  const { fontScale } = useWindowDimensions();
  const [constrainedWidth, setConstrainedWidth] = useState(Infinity);
  const { fontSize } = typography[variant];
  const naturalWidth = estimateTextWidth(children, fontSize * fontScale);
  const scale = Math.min(1, constrainedWidth / naturalWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isConstrained = layout.width > 0 && layout.width < naturalWidth - 1;
    setConstrainedWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <View style={[styles.container, { justifyContent: FLEX_ALIGNMENT[align] }]}>
      <View
        style={[styles.content, { width: naturalWidth, alignItems: FLEX_ALIGNMENT[align] }]}
        onLayout={handleLayout}
      >
        <Text
          {...props}
          variant={variant}
          align={align}
          numberOfLines={1}
          style={[styles.text, { fontSize: fontSize * scale }]}
        >
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  content: { flexShrink: 1 },
  // Font hinting can widen a line beyond the estimate. It then overflows slightly instead of losing digits.
  text: { width: '115%', maxWidth: '115%' },
});

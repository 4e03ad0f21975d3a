import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { typography, type TextVariant } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'onSurface', align = 'left', style, children, ...props }: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
    >
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});

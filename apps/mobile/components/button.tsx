import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', border: 'primaryContainer', content: 'onPrimaryContainer' },
  outlined: { background: 'surface', border: 'outline', content: 'primary' },
  destructive: { background: 'error', border: 'error', content: 'onError' },
  text: { background: 'transparent', border: 'transparent', content: 'primary' },
  destructiveText: { background: 'transparent', border: 'transparent', content: 'error' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
}

/** A pill button. Paper's Button truncates its label; this one wraps it, for Afrikaans and large text. */
export function Button({ label, onPress, variant = 'primary', icon: Icon, isLoading, disabled }: ButtonProps) {
  const { colors } = useAppTheme();
  const { background, border, content } = VARIANT_COLORS[variant];
  const lineHeight = typography.bodyStrong.lineHeight * useWindowDimensions().fontScale;
  // A wrapped label fills the button and would push the icon to its edge, so the icon gives up its space.
  const [wrappedLabel, setWrappedLabel] = useState<string>();

  function detectWrapping({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Math.round(layout.height / lineHeight) > 1) setWrappedLabel(label);
  }

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        background === 'transparent' && styles.textButton,
        disabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && !isLoading && wrappedLabel !== label && <Icon size={19} color={colors[content]} />}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label} onLayout={Icon && detectWrapping}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

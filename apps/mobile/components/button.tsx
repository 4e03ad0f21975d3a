import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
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
      {Icon && !isLoading && <Icon size={19} color={colors[content]} style={styles.icon} />}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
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
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});

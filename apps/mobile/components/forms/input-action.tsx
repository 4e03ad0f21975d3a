import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Touchable } from '../touchable';

interface InputActionProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

/** An icon button at the trailing edge of an input. */
export function InputAction({ icon: Icon, label, onPress }: InputActionProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={spacing.xs} style={styles.action}>
      <Icon size={20} color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
    borderRadius: radius.full,
  },
});

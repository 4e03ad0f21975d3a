import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon: Icon, label, onPress, color = 'primary' }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={2}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Icon size={21} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
});

import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useAppTheme } from '@/theme/theme';
import { ListRow, type ListRowProps } from './list-row';

interface CheckboxRowProps extends Omit<ListRowProps, 'leading' | 'onPress' | 'role' | 'aria-checked'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ isChecked, onToggle, ...props }: CheckboxRowProps) {
  const { colors } = useAppTheme();
  const icon = isChecked ? (
    <SquareCheck size={22} color={colors.primary} />
  ) : (
    <Square size={22} color={colors.outline} />
  );
  return <ListRow {...props} role="checkbox" aria-checked={isChecked} leading={icon} onPress={onToggle} />;
}

/** Returns `values` with `value` removed if present, or appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { Text } from '../text';
import { InputFrame } from './field-layout';

interface PickerValueProps {
  icon: LucideIcon;
  text: string;
  isPlaceholder: boolean;
  hasError: boolean;
}

/** The closed state of a select or date input. */
export function PickerValue({ icon: Icon, text, isPlaceholder, hasError }: PickerValueProps) {
  const { colors } = useAppTheme();
  return (
    <InputFrame hasError={hasError}>
      <Text color={isPlaceholder ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon size={18} color={colors.onSurfaceVariant} />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-busy' | 'hitSlop' | 'testID'
> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area whose feedback is clipped to its border radius. */
export function Touchable({ role = 'button', onPress, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple {...props} role={role} onPress={() => onPress()} borderless>
      <>{children}</>
    </TouchableRipple>
  );
}

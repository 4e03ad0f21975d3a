import { Fragment } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { durationMs } from '@/theme/tokens';
import { Sheet, type SheetProps } from '../page/sheet';
import { SheetOverlay } from './sheet-overlay';
import { useBackButton } from './use-back-button';

// iOS presents a formSheet route above the root view, which would cover a plain Portal.
const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/**
 * A modal sheet that is not a route. It is open while mounted. Keep a text input's state inside `children`:
 * the Portal delivers new props one render late, which makes the native input revert its text and move its cursor.
 */
export function BottomSheet(props: SheetProps & { onClose: () => void }) {
  useBackButton(props.onClose);
  return (
    <Portal>
      <WindowOverlay>
        <SheetOverlay onDismiss={props.onClose}>
          <Animated.View entering={FadeInDown.duration(durationMs.transition)}>
            <Sheet {...props} />
          </Animated.View>
        </SheetOverlay>
      </WindowOverlay>
    </Portal>
  );
}

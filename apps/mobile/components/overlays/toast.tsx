import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, shadow, spacing } from '@/theme/tokens';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 112;

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.action || options.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastContent({ message, isError, action }: ToastOptions) {
  const { colors } = useAppTheme();
  const Icon = isError ? CircleAlert : CircleCheck;
  const contentColor = isError ? 'onError' : 'surface';
  return (
    <View testID="toast" style={[styles.toast, { backgroundColor: isError ? colors.error : colors.onSurface }]}>
      <Icon size={19} color={colors[contentColor]} />
      <Text variant="label" color={contentColor} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="primaryContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastOptions>) => isVisible && <ToastContent {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and there it would cover the footer that rides on the keyboard.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomOffset = Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET;
  return <Toast config={toastConfig} type="message" position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadow.raised,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
});

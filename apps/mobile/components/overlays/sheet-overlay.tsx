import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useAppTheme } from '@/theme/theme';

/**
 * Dims the screen and holds a Sheet above the keyboard. The lifted view is a direct child of the full-screen one,
 * because a native view can miss touches outside its parent's bounds.
 */
export function SheetOverlay({ onDismiss, children }: { onDismiss: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardStickyView>{children}</KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
});

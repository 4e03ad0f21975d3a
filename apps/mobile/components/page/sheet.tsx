import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, radius, spacing } from '@/theme/tokens';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { goBack } from './go-back';

export interface SheetProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  /** Takes all available height, so that the sheet does not resize as its content changes. */
  isFullHeight?: boolean;
  onClose?: () => void;
  children?: ReactNode;
}

/**
 * The content of a bottom sheet. Its container lifts it above the keyboard, so the height is capped to the space
 * that remains and the body scrolls between a fixed header and `footer`.
 */
export function Sheet({ title, subtitle, actions, footer, isFullHeight, onClose = goBack, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = useWindowDimensions().height - keyboardHeight - insets.top - spacing.xl;
  const paddingBottom = spacing.lg + (keyboardHeight > 0 ? 0 : insets.bottom);
  return (
    <View
      // Flattening would expose the ScrollView to an iOS formSheet, which stretches it over the header and footer.
      collapsable={false}
      role="dialog"
      aria-label={title}
      style={[
        styles.sheet,
        isFullHeight && { height: maxHeight },
        { maxHeight, paddingBottom, backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="titleLarge" numberOfLines={3} maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        <IconButton icon={X} label={t('common.close')} color="onSurfaceVariant" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.screenPadding,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.xs },
  footer: { gap: 10, paddingHorizontal: spacing.screenPadding, paddingTop: spacing.md },
});

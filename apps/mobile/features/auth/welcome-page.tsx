import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LandscapeIllustration } from '@/components/landscape-illustration';
import { Text } from '@/components/text';
import { useAppTheme } from '@/theme/theme';
import { COMPACT_WINDOW_WIDTH, CONTROL_HEIGHT, spacing } from '@/theme/tokens';

interface WelcomePageProps {
  title: string;
  message: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** Keeps the control that follows the focused input above the keyboard too. */
const KEYBOARD_OFFSET = CONTROL_HEIGHT + 2 * spacing.xl;
const MAX_TITLE_WIDTH = 280;

/** The illustrated page of the screens that precede the farmer's own records. */
export function WelcomePage({ title, message, headerAction, children }: WelcomePageProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < COMPACT_WINDOW_WIDTH;
  const headerColorStyle = { backgroundColor: colors.primaryContainer };
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <View style={[headerColorStyle, { height: insets.top }]} />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled" bounces={false}>
        <View style={[styles.header, headerColorStyle]}>
          <Text variant="headline">{t('common.appName')}</Text>
          {headerAction}
        </View>
        <View style={isCompact && styles.croppedIllustration}>
          <LandscapeIllustration />
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.introduction}>
            <Text role="heading" variant="headline" style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}>
              {title}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.md,
  },
  // The main action then shows without scrolling.
  croppedIllustration: { aspectRatio: 390 / 140, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.screenPadding },
  introduction: { gap: 6 },
});

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, spacing } from '@/theme/tokens';
import { Amount } from '../amount';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { goBack } from './go-back';

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** A root page has a large title and no back button. */
  isRoot?: boolean;
  /** Tints the header band: `primary` for plans, `warning` for the market. */
  tone?: Tone;
  actions?: ReactNode;
  /** Switches and summary figures inside the header band. */
  headerContent?: ReactNode;
  children: ReactNode;
}

/** The shell of every screen. Its children are a PageScrollView or PageList, and optionally a PageFooter. */
export function Page({ title, subtitle, isRoot, tone, actions, headerContent, children }: PageProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const bandColor = tone ? colors[tones[tone].container] : colors.background;
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <View
        style={[styles.band, tone && styles.tintedBand, { paddingTop: top + spacing.md, backgroundColor: bandColor }]}
      >
        <View style={styles.titleRow}>
          {!isRoot && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
          <View style={styles.titles}>
            {isRoot ? (
              <View accessible role="heading">
                <Amount variant="headline">{title}</Amount>
              </View>
            ) : (
              <Text role="heading" variant="titleLarge" numberOfLines={2} maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
                {title}
              </Text>
            )}
            {typeof subtitle === 'string' ? (
              <Text
                variant="bodySmall"
                color="onSurfaceVariant"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              >
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
          {actions}
        </View>
        {headerContent}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  band: { gap: spacing.md, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.sm },
  tintedBand: { paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
});

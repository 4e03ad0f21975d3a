import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { joinDetails } from '@/i18n/labels';
import { useAppTheme } from '@/theme/theme';
import { MAX_FIXED_TEXT_SCALE, spacing } from '@/theme/tokens';
import { useSyncStatus } from './use-sync-status';

/** In a narrower window, measured at the default text size, the prefix would wrap beside the header's actions. */
const MIN_PREFIX_WINDOW_WIDTH = 375;

/** A page subtitle, such as "All farms · synced", that opens the sync status screen. */
export function SyncIndicator({ prefix }: { prefix?: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const { status, label, inlineLabel, icon: Icon } = useSyncStatus();
  const needsAttention = status === 'needsAttention';
  const color = needsAttention ? 'onWarningContainer' : 'onSurfaceVariant';
  // The other two labels need the whole line.
  const isRoutine = status === 'synced' || status === 'syncing';
  const fitsPrefix = isRoutine && width / fontScale >= MIN_PREFIX_WINDOW_WIDTH;
  const text = prefix && fitsPrefix ? joinDetails(prefix, inlineLabel) : label;
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${text}`}
      onPress={() => router.navigate('/sync-status')}
      hitSlop={{ top: spacing.xl, bottom: spacing.sm }}
      style={styles.indicator}
    >
      {!isTextLarge && (
        <View>
          <Icon size={15} color={colors[color]} />
        </View>
      )}
      <Text
        variant={needsAttention ? 'label' : 'bodySmall'}
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { maxWidth: '100%', alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

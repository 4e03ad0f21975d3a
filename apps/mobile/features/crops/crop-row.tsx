import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Amount } from '@/components/amount';
import { estimateTextWidth } from '@/components/estimate-text-width';
import { CropTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useIsTextLarge } from '@/components/use-is-text-large';
import type { CropIdentity } from '@/domain/crop';
import { getCropName } from '@/i18n/labels';
import type { ColorName } from '@/theme/colors';
import { spacing, typography } from '@/theme/tokens';

interface CropRowProps {
  crop: CropIdentity;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  /** Rendered below `subtitle`. */
  children?: ReactNode;
}

const MIN_VALUE_FONT_SIZE = 11;

/** `value` scales down beside the crop's name. Below the minimum size it wraps, and then starts where the name does. */
function getValueStyle(value: string, fontScale: number): ViewStyle {
  return {
    flexGrow: 1,
    flexBasis: estimateTextWidth(value, MIN_VALUE_FONT_SIZE * fontScale),
    maxWidth: estimateTextWidth(value, typography.bodyStrong.fontSize * fontScale),
  };
}

/** A crop with its key figure. Unlike in ListRow, `subtitle` extends below `value`, so that it fits on one line. */
export function CropRow({ crop, subtitle, value, valueColor, children }: CropRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <CropTile crop={crop.crop} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {getCropName(crop, t)}
          </Text>
          {value !== undefined && (
            <View style={getValueStyle(value, fontScale)}>
              <Amount color={valueColor} align={isTextLarge ? 'left' : 'right'}>
                {value}
              </Amount>
            </View>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '@/components/amount';
import { CropTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import type { CropIdentity } from '@/domain/crop';
import { getCropName } from '@/i18n/labels';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

interface CropRowProps {
  crop: CropIdentity;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  /** Rendered below `subtitle`. */
  children?: ReactNode;
}

/** With less width beside the crop's name, `value` wraps instead of scaling down. */
const MIN_VALUE_WIDTH = 96;

/** A crop with its key figure. Unlike in ListRow, `subtitle` extends below `value`, so that it fits on one line. */
export function CropRow({ crop, subtitle, value, valueColor, children }: CropRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <CropTile crop={crop.crop} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {getCropName(crop, t)}
          </Text>
          {value !== undefined && (
            <View style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
              <Amount color={valueColor} align="right">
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
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});

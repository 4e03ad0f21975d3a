import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RowCard } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { CropPosition } from '@/domain/crop-position';
import { CropRow } from '@/features/crops/crop-row';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { OverMarketedNotice, PercentMarketedBadge, PositionBar } from './position-bar';

interface CropPositionListProps {
  positions: CropPosition[];
  onSelect: (cropKey: string) => void;
}

/** Gives every bar the same length. */
const MIN_PERCENT_WIDTH = 54;

/** Every crop's position in one card. */
export function CropPositionList({ positions, onSelect }: CropPositionListProps) {
  const { t } = useTranslation();
  const { formatTonnes, formatRandPerTonne } = useFormatter();
  const percentStyle = { minWidth: MIN_PERCENT_WIDTH * useWindowDimensions().fontScale };
  return (
    <>
      <RowCard>
        {positions.map((position) => (
          <Touchable
            key={position.cropKey}
            testID="crop-position"
            onPress={() => onSelect(position.cropKey)}
            style={styles.row}
          >
            <CropRow
              crop={position}
              subtitle={t('contracts.position.progress', {
                marketed: formatTonnes(position.marketedTonnes),
                expected: formatTonnes(position.productionTonnes),
              })}
              value={position.averageLockedPrice ? formatRandPerTonne(position.averageLockedPrice) : undefined}
            />
            <View style={styles.progress}>
              <View style={styles.bar}>
                <PositionBar position={position} />
              </View>
              <View style={[styles.percent, percentStyle]}>
                <PercentMarketedBadge position={position} />
              </View>
            </View>
            <OverMarketedNotice position={position} />
          </Touchable>
        ))}
      </RowCard>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('contracts.position.legend')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
  percent: { alignItems: 'flex-end' },
});

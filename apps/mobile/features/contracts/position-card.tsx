import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { MetricTiles, type Metric } from '@/components/metric-tiles';
import { Text } from '@/components/text';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { getMarkerPercent, OverMarketedNotice, PercentMarketedBadge, PositionBar, type Position } from './position-bar';

export function PositionCard({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { formatTonnes, formatRandPerTonne } = useFormatter();
  const { pessimisticShortfallTonnes, pessimisticUnsoldTonnes } = position;
  const markerPercent = getMarkerPercent(position);

  const metrics: Metric[] = [
    {
      label: t('contracts.position.averagePrice'),
      value: formatRandPerTonne(position.averageLockedPrice),
      tone: 'primary',
    },
    pessimisticShortfallTonnes.gt(0)
      ? {
          label: t('contracts.position.poorYearShortfall'),
          value: formatTonnes(pessimisticShortfallTonnes),
          tone: 'warning',
        }
      : { label: t('contracts.position.poorYearUnsold'), value: formatTonnes(pessimisticUnsoldTonnes), tone: 'info' },
  ];

  return (
    <Card testID="position-card">
      <View style={styles.header}>
        <View style={styles.figures}>
          <Text variant="caption" color="onSurfaceVariant">
            {t('terms.figures.marketed')}
          </Text>
          <View style={styles.tonnes}>
            <Text variant="titleLarge">{formatTonnes(position.marketedTonnes)}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('contracts.position.ofTonnes', { tonnes: formatTonnes(position.productionTonnes) })}
            </Text>
          </View>
        </View>
        <PercentMarketedBadge position={position} />
      </View>
      <View style={styles.bar}>
        <PositionBar position={position} />
        {markerPercent !== undefined && (
          // The spacers divide the free width in the marker's proportion, which keeps the label below it.
          <View style={styles.markerLabelRow}>
            <View style={{ flexGrow: markerPercent }} />
            <Text variant="caption" color="onSurfaceVariant" style={styles.markerLabel}>
              {t('contracts.position.pessimisticHarvest', { tonnes: formatTonnes(position.pessimisticTonnes) })}
            </Text>
            <View style={{ flexGrow: 100 - markerPercent }} />
          </View>
        )}
      </View>
      <MetricTiles metrics={metrics} />
      <OverMarketedNotice position={position} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  tonnes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bar: { gap: spacing.xs, marginTop: -spacing.xs },
  markerLabelRow: { flexDirection: 'row' },
  markerLabel: { flexShrink: 1 },
});

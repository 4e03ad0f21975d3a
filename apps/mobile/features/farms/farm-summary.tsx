import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Season } from '@/api/records';
import { Amount } from '@/components/amount';
import { Card, RowCard } from '@/components/card';
import { GradientCard } from '@/components/gradient-card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MarketedBar } from '@/components/marketed-bar';
import { Text } from '@/components/text';
import { calculatePercent } from '@/domain/decimal';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import type { FarmOverview } from './selectors';

interface FarmSummaryProps {
  overview: FarmOverview;
  season: Season | undefined;
}

export function FarmSummary({ overview, season }: FarmSummaryProps) {
  const { t } = useTranslation();
  const { formatMillimetres } = useFormatter();
  const { farm, fieldUses, seasonRainfallMm } = overview;
  return (
    <>
      {fieldUses.length > 0 && <AreaCard overview={overview} season={season} />}
      <RowCard>
        <ListRow
          hasChevron
          leading={<IconTile icon={CloudRain} tone="info" />}
          title={t('terms.recordTypes.rainfall')}
          subtitle={season?.label ?? t('farms.detail.noSeasonRain')}
          value={season && formatMillimetres(seasonRainfallMm)}
          onPress={() => router.navigate({ pathname: '/rainfall', params: { farmId: farm.id } })}
        />
      </RowCard>
      {!!farm.notes && (
        <Card style={styles.notes}>
          <Text variant="label">{t('farms.editor.notes')}</Text>
          <Text color="onSurfaceVariant">{farm.notes}</Text>
        </Card>
      )}
    </>
  );
}

function AreaCard({ overview: { totalHectares, plannedHectares, unplannedHectares }, season }: FarmSummaryProps) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const coveredPercent = calculatePercent(totalHectares.minus(unplannedHectares), totalHectares);
  const progressTexts = [
    season && t('farms.detail.planned', { hectares: formatHectares(plannedHectares), season: season.label }),
    unplannedHectares.gt(0) && t('farms.detail.unplanned', { hectares: formatHectares(unplannedHectares) }),
  ].filter((text) => typeof text === 'string');
  return (
    <GradientCard gradient="profit" testID="farm-area">
      <Text variant="label" color="onGradient">
        {t('farms.detail.totalArea')}
      </Text>
      <Amount variant="display" color="onGradient">
        {formatHectares(totalHectares)}
      </Amount>
      <View style={styles.progressTexts}>
        {progressTexts.map((text) => (
          <Text key={text} variant="label" color="onGradient">
            {text}
          </Text>
        ))}
      </View>
      <MarketedBar
        label={joinDetails(...progressTexts)}
        percent={coveredPercent?.toNumber() ?? 0}
        color="gradientAccent"
        trackColor="gradientTrack"
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: 2,
    marginTop: spacing.sm,
  },
});

import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Tractor from 'lucide-react-native/icons/tractor';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MetricTiles } from '@/components/metric-tiles';
import { Notice } from '@/components/notice';
import { joinDetails } from '@/i18n/labels';
import { getProvinceName } from '@/i18n/provinces';
import { useFormatter } from '@/i18n/use-formatter';
import type { FarmOverview } from './selectors';

/** "Free State · 3 fields" */
export function describeFarm({ farm, fieldUses }: FarmOverview, t: TFunction): string {
  return joinDetails(
    farm.province && getProvinceName(farm.province, t),
    t('farms.fieldCount', { count: fieldUses.length }),
  );
}

export function FarmCard({ overview }: { overview: FarmOverview }) {
  const { t } = useTranslation();
  const { formatHectares, formatMillimetres } = useFormatter();
  const { farm, unplannedHectares, overPlannedFieldCount } = overview;
  return (
    <Card testID="farm-card" onPress={() => router.navigate(`/farm/${farm.id}`)}>
      <ListRow
        isFlush
        leading={<IconTile icon={Tractor} />}
        title={farm.name}
        subtitle={describeFarm(overview, t)}
        value={formatHectares(overview.totalHectares)}
        valueColor="primary"
      />
      <MetricTiles
        metrics={[
          { label: t('farms.list.planned'), value: formatHectares(overview.plannedHectares), tone: 'primary' },
          {
            label: t('farms.list.unplanned'),
            value: formatHectares(unplannedHectares),
            tone: unplannedHectares.gt(0) ? 'warning' : 'neutral',
          },
          { label: t('terms.recordTypes.rainfall'), value: formatMillimetres(overview.seasonRainfallMm), tone: 'info' },
        ]}
      />
      {overPlannedFieldCount > 0 && (
        <Notice tone="warning" message={t('farms.list.overPlanned', { count: overPlannedFieldCount })} />
      )}
    </Card>
  );
}

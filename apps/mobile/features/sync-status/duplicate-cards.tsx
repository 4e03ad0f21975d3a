import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { Contract, Rainfall } from '@/api/records';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MAX_DAILY_RAINFALL_MM, sumRainfall } from '@/domain/rainfall';
import { getCropName, joinDetails } from '@/i18n/labels';
import { getEditorHref, type DescriptionContext } from './describe-record';

export function DuplicateContractsCard({ contracts, context }: { contracts: Contract[]; context: DescriptionContext }) {
  const { t, formatter, records } = context;
  const [firstContract] = contracts;
  if (!firstContract) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={FilePenLine} tone="warning" />}
        title={joinDetails(firstContract.reference, records.season[firstContract.seasonId]?.label)}
        subtitle={t('sync.duplicate.contract', { count: contracts.length })}
      />
      {contracts.map((record) => (
        <ListRow
          key={record.id}
          title={getCropName(record, t)}
          subtitle={joinDetails(
            record.buyer,
            t('sync.duplicate.added', { time: formatter.formatDateTime(record.createdAt) }),
          )}
          value={formatter.formatTonnes(record.tonnes)}
          valueCaption={formatter.formatRandPerTonne(record.lockedPrice)}
          hasChevron
          onPress={() => router.navigate(getEditorHref({ recordType: 'contract', record }))}
        />
      ))}
    </RowCard>
  );
}

export function ExcessiveRainfallCard({
  observations,
  context,
}: {
  observations: Rainfall[];
  context: DescriptionContext;
}) {
  const { t, formatter, records } = context;
  const [firstObservation] = observations;
  if (!firstObservation) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={CloudRain} tone="info" />}
        title={joinDetails(formatter.formatDate(firstObservation.date), records.farm[firstObservation.farmId]?.name)}
        subtitle={t('sync.duplicate.rainfall', {
          total: formatter.formatMillimetres(sumRainfall(observations)),
          limit: formatter.formatMillimetres(MAX_DAILY_RAINFALL_MM),
        })}
      />
      {observations.map((record) => (
        <ListRow
          key={record.id}
          title={formatter.formatMillimetres(record.mm)}
          subtitle={joinDetails(
            t('sync.duplicate.added', { time: formatter.formatDateTime(record.createdAt) }),
            record.note,
          )}
          hasChevron
          onPress={() => router.navigate(getEditorHref({ recordType: 'rainfall', record }))}
        />
      ))}
    </RowCard>
  );
}

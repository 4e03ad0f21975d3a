import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Tractor from 'lucide-react-native/icons/tractor';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page/page';
import { PageList } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { sumBy } from '@/domain/decimal';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { SeasonChip } from '@/features/seasons/season-chip';
import { useSession } from '@/features/session/session-context';
import { useFormatter } from '@/i18n/use-formatter';
import { FarmCard } from './farm-card';
import { selectFarmOverviews } from './selectors';

export function FarmsScreen() {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const { syncNow } = useSession();
  const overviews = useScreenSelector(selectFarmOverviews);
  const hasFarms = overviews.length > 0;
  const totalHectares = sumBy(overviews, (overview) => overview.totalHectares);
  const addAction = { label: t('farms.list.add'), icon: Plus, onPress: () => router.navigate('/farm-editor') };
  return (
    <Page
      isRoot
      title={t('common.tabs.farms')}
      subtitle={hasFarms && t('farms.list.total', { hectares: formatHectares(totalHectares) })}
      actions={
        <>
          <SeasonChip />
          {hasFarms && <IconButton {...addAction} />}
        </>
      }
    >
      <PageList
        data={overviews}
        keyExtractor={({ farm }) => farm.id}
        renderItem={({ item }) => <FarmCard overview={item} />}
        onRefresh={syncNow}
        header={
          !hasFarms && (
            <EmptyState
              icon={Tractor}
              title={t('farms.list.emptyTitle')}
              message={t('farms.list.emptyMessage')}
              action={addAction}
            />
          )
        }
        footer={<SharedRecordLinks />}
      />
    </Page>
  );
}

function SharedRecordLinks() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('farms.list.allFarms')} />
      <RowCard>
        <ListRow
          hasChevron
          leading={<IconTile icon={CalendarRange} tone="info" />}
          title={t('seasons.title')}
          subtitle={t('farms.list.seasonsDescription')}
          onPress={() => router.navigate('/seasons')}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon={Warehouse} tone="warning" />}
          title={t('overheads.title')}
          subtitle={t('dashboard.links.overheadsDescription')}
          onPress={() => router.navigate('/overheads')}
        />
      </RowCard>
    </>
  );
}

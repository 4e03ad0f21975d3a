import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCardSegment } from '@/components/card';
import { Disclaimer } from '@/components/disclaimer';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page/page';
import { PageList, PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { selectOverheadsBySeason } from '@/store/selectors/season-costs';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { OverheadTotalsCard } from './overhead-totals-card';

export function OverheadsScreen() {
  const { t } = useTranslation();
  const season = useScreenSelector(selectActiveSeason);
  return (
    <Page title={t('overheads.title')} subtitle={joinDetails(t('dashboard.allFarms'), season?.label)}>
      {season ? (
        <SeasonOverheads seasonId={season.id} />
      ) : (
        <PageScrollView>
          <EmptyState
            icon={CalendarRange}
            title={t('seasons.emptyTitle')}
            message={t('overheads.noSeasonMessage')}
            action={{ label: t('seasons.add'), icon: Plus, onPress: () => router.navigate('/season-editor') }}
          />
        </PageScrollView>
      )}
    </Page>
  );
}

function SeasonOverheads({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const { formatRand } = useFormatter();
  const { syncNow } = useSession();
  const overheads = useScreenSelector((state) => selectOverheadsBySeason(state, seasonId));
  const portfolio = useScreenSelector((state) => selectPortfolioBySeason(state, seasonId));
  const addAction = {
    label: t('overheads.add'),
    icon: Plus,
    onPress: () => router.navigate({ pathname: '/overhead-editor', params: { seasonId } }),
  };

  if (overheads.length === 0) {
    return (
      <PageScrollView onRefresh={syncNow}>
        <EmptyState
          icon={Warehouse}
          tone="warning"
          title={t('overheads.emptyTitle')}
          message={t('overheads.emptyMessage')}
          action={addAction}
        />
      </PageScrollView>
    );
  }

  return (
    <>
      <PageList
        isContiguous
        data={overheads}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === overheads.length - 1}>
            <ListRow
              hasChevron
              testID="overhead-row"
              title={item.label}
              value={formatRand(item.amount)}
              onPress={() => router.navigate({ pathname: '/overhead-editor', params: { overheadId: item.id } })}
            />
          </RowCardSegment>
        )}
        onRefresh={syncNow}
        header={<OverheadTotalsCard portfolio={portfolio} />}
        footer={<Disclaimer />}
      />
      <PageFooter>
        <Button {...addAction} />
      </PageFooter>
    </>
  );
}

import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { selectHasPlans } from '@/store/selectors/plans';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';
import { SeasonCard } from './season-card';

export function SeasonsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const seasons = useScreenSelector(selectSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  const hasPlans = useScreenSelector(selectHasPlans);
  const addAction = { label: t('seasons.add'), icon: Plus, onPress: () => router.navigate('/season-editor') };
  return (
    <Page title={t('seasons.title')} subtitle={t('seasons.subtitle')}>
      <PageScrollView onRefresh={syncNow}>
        {seasons.length === 0 && (
          <EmptyState
            icon={CalendarRange}
            title={t('seasons.emptyTitle')}
            message={t('seasons.emptyMessage')}
            action={addAction}
          />
        )}
        {hasPlans && (
          <Notice
            tone="info"
            icon={CopyPlus}
            title={t('seasons.startFromEarlier')}
            message={t('seasons.startFromEarlierDescription')}
            onPress={() => router.navigate('/start-season')}
          />
        )}
        {seasons.map((season) => (
          <SeasonCard key={season.id} season={season} isActive={season.id === activeSeason?.id} />
        ))}
      </PageScrollView>
      {seasons.length > 0 && (
        <PageFooter>
          <Button {...addAction} />
        </PageFooter>
      )}
    </Page>
  );
}

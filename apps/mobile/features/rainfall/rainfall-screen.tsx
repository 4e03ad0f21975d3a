import { router, useLocalSearchParams } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Farm } from '@/api/records';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { isDateInSeason } from '@/domain/season';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { joinDetails } from '@/i18n/labels';
import { selectRainfallByFarm } from '@/store/selectors/farms';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';
import { RainfallHistory } from './rainfall-history';
import { selectRainfallFarm } from './selectors';

/** The observation that the editor has just saved. */
type SavedParams = { savedId?: string; savedDate?: string };

export function RainfallScreen() {
  const { farmId, savedId, savedDate } = useLocalSearchParams<{ farmId?: string } & SavedParams>();
  const farm = useScreenSelector((state) => selectRainfallFarm(state, farmId));
  if (farmId && !farm) return <MissingRecordPage />;
  // The key resets the selected season and the scroll position, so that a saved observation is always in view.
  return <FarmRainfall key={`${savedId} ${savedDate}`} farm={farm} savedId={savedId} savedDate={savedDate} />;
}

function FarmRainfall({ farm, savedId, savedDate }: { farm?: Farm } & SavedParams) {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const observations = useScreenSelector((state) => selectRainfallByFarm(state, farm?.id));
  const seasons = useScreenSelector(selectSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  const [selectedSeasonId, setSelectedSeasonId] = useState<string>();

  const defaultSeason = savedDate
    ? [activeSeason, ...seasons].find((candidate) => candidate && isDateInSeason(savedDate, candidate))
    : activeSeason;
  const season = selectedSeasonId ? seasons.find(({ id }) => id === selectedSeasonId) : defaultSeason;

  const params = farm && { farmId: farm.id };
  const openEditor = () => router.navigate({ pathname: '/rainfall-editor', params });
  const openImport = () => router.navigate({ pathname: '/import', params: { kind: 'rainfall', ...params } });

  return (
    <Page
      title={t('terms.recordTypes.rainfall')}
      subtitle={joinDetails(farm?.name, season?.label ?? t('rainfall.allReadings'))}
      actions={<IconButton icon={Plus} label={t('rainfall.add')} onPress={openEditor} />}
    >
      {observations.length > 0 ? (
        <RainfallHistory
          observations={observations}
          seasons={seasons}
          season={season}
          revealedId={savedId}
          onSelectSeason={setSelectedSeasonId}
          onImport={openImport}
        />
      ) : (
        <PageScrollView onRefresh={syncNow}>
          <EmptyState
            icon={CloudRain}
            tone="info"
            title={t('rainfall.noRain')}
            message={t('rainfall.emptyMessage')}
            action={{ label: t('rainfall.add'), icon: Plus, onPress: openEditor }}
            secondaryAction={{ label: t('rainfall.import'), onPress: openImport }}
          />
        </PageScrollView>
      )}
    </Page>
  );
}

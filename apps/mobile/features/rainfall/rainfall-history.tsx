import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rainfall, Season } from '@/api/records';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { getToday } from '@/domain/calendar-date';
import { findDatesOverLimit, MAX_DAILY_RAINFALL_MM } from '@/domain/rainfall';
import { compareSeasonRainfall } from '@/domain/rainfall-comparison';
import { isDateInSeason } from '@/domain/season';
import { useFormatter } from '@/i18n/use-formatter';
import { RainfallChart } from './rainfall-chart';
import { RainfallList } from './rainfall-list';
import { RainfallTotalCard } from './rainfall-total-card';

const ALL_SEASONS_ID = 'all';

interface RainfallHistoryProps {
  /** All observations of one farm, newest first. */
  observations: Rainfall[];
  seasons: Season[];
  /** Undefined shows every observation. */
  season: Season | undefined;
  revealedId: string | undefined;
  onSelectSeason: (seasonId: string) => void;
  onImport: () => void;
}

export function RainfallHistory({
  observations,
  seasons,
  season,
  revealedId,
  onSelectSeason,
  onImport,
}: RainfallHistoryProps) {
  const { t } = useTranslation();
  const { formatDate, formatMillimetres } = useFormatter();
  const [today] = useState(getToday);
  const listedObservations = useMemo(
    () => (season ? observations.filter(({ date }) => isDateInSeason(date, season)) : observations),
    [observations, season],
  );
  const comparison = useMemo(
    () => season && compareSeasonRainfall(observations, season, seasons, today),
    [observations, season, seasons, today],
  );
  const datesOverLimit = useMemo(() => findDatesOverLimit(listedObservations), [listedObservations]);
  const [latestDateOverLimit] = datesOverLimit;
  const unlistedCount = observations.length - listedObservations.length;
  const isEmpty = listedObservations.length === 0;

  const header = (
    <>
      {seasons.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('rainfall.period')}
          options={[
            { value: ALL_SEASONS_ID, label: t('common.all') },
            ...seasons.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={season?.id ?? ALL_SEASONS_ID}
          onChange={onSelectSeason}
        />
      )}
      <RainfallTotalCard
        label={season ? t('rainfall.seasonTotal') : t('rainfall.overallTotal')}
        observations={listedObservations}
      />
      {latestDateOverLimit !== undefined && (
        <Notice
          tone="warning"
          message={t('rainfall.overLimitNotice', {
            count: datesOverLimit.size,
            date: formatDate(latestDateOverLimit),
            limit: formatMillimetres(MAX_DAILY_RAINFALL_MM),
          })}
        />
      )}
      {season && comparison && (!isEmpty || comparison.previousTotalMm > 0) && (
        <RainfallChart seasonLabel={season.label} comparison={comparison} />
      )}
      {season && isEmpty && (
        <Notice
          tone="info"
          message={t('rainfall.emptySeason', {
            startDate: formatDate(season.startDate),
            endDate: formatDate(season.endDate),
          })}
        />
      )}
      {seasons.length === 0 && (
        <Notice tone="info" message={t('rainfall.noSeason')} onPress={() => router.navigate('/season-editor')} />
      )}
    </>
  );

  const footer = (
    <>
      {unlistedCount > 0 && (
        <Button
          variant="outlined"
          label={t('rainfall.showOthers', { count: unlistedCount })}
          onPress={() => onSelectSeason(ALL_SEASONS_ID)}
        />
      )}
      <Button variant="text" label={t('rainfall.import')} onPress={onImport} />
    </>
  );

  return (
    <RainfallList
      observations={listedObservations}
      datesOverLimit={datesOverLimit}
      revealedId={revealedId}
      header={header}
      footer={footer}
    />
  );
}

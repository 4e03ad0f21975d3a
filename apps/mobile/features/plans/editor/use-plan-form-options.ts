import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/chip';
import { getToday } from '@/domain/calendar-date';
import { proposeSeason, type SeasonKind } from '@/domain/season';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectFarms, selectFields } from '@/store/selectors/farms';
import { selectSeasons } from '@/store/selectors/seasons';
import type { PlanFormOptions } from './plan-form-schema';

const SEASON_KINDS: SeasonKind[] = ['summer', 'winter'];

/** The farmer's farms, fields and seasons, followed by the next summer and winter season that a save can create. */
export function usePlanFormOptions(): PlanFormOptions & { seasonOptions: Option[] } {
  const { t } = useTranslation();
  const farms = useScreenSelector(selectFarms);
  const fields = useScreenSelector(selectFields);
  const storedSeasons = useScreenSelector(selectSeasons);
  const [proposals] = useState(() =>
    SEASON_KINDS.map((kind) => ({
      kind,
      season: { id: randomUUID(), ...proposeSeason(getToday(), kind, storedSeasons) },
    })),
  );
  const unsavedProposals = proposals.filter(({ season }) => !storedSeasons.some(({ id }) => id === season.id));

  return {
    farms,
    fields,
    seasons: [...storedSeasons, ...unsavedProposals.map(({ season }) => season)],
    seasonOptions: [
      ...storedSeasons.map(({ id, label }) => ({ value: id, label })),
      ...unsavedProposals.map(({ kind, season }) => ({
        value: season.id,
        label: t(`plans.editor.newSeason.${kind}`, { label: season.label }),
      })),
    ],
  };
}

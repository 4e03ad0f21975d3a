import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordEdit } from '@/api/records';
import { getToday } from '@/domain/calendar-date';
import type { TargetType } from '@/domain/import/columns';
import { proposeSeason } from '@/domain/season';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectFarms } from '@/store/selectors/farms';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';

/** The farm or season that receives the rows. */
export interface ImportTarget {
  id: string;
  name: string;
  /** Set when the account has no farm or season: it is saved together with the rows. */
  creationEdit?: RecordEdit;
}

const EDITOR_PATHS = { farm: '/farm-editor', season: '/season-editor' } as const;

export function useImportTarget(targetType: TargetType) {
  const { t } = useTranslation();
  const { farmId } = useLocalSearchParams<{ farmId?: string }>();
  const farms = useScreenSelector(selectFarms);
  const seasons = useScreenSelector(selectSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  const [selectedId, setSelectedId] = useState(targetType === 'farm' ? (farmId ?? farms[0]?.id) : activeSeason?.id);
  /** The ids that existed when the editor was opened. The target that it creates is the one with another id. */
  const [previousIds, setPreviousIds] = useState<string[]>();
  const newId = useNewRecordId();

  function proposeTarget(): ImportTarget {
    if (targetType === 'farm') {
      const farm = { id: newId, name: t('rainfall.editor.defaultFarmName') };
      return { ...farm, creationEdit: { recordType: 'farm', record: farm } };
    }
    const season = { id: newId, ...proposeSeason(getToday()) };
    return { id: newId, name: season.label, creationEdit: { recordType: 'season', record: season } };
  }

  const savedTargets: ImportTarget[] =
    targetType === 'farm' ? farms : seasons.map(({ id, label }) => ({ id, name: label }));
  const createdTarget = previousIds && savedTargets.find(({ id }) => !previousIds.includes(id));
  const target =
    createdTarget ?? savedTargets.find(({ id }) => id === selectedId) ?? savedTargets[0] ?? proposeTarget();

  function selectTarget(id: string): void {
    setSelectedId(id);
    setPreviousIds(undefined);
  }

  function openTargetEditor(): void {
    setSelectedId(target.id);
    setPreviousIds(savedTargets.map(({ id }) => id));
    router.navigate(EDITOR_PATHS[targetType]);
  }

  return { target, targets: target.creationEdit ? [target] : savedTargets, selectTarget, openTargetEditor };
}

import { router } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SelectChip } from '@/components/forms/select-chip';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';

/** Fits "2026/27" at 320 dp, and leaves room for a page title and an icon button. */
const MAX_WINDOW_WIDTH_RATIO = 0.33;
/** The width of "2026/27" at the default text size. Only this part of the chip grows with larger text. */
const TYPICAL_LABEL_WIDTH = 54;

export function SeasonChip() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { saveRecordsInBackground, buildSettingsEdit } = useRecordActions();
  const seasons = useScreenSelector(selectSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  if (!activeSeason) return null;
  return (
    <SelectChip
      label={t('terms.recordTypes.season')}
      maxWidth={width * MAX_WINDOW_WIDTH_RATIO + TYPICAL_LABEL_WIDTH * (fontScale - 1)}
      options={seasons.map(({ id, label }) => ({ value: id, label }))}
      value={activeSeason.id}
      onChange={(activeSeasonId) => saveRecordsInBackground([buildSettingsEdit({ activeSeasonId })])}
      actions={[{ label: t('seasons.manage'), icon: CalendarCog, onPress: () => router.navigate('/seasons') }]}
    />
  );
}

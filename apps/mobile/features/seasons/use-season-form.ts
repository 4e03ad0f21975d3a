import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { RecordEdit, Season } from '@/api/records';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { getToday } from '@/domain/calendar-date';
import { proposeSeason, type SeasonKind } from '@/domain/season';
import { normaliseLabel } from '@/domain/text';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';

/** Edits `season`, or creates one from a proposal when it is undefined. */
export function useSeasonForm(season: Season | undefined) {
  const { t } = useTranslation();
  const { createTextSchema } = useFieldSchemas();
  const { saveRecords, buildSettingsEdit } = useRecordActions();
  const seasons = useScreenSelector(selectSeasons);
  const activeSeason = useScreenSelector(selectActiveSeason);
  const newSeasonId = useNewRecordId();
  const seasonId = season?.id ?? newSeasonId;
  const otherSeasons = seasons.filter(({ id }) => id !== seasonId);

  const schema = z
    .object({
      kind: z.string(),
      label: createTextSchema(limits.Season.label).refine(
        (label) => otherSeasons.every((other) => normaliseLabel(other.label) !== normaliseLabel(label)),
        t('seasons.editor.duplicateLabel'),
      ),
      startDate: z.string(),
      endDate: z.string(),
      becomesActive: z.boolean(),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      message: t('seasons.editor.endBeforeStart'),
    });

  const { label, startDate, endDate } = season ?? proposeSeason(getToday(), 'summer', otherSeasons);
  const { form, ...editor } = useEditorForm({
    schema,
    defaultValues: { kind: 'summer', label, startDate, endDate, becomesActive: true },
    async onSave({ label, startDate, endDate, becomesActive }, closeEditor) {
      const edits: RecordEdit[] = [
        { recordType: 'season', record: { ...season, id: seasonId, label, startDate, endDate } },
      ];
      // Stored in both cases: without a stored id, a new season that contains today would become active by default.
      if (!season) edits.push(buildSettingsEdit({ activeSeasonId: becomesActive ? seasonId : activeSeason?.id }));
      await saveRecords(edits, t('seasons.editor.saved'));
      closeEditor();
    },
  });

  const [selectedStartDate, becomesActive] = useWatch({
    control: editor.control,
    name: ['startDate', 'becomesActive'],
  });

  // The order of the dates is reported on `endDate`, but depends on `startDate` too.
  useEffect(() => {
    if (form.getFieldState('endDate').invalid) void form.trigger('endDate');
  }, [form, selectedStartDate]);

  function applyProposal(kind: SeasonKind) {
    const typedLabel = form.getFieldState('label').isDirty && form.getValues('label');
    form.reset({ kind, becomesActive, ...proposeSeason(getToday(), kind, otherSeasons) });
    if (typedLabel) form.setValue('label', typedLabel, { shouldDirty: true });
  }

  return {
    ...editor,
    applyProposal,
    hasOtherSeasons: otherSeasons.length > 0,
    becomesActive,
    toggleActivation: () => form.setValue('becomesActive', !becomesActive),
  };
}

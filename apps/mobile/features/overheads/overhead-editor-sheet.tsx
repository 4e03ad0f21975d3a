import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { OverheadCost, Season } from '@/api/records';
import { Chip, ChipScrollView } from '@/components/chip';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { IconButton } from '@/components/icon-button';
import { MissingRecordSheet } from '@/components/page/missing-record';
import { Sheet } from '@/components/page/sheet';
import { normaliseLabel } from '@/domain/text';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectOverheadById, selectOverheadsBySeason } from '@/store/selectors/season-costs';
import { selectSeasonById } from '@/store/selectors/seasons';

const SUGGESTION_KEYS = ['rent', 'salaries', 'instalments', 'insurance', 'electricity'] as const;

export function OverheadEditorSheet() {
  const { seasonId, overheadId } = useLocalSearchParams<{ seasonId?: string; overheadId?: string }>();
  const overhead = useScreenSelector((state) => selectOverheadById(state, overheadId));
  const season = useScreenSelector((state) => selectSeasonById(state, overheadId ? overhead?.seasonId : seasonId));
  return season ? <OverheadForm season={season} overhead={overhead} /> : <MissingRecordSheet />;
}

function OverheadForm({ season, overhead }: { season: Season; overhead?: OverheadCost }) {
  const { t } = useTranslation();
  const { formatInputValue, formatRand } = useFormatter();
  const { createTextSchema, createDecimalSchema } = useFieldSchemas();
  const { saveRecords, confirmDelete } = useRecordActions();
  const newOverheadId = useNewRecordId();
  const overheads = useScreenSelector((state) => selectOverheadsBySeason(state, season.id));

  const { form, control, closeEditor, saveButtonProps } = useEditorForm({
    schema: z.object({
      label: createTextSchema(limits.OverheadCost.label),
      amount: createDecimalSchema(limits.OverheadCost.amount),
    }),
    defaultValues: { label: overhead?.label ?? '', amount: formatInputValue(overhead?.amount) },
    async onSave(values, closeEditor) {
      const record = { id: newOverheadId, seasonId: season.id, ...overhead, ...values };
      await saveRecords([{ recordType: 'overheadCost', record }], t('overheads.editor.saved'));
      closeEditor();
    },
  });

  const suggestedLabels = SUGGESTION_KEYS.map((key) => t(`overheads.suggestions.${key}`)).filter((suggestion) =>
    overheads.every(({ id, label }) => id === newOverheadId || normaliseLabel(label) !== normaliseLabel(suggestion)),
  );

  function applySuggestion(label: string) {
    form.setValue('label', label, { shouldDirty: true, shouldValidate: true });
    form.setFocus('amount');
  }

  function deleteOverhead({ id, label, amount }: OverheadCost) {
    void confirmDelete({
      recordType: 'overheadCost',
      id,
      title: t('overheads.editor.deleteTitle', { label }),
      message: t('overheads.editor.deleteMessage', { amount: formatRand(amount) }),
      deletedMessage: t('overheads.editor.deleted'),
      onConfirmed: closeEditor,
    });
  }

  return (
    <Sheet
      title={overhead ? t('overheads.editor.editTitle') : t('overheads.editor.newTitle')}
      subtitle={season.label}
      actions={
        overhead && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('overheads.editor.delete')}
            onPress={() => deleteOverhead(overhead)}
          />
        )
      }
      footer={<SaveButton {...saveButtonProps} />}
    >
      <TextField control={control} name="label" label={t('overheads.editor.label')} />
      {!overhead && suggestedLabels.length > 0 && (
        <ChipScrollView>
          {suggestedLabels.map((label) => (
            <Chip key={label} label={label} onPress={() => applySuggestion(label)} />
          ))}
        </ChipScrollView>
      )}
      <NumberField
        control={control}
        name="amount"
        label={t('overheads.editor.amount')}
        hint={t('overheads.editor.amountHint')}
        unit={t('terms.units.rand')}
        limits={limits.OverheadCost.amount}
        returnKeyType="done"
      />
    </Sheet>
  );
}

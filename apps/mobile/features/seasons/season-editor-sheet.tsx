import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Season } from '@/api/records';
import { CheckboxRow } from '@/components/checkbox-row';
import { ChoiceField } from '@/components/forms/choice-field';
import { DateField } from '@/components/forms/date-field';
import { FieldRow } from '@/components/forms/field-layout';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/icon-button';
import { MissingRecordSheet } from '@/components/page/missing-record';
import { Sheet } from '@/components/page/sheet';
import type { SeasonKind } from '@/domain/season';
import { describeDeleteCounts } from '@/features/farms/describe-delete-counts';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useAppStore } from '@/store/hooks';
import { selectSeasonDeleteCounts } from '@/store/selectors/delete-counts';
import { selectSeasonById } from '@/store/selectors/seasons';
import { spacing } from '@/theme/tokens';
import { useSeasonForm } from './use-season-form';

const SEASON_KINDS: SeasonKind[] = ['summer', 'winter'];

export function SeasonEditorSheet() {
  const { seasonId } = useLocalSearchParams<{ seasonId?: string }>();
  const season = useScreenSelector((state) => selectSeasonById(state, seasonId));
  return seasonId && !season ? <MissingRecordSheet /> : <SeasonForm season={season} />;
}

function SeasonForm({ season }: { season?: Season }) {
  const { t } = useTranslation();
  const { confirmDelete } = useRecordActions();
  const store = useAppStore();
  const { control, closeEditor, saveButtonProps, applyProposal, hasOtherSeasons, becomesActive, toggleActivation } =
    useSeasonForm(season);

  function deleteSeason({ id, label }: Season) {
    const removal = describeDeleteCounts(selectSeasonDeleteCounts(store.getState(), id), t);
    void confirmDelete({
      recordType: 'season',
      id,
      title: t('seasons.editor.deleteTitle', { label }),
      message: `${removal}\n\n${t('seasons.editor.rainfallStays')}`,
      deletedMessage: t('seasons.editor.deleted'),
      onConfirmed: closeEditor,
    });
  }

  return (
    <Sheet
      title={season ? t('seasons.editor.editTitle') : t('seasons.editor.newTitle')}
      actions={
        season && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('seasons.editor.delete')}
            onPress={() => deleteSeason(season)}
          />
        )
      }
      footer={<SaveButton {...saveButtonProps} />}
    >
      {!season && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('seasons.editor.kind')}
          options={SEASON_KINDS.map((kind) => ({ value: kind, label: t(`seasons.editor.${kind}`) }))}
          onChange={applyProposal}
        />
      )}
      <TextField control={control} name="label" label={t('seasons.editor.label')} returnKeyType="done" />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('seasons.editor.startDate')} />
        <DateField control={control} name="endDate" label={t('seasons.editor.endDate')} />
      </FieldRow>
      {!season && hasOtherSeasons && (
        <View style={styles.checkbox}>
          <CheckboxRow title={t('seasons.editor.makeActive')} isChecked={becomesActive} onToggle={toggleActivation} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginHorizontal: -spacing.lg },
});

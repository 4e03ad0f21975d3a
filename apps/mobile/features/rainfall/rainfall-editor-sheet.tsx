import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Farm, Rainfall } from '@/api/records';
import { ChoiceField } from '@/components/forms/choice-field';
import { DateField } from '@/components/forms/date-field';
import { FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { MissingRecordSheet } from '@/components/page/missing-record';
import { Sheet } from '@/components/page/sheet';
import { getToday } from '@/domain/calendar-date';
import { sumRainfall } from '@/domain/rainfall';
import { useFarmsTab } from '@/features/farms/use-farms-tab';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFarmById, selectRainfallById } from '@/store/selectors/farms';
import { selectRainfallFarm } from './selectors';
import { useRainfallForm } from './use-rainfall-form';

export function RainfallEditorSheet() {
  const { farmId, rainfallId } = useLocalSearchParams<{ farmId?: string; rainfallId?: string }>();
  const observation = useScreenSelector((state) => selectRainfallById(state, rainfallId));
  const { visibleFarmId } = useFarmsTab();
  const defaultFarm = useScreenSelector((state) =>
    selectRainfallFarm(state, observation?.farmId ?? farmId ?? selectFarmById(state, visibleFarmId)?.id),
  );
  if ((rainfallId && !observation) || (farmId && !defaultFarm)) return <MissingRecordSheet />;
  return <RainfallForm defaultFarm={defaultFarm} observation={observation} />;
}

function RainfallForm({ defaultFarm, observation }: { defaultFarm?: Farm; observation?: Rainfall }) {
  const { t } = useTranslation();
  const { formatDate, formatMillimetres } = useFormatter();
  const { confirmDelete } = useRecordActions();
  const { control, closeEditor, saveButtonProps, farms, farm, createsFarm, sameDayObservations } = useRainfallForm(
    defaultFarm,
    observation,
  );

  function deleteObservation({ id, date, mm }: Rainfall) {
    void confirmDelete({
      recordType: 'rainfall',
      id,
      title: t('rainfall.editor.deleteTitle'),
      message: t('rainfall.editor.deleteMessage', { amount: formatMillimetres(mm), date: formatDate(date) }),
      deletedMessage: t('rainfall.editor.deleted'),
      onConfirmed: closeEditor,
    });
  }

  return (
    <Sheet
      title={observation ? t('rainfall.editor.editTitle') : t('rainfall.add')}
      subtitle={farm?.name}
      actions={
        observation && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('rainfall.editor.delete')}
            onPress={() => deleteObservation(observation)}
          />
        )
      }
      footer={<SaveButton {...saveButtonProps} />}
    >
      <FieldRow>
        <NumberField
          control={control}
          name="mm"
          label={t('rainfall.editor.amount')}
          unit={t('terms.units.millimetre')}
          limits={limits.Rainfall.mm}
          autoFocus={!observation}
          returnKeyType="done"
        />
        <DateField control={control} name="date" label={t('rainfall.editor.date')} maximumDate={getToday()} />
      </FieldRow>
      {sameDayObservations.length > 0 && (
        <Notice
          tone="info"
          message={t('rainfall.editor.existing', {
            count: sameDayObservations.length,
            amount: formatMillimetres(sumRainfall(sameDayObservations)),
          })}
        />
      )}
      {createsFarm && (
        <TextField
          control={control}
          name="farmName"
          label={t('farms.editor.name')}
          hint={t('rainfall.editor.newFarmHint')}
          autoCapitalize="words"
          selectTextOnFocus
        />
      )}
      {!createsFarm && (farms.length > 1 || !farm) && (
        <ChoiceField
          control={control}
          name="farmId"
          label={t('terms.recordTypes.farm')}
          options={farms.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('rainfall.editor.note')}
        placeholder={t('common.optional')}
        // The list shortens a long note, so this is where it is read in full.
        multiline={!!observation?.note}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
    </Sheet>
  );
}

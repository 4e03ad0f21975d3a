import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { Farm, Rainfall, RecordEdit } from '@/api/records';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { getToday } from '@/domain/calendar-date';
import { MAX_DAILY_RAINFALL_MM, sumRainfall } from '@/domain/rainfall';
import { useFarmsTab } from '@/features/farms/use-farms-tab';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppStore } from '@/store/hooks';
import { selectFarms } from '@/store/selectors/farms';
import { selectOtherRainfallOnDate } from './selectors';

/** Edits `observation`, or creates one when it is undefined. An account without a farm gets one in the same save. */
export function useRainfallForm(defaultFarm: Farm | undefined, observation: Rainfall | undefined) {
  const { t } = useTranslation();
  const { formatInputValue, formatMillimetres } = useFormatter();
  const { createDecimalSchema, createOptionalTextSchema, createTextSchema } = useFieldSchemas();
  const { saveRecords } = useRecordActions();
  const { closeToFarmsTab } = useFarmsTab();
  const store = useAppStore();
  const newFarmId = useNewRecordId();
  const newRainfallId = useNewRecordId();
  const rainfallId = observation?.id ?? newRainfallId;
  const farms = useScreenSelector(selectFarms);
  // A failed write leaves the new farm in memory, and its name must stay editable.
  const createsFarm = farms.every(({ id }) => id === newFarmId);

  const schema = z
    .object({
      farmId: z
        .string()
        .refine((farmId) => createsFarm || farms.some(({ id }) => id === farmId), t('validation.choiceRequired')),
      farmName: createsFarm ? createTextSchema(limits.Farm.name) : z.string(),
      date: z.string().refine((date) => date <= getToday(), t('rainfall.editor.futureDate')),
      mm: createDecimalSchema(limits.Rainfall.mm),
      note: createOptionalTextSchema(limits.Rainfall.note),
    })
    .superRefine(({ farmId, date, mm }, context) => {
      const totalMm = sumRainfall([
        ...selectOtherRainfallOnDate(store.getState(), farmId, date, rainfallId),
        { date, mm },
      ]);
      if (totalMm > MAX_DAILY_RAINFALL_MM) {
        const amounts = { total: formatMillimetres(totalMm), limit: formatMillimetres(MAX_DAILY_RAINFALL_MM) };
        context.addIssue({ code: 'custom', path: ['mm'], message: t('rainfall.editor.overDailyLimit', amounts) });
      }
    });

  const { form, ...editor } = useEditorForm({
    schema,
    defaultValues: {
      farmId: defaultFarm?.id ?? '',
      farmName: t('rainfall.editor.defaultFarmName'),
      date: observation?.date ?? getToday(),
      mm: formatInputValue(observation?.mm),
      note: observation?.note ?? '',
    },
    async onSave({ farmName, ...values }, closeEditor) {
      const farmId = createsFarm ? newFarmId : values.farmId;
      const edits: RecordEdit[] = createsFarm ? [{ recordType: 'farm', record: { id: farmId, name: farmName } }] : [];
      edits.push({ recordType: 'rainfall', record: { ...observation, ...values, id: rainfallId, farmId } });
      await saveRecords(edits, t('rainfall.editor.saved', { amount: formatMillimetres(values.mm) }));
      const params = { farmId, savedId: rainfallId, savedDate: values.date };
      closeEditor(() => closeToFarmsTab({ pathname: '/rainfall', params }));
    },
  });

  const [farmId, date] = useWatch({ control: editor.control, name: ['farmId', 'date'] });
  const sameDayObservations = useScreenSelector((state) => selectOtherRainfallOnDate(state, farmId, date, rainfallId));

  // The daily limit's error is on `mm`, but another farm or date can also resolve it.
  useEffect(() => {
    if (form.getFieldState('mm').invalid) void form.trigger('mm');
  }, [form, farmId, date]);

  return { ...editor, farms, farm: farms.find(({ id }) => id === farmId), createsFarm, sameDayObservations };
}

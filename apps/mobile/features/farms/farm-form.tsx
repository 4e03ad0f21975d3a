import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { Farm } from '@/api/records';
import { SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { getProvinceName, PROVINCES } from '@/i18n/provinces';

/** Edits `farm`, or creates one when it is undefined. */
export function useFarmForm(farm: Farm | undefined, navigateAfterSave: (farmId: string) => void) {
  const { t } = useTranslation();
  const { createTextSchema, createOptionalTextSchema } = useFieldSchemas();
  const { saveRecords } = useRecordActions();
  const newFarmId = useNewRecordId();
  return useEditorForm({
    schema: z.object({
      name: createTextSchema(limits.Farm.name),
      province: createOptionalTextSchema(limits.Farm.province),
      notes: createOptionalTextSchema(limits.Farm.notes),
    }),
    defaultValues: { name: farm?.name ?? '', province: farm?.province ?? '', notes: farm?.notes ?? '' },
    async onSave(values, closeEditor) {
      const record = { id: newFarmId, ...farm, ...values };
      await saveRecords([{ recordType: 'farm', record }], t('farms.editor.saved'));
      closeEditor(() => navigateAfterSave(record.id));
    },
  });
}

export function FarmInputs({ control }: Pick<ReturnType<typeof useFarmForm>, 'control'>) {
  const { t } = useTranslation();
  const provinceOptions = [
    { value: '', label: t('farms.editor.noProvince') },
    ...PROVINCES.map((province) => ({ value: province, label: getProvinceName(province, t) })),
  ];
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('farms.editor.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SelectField control={control} name="province" label={t('farms.editor.province')} options={provinceOptions} />
    </>
  );
}

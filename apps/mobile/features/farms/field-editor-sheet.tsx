import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { Farm, Field } from '@/api/records';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { IconButton } from '@/components/icon-button';
import { MissingRecordSheet } from '@/components/page/missing-record';
import { Sheet } from '@/components/page/sheet';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFarmById, selectFieldById } from '@/store/selectors/farms';
import { selectPlansByField } from '@/store/selectors/plans';

export function FieldEditorSheet() {
  const { farmId, fieldId } = useLocalSearchParams<{ farmId: string; fieldId?: string }>();
  const farm = useScreenSelector((state) => selectFarmById(state, farmId));
  const field = useScreenSelector((state) => selectFieldById(state, fieldId));
  if (!farm || (fieldId && !field)) return <MissingRecordSheet />;
  return <FieldForm farm={farm} field={field} />;
}

function FieldForm({ farm, field }: { farm: Farm; field?: Field }) {
  const { t } = useTranslation();
  const { formatInputValue } = useFormatter();
  const { createTextSchema, createDecimalSchema } = useFieldSchemas();
  const { saveRecords, confirmDelete } = useRecordActions();
  const newFieldId = useNewRecordId();
  const planCount = useScreenSelector((state) => selectPlansByField(state, field?.id).length);

  const { control, closeEditor, saveButtonProps } = useEditorForm({
    schema: z.object({
      name: createTextSchema(limits.Field.name),
      hectares: createDecimalSchema(limits.Field.hectares),
    }),
    defaultValues: { name: field?.name ?? '', hectares: formatInputValue(field?.hectares) },
    async onSave(values, closeEditor) {
      const record = { id: field?.id ?? newFieldId, farmId: farm.id, ...values };
      await saveRecords([{ recordType: 'field', record }], t('farms.field.saved'));
      closeEditor();
    },
  });

  function deleteField({ id, name }: Field) {
    void confirmDelete({
      recordType: 'field',
      id,
      title: t('farms.delete.title', { name }),
      message: t('farms.field.deleteMessage', { count: planCount }),
      deletedMessage: t('farms.field.deleted'),
      onConfirmed: closeEditor,
    });
  }

  return (
    <Sheet
      title={field ? t('farms.field.editTitle') : t('farms.field.newTitle')}
      subtitle={farm.name}
      actions={
        field && (
          <IconButton icon={Trash} color="error" label={t('farms.field.delete')} onPress={() => deleteField(field)} />
        )
      }
      footer={<SaveButton {...saveButtonProps} />}
    >
      <TextField control={control} name="name" label={t('farms.field.name')} autoCapitalize="words" />
      <NumberField
        control={control}
        name="hectares"
        label={t('terms.figures.hectares')}
        unit={t('terms.units.hectare')}
        limits={limits.Field.hectares}
        returnKeyType="done"
      />
    </Sheet>
  );
}

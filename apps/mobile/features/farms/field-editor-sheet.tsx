import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '@/api/generated/limits';
import type { Farm, Field, RecordDraft } from '@/api/records';
import { Button } from '@/components/button';
import { FieldRow } from '@/components/forms/field-layout';
import { NumberField } from '@/components/forms/number-field';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useFieldSchemas } from '@/components/forms/use-field-schemas';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { MissingRecordSheet } from '@/components/page/missing-record';
import { Sheet } from '@/components/page/sheet';
import { proposeNextFieldName } from '@/domain/land-use';
import { findByName } from '@/domain/text';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectFarmById, selectFieldById, selectFieldsByFarm } from '@/store/selectors/farms';
import { selectPlansByField } from '@/store/selectors/plans';

export function FieldEditorSheet() {
  const { farmId, fieldId } = useLocalSearchParams<{ farmId: string; fieldId?: string }>();
  const farm = useScreenSelector((state) => selectFarmById(state, farmId));
  const field = useScreenSelector((state) => selectFieldById(state, fieldId));
  const [previousField, setPreviousField] = useState<RecordDraft<'field'>>();
  if (!farm || (fieldId && !field)) return <MissingRecordSheet />;
  // The key gives each further field an empty form and a new id.
  return (
    <FieldForm
      key={previousField?.id}
      farm={farm}
      field={field}
      previousField={previousField}
      onAddAnother={setPreviousField}
    />
  );
}

interface FieldFormProps {
  farm: Farm;
  field: Field | undefined;
  /** The field that was saved last without closing the sheet. */
  previousField: RecordDraft<'field'> | undefined;
  onAddAnother: (savedField: RecordDraft<'field'>) => void;
}

function FieldForm({ farm, field, previousField, onAddAnother }: FieldFormProps) {
  const { t } = useTranslation();
  const { formatHectares, formatInputValue } = useFormatter();
  const { createTextSchema, createDecimalSchema } = useFieldSchemas();
  const { saveRecords, confirmDelete } = useRecordActions();
  const newFieldId = useNewRecordId();
  const fieldId = field?.id ?? newFieldId;
  const keepsOpenRef = useRef(false);
  const proposedName = previousField ? proposeNextFieldName(previousField.name) : '';
  const farmFields = useScreenSelector((state) => selectFieldsByFarm(state, farm.id));
  const planCount = useScreenSelector((state) => selectPlansByField(state, field?.id).length);

  const { control, closeEditor, submitForm, saveButtonProps } = useEditorForm({
    schema: z.object({
      name: createTextSchema(limits.Field.name),
      hectares: createDecimalSchema(limits.Field.hectares),
    }),
    defaultValues: { name: field?.name ?? proposedName, hectares: formatInputValue(field?.hectares) },
    async onSave(values, closeEditor) {
      const record = { ...field, id: fieldId, farmId: farm.id, ...values };
      const keepsOpen = keepsOpenRef.current;
      await saveRecords([{ recordType: 'field', record }], keepsOpen ? undefined : t('farms.field.saved'));
      closeEditor(keepsOpen ? () => onAddAnother(record) : undefined);
    },
  });

  const otherFields = farmFields.filter(({ id }) => id !== fieldId);
  const isDuplicateName = findByName(otherFields, useWatch({ control, name: 'name' })) !== undefined;

  function saveField({ keepsOpen }: { keepsOpen: boolean }) {
    keepsOpenRef.current = keepsOpen;
    void submitForm();
  }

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
      footer={
        <>
          <SaveButton {...saveButtonProps} onPress={() => saveField({ keepsOpen: false })} />
          {!field && (
            <Button
              variant="tonal"
              label={t('farms.field.saveAndAddAnother')}
              onPress={() => saveField({ keepsOpen: true })}
            />
          )}
        </>
      }
    >
      {/* Side by side, so that both inputs and both buttons fit above the keyboard. */}
      <FieldRow minColumnWidth={130}>
        <TextField
          control={control}
          name="name"
          label={t('farms.field.name')}
          hint={isDuplicateName ? t('farms.field.duplicateName') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!field && proposedName === ''}
        />
        <NumberField
          control={control}
          name="hectares"
          label={t('terms.figures.hectares')}
          unit={t('terms.units.hectare')}
          limits={limits.Field.hectares}
          autoFocus={proposedName !== ''}
          returnKeyType="done"
        />
      </FieldRow>
      {previousField && (
        <Notice
          tone="primary"
          message={t('farms.field.added', {
            name: previousField.name,
            hectares: formatHectares(previousField.hectares),
          })}
        />
      )}
    </Sheet>
  );
}

import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Field } from '@/api/records';
import { Button } from '@/components/button';
import { CheckboxRow, toggleValue } from '@/components/checkbox-row';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

interface FieldChecklistSheetProps {
  fields: readonly Field[];
  selectedIds: string[];
  getPlannedHectares: (field: Field) => Big;
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function FieldChecklistSheet({
  fields,
  selectedIds,
  getPlannedHectares,
  onChange,
  onClose,
}: FieldChecklistSheetProps) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const unplannedFields = fields.filter((field) => getPlannedHectares(field).eq(0));

  function renderGroupRow(title: string, groupFields: readonly Field[]) {
    const groupIds = groupFields.map(({ id }) => id);
    const isChecked = groupIds.length === selectedIds.length && groupIds.every((id) => selectedIds.includes(id));
    return (
      <CheckboxRow
        title={title}
        titleColor="primary"
        isChecked={isChecked}
        onToggle={() => onChange(isChecked ? [] : groupIds)}
      />
    );
  }

  return (
    <BottomSheet
      title={t('plans.editor.severalFields')}
      subtitle={t('plans.editor.severalFieldsHint')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.rows}>
        {renderGroupRow(t('plans.editor.allFields'), fields)}
        {unplannedFields.length > 0 &&
          unplannedFields.length < fields.length &&
          renderGroupRow(t('plans.editor.unplannedFields'), unplannedFields)}
        {fields.map((field) => (
          <CheckboxRow
            key={field.id}
            title={field.name}
            subtitle={
              unplannedFields.includes(field)
                ? null
                : t('plans.editor.alreadyPlanned', { hectares: formatHectares(getPlannedHectares(field)) })
            }
            subtitleColor="onWarningContainer"
            value={formatHectares(field.hectares)}
            valueVariant="body"
            isChecked={selectedIds.includes(field.id)}
            onToggle={() => onChange(toggleValue(selectedIds, field.id))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});

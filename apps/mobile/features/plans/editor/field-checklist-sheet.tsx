import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '@/components/button';
import { CheckboxRow, toggleValue } from '@/components/checkbox-row';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import type { FieldUse } from '@/domain/land-use';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

interface FieldChecklistSheetProps {
  fieldUses: readonly FieldUse[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function FieldChecklistSheet({ fieldUses, selectedIds, onChange, onClose }: FieldChecklistSheetProps) {
  const { t } = useTranslation();
  const { formatHectares } = useFormatter();
  const unplannedUses = fieldUses.filter(({ plans }) => plans.length === 0);

  function renderGroupRow(title: string, group: readonly FieldUse[]) {
    const groupIds = group.map(({ field }) => field.id);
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
        {renderGroupRow(t('plans.editor.allFields'), fieldUses)}
        {unplannedUses.length > 0 &&
          unplannedUses.length < fieldUses.length &&
          renderGroupRow(t('plans.editor.unplannedFields'), unplannedUses)}
        <Divider bold style={styles.divider} />
        {fieldUses.map(({ field, plans, plannedHectares }) => (
          <CheckboxRow
            key={field.id}
            title={field.name}
            subtitle={
              plans.length === 0
                ? null
                : t('plans.editor.alreadyPlanned', { hectares: formatHectares(plannedHectares) })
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
  divider: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectChip } from '@/components/forms/select-chip';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/components/page/go-back';
import { Page } from '@/components/page/page';
import { Text } from '@/components/text';
import { IMPORT_COLUMNS } from '@/domain/import/columns';
import { spacing } from '@/theme/tokens';
import { FileRefusal } from './file-refusal';
import type { ImportDefinition } from './import-definitions';
import { ImportProgress } from './import-progress';
import { ImportReview } from './import-review';
import { ImportSetup } from './import-setup';
import { useImportFile } from './use-import-file';
import { useImportTarget } from './use-import-target';

export function ImportFlow<Values>({ definition }: { definition: ImportDefinition<Values> }) {
  const { t } = useTranslation();
  const { kind } = definition.importer;
  const { targetType } = IMPORT_COLUMNS[kind];
  const { target, targets, selectTarget, openTargetEditor } = useImportTarget(targetType);
  const { file, pickFile, clearFile } = useImportFile(kind);
  const disableGuard = useDiscardGuard(false, file && clearFile);
  const fileActions = { onPickFile: pickFile, onClearFile: clearFile };
  const targetLabel = t(`imports.targets.${targetType}.label`);
  const createAction = { label: t(`imports.targets.${targetType}.create`), icon: Plus, onPress: openTargetEditor };

  function closeFlow(): void {
    disableGuard();
    goBack();
  }

  function renderStep() {
    if (!file) return <ImportSetup kind={kind} createsTarget={!!target.creationEdit} onPickFile={pickFile} />;
    if (file.error) return <FileRefusal {...fileActions} error={file.error} />;
    if (!file.table) return <ImportProgress percent={0} onCancel={clearFile} />;
    // The key discards the answers and the preview of the previous target.
    return (
      <ImportReview
        key={target.id}
        {...fileActions}
        table={file.table}
        definition={definition}
        target={target}
        onFinish={closeFlow}
      />
    );
  }

  return (
    <Page
      tone={definition.tone}
      title={t(`imports.kinds.${kind}.title`)}
      subtitle={file?.name ?? t(`imports.kinds.${kind}.description`)}
      actions={
        file?.table && <IconButton icon={FileUp} label={t('imports.setup.chooseAnotherFile')} onPress={pickFile} />
      }
      headerContent={
        <View style={styles.target}>
          <Text variant="label">{targetLabel}</Text>
          <SelectChip
            label={targetLabel}
            options={targets.map(({ id, name }) => ({ value: id, label: name }))}
            value={target.id}
            onChange={selectTarget}
            actions={[createAction]}
            maxWidth={240}
          />
        </View>
      }
    >
      {renderStep()}
    </Page>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs },
});

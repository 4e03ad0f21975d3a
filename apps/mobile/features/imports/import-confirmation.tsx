import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { SaveButton } from '@/components/forms/save-button';
import { GradientCard } from '@/components/gradient-card';
import { Notice } from '@/components/notice';
import { PageFooter } from '@/components/page/page-footer';
import { Text } from '@/components/text';
import { IMPORT_COLUMNS } from '@/domain/import/columns';
import type { ParsedTable } from '@/domain/import/parse-table';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import type { ImportDefinition } from './import-definitions';
import { PreviewList } from './preview-list';
import { useImportPreview } from './use-import-preview';
import type { ImportTarget } from './use-import-target';

interface ImportConfirmationProps<Values> {
  parsedTable: ParsedTable<Values>;
  ignoredHeaderNames: string[];
  definition: ImportDefinition<Values>;
  target: ImportTarget;
  onPickFile: () => void;
  onFinish: () => void;
}

export function ImportConfirmation<Values>(props: ImportConfirmationProps<Values>) {
  const { parsedTable, ignoredHeaderNames, definition, target, onPickFile, onFinish } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { preview, saveStatus, saveAddedRows } = useImportPreview(parsedTable, definition, target);
  const { added, rejected } = preview;
  const { excludedRowCount } = parsedTable;
  const { kind } = definition.importer;
  const { targetType } = IMPORT_COLUMNS[kind];
  const buildCountOptions = (count: number) => ({ count, number: formatter.formatDecimal(count) });
  const records = t(`imports.kinds.${kind}.count`, buildCountOptions(added.length));
  const total = useMemo(() => {
    const addedRecords = added.map(({ values }) => values);
    return definition.formatTotal(addedRecords, formatter);
  }, [added, definition, formatter]);

  function confirmImport(): void {
    void saveAddedRows(t('imports.preview.saved', { records }), () => {
      // The file stays open while it has rows for another farm or season.
      if (excludedRowCount === 0) onFinish();
    });
  }

  const summary =
    added.length === 0 ? (
      <Notice
        tone={rejected.length > 0 ? 'warning' : 'primary'}
        title={t('imports.preview.nothingToAdd')}
        message={rejected.length > 0 ? t('imports.preview.fixRows') : t('imports.preview.allExisting')}
      />
    ) : (
      <>
        <GradientCard gradient={kind === 'rainfall' ? 'rainfall' : 'profit'} testID="import-summary">
          <Text variant="label" color="onGradient">
            {t('imports.preview.ready')}
          </Text>
          <Amount variant="display" color="onGradient">
            {records}
          </Amount>
          <Text variant="bodySmall" color="onGradient" numberOfLines={2}>
            {joinDetails(t('imports.preview.total', { total }), target.name)}
          </Text>
        </GradientCard>
        {rejected.length > 0 && (
          <Notice tone="warning" message={t('imports.preview.rejected', buildCountOptions(rejected.length))} />
        )}
        {kind === 'contracts' && <Notice tone="info" message={t('imports.preview.contractScope')} />}
      </>
    );

  return (
    <>
      <PreviewList
        preview={preview}
        definition={definition}
        header={
          <>
            {summary}
            {excludedRowCount > 0 && (
              <Notice
                tone="info"
                message={t(`imports.targets.${targetType}.excluded`, buildCountOptions(excludedRowCount))}
              />
            )}
            {ignoredHeaderNames.length > 0 && (
              <Notice
                tone="neutral"
                message={t('imports.preview.ignoredColumns', { names: ignoredHeaderNames.join(', ') })}
              />
            )}
          </>
        }
      />
      <PageFooter>
        {added.length === 0 ? (
          <Button label={t('imports.setup.chooseAnotherFile')} onPress={onPickFile} />
        ) : (
          <SaveButton
            label={t('imports.preview.confirm', { records })}
            isSaving={saveStatus === 'saving'}
            error={saveStatus === 'failed' ? t('common.saveFailed') : undefined}
            onPress={confirmImport}
          />
        )}
      </PageFooter>
    </>
  );
}

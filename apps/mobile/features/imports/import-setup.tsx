import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/overlays/toast';
import { PageScrollView } from '@/components/page/page-content';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { IMPORT_COLUMNS, type ImportKind, type ValueColumn } from '@/domain/import/columns';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';
import { useServices } from '@/services/services';
import { formatFileLimits } from './describe-errors';
import { buildTemplate } from './template';

interface ImportSetupProps {
  kind: ImportKind;
  createsTarget: boolean;
  onPickFile: () => void;
}

export function ImportSetup({ kind, createsTarget, onPickFile }: ImportSetupProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();
  const { documents } = useServices();
  const runExclusively = useExclusiveTask();
  const { required, optional, targetType } = IMPORT_COLUMNS[kind];

  function shareTemplate(): Promise<void> {
    const baseName = t('imports.setup.templateName', { kind: t(`imports.kinds.${kind}.name`) });
    return documents
      .shareFile({ baseName, extension: 'csv', content: buildTemplate(kind, language, t) })
      .catch(() => showToast({ message: t('imports.setup.shareFailed'), isError: true }));
  }

  function getColumnHint(column: ValueColumn): string | null {
    if (column === 'lockedPrice') return t('imports.setup.priceHint');
    return optional.includes(column) ? t('common.optional') : null;
  }

  return (
    <>
      <PageScrollView>
        {createsTarget && <Notice tone="info" message={t(`imports.targets.${targetType}.proposed`)} />}
        <SectionHeader title={t('imports.setup.columns')} caption={t('imports.setup.example')} />
        <RowCard>
          {[...required, ...optional].map((column) => (
            <ListRow
              key={column}
              title={t(`imports.columns.${column}.name`)}
              subtitle={getColumnHint(column)}
              value={t(`imports.columns.${column}.example`)}
              valueVariant="body"
              valueColor="onSurfaceVariant"
            />
          ))}
        </RowCard>
        <RowCard>
          <ListRow
            leading={<IconTile icon={Share} />}
            title={t('imports.setup.shareTemplate')}
            subtitle={t('imports.setup.templateDescription')}
            hasChevron
            onPress={() => runExclusively(shareTemplate)}
          />
        </RowCard>
        <Notice tone="neutral" message={t('imports.setup.saveAs', formatFileLimits(formatter))} />
      </PageScrollView>
      <PageFooter>
        <Button icon={FileUp} label={t('imports.setup.chooseFile')} onPress={onPickFile} />
      </PageFooter>
    </>
  );
}

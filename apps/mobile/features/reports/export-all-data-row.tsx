import FileOutput from 'lucide-react-native/icons/file-output';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useAppTheme } from '@/theme/theme';
import { useDocumentExport } from './use-document-export';
import { buildRecordSheets } from './workbook/record-sheets';

export function ExportAllDataRow() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { startExport, isPending, hasFailed, progressText } = useDocumentExport({
    nameParts: [t('reports.allData.fileName')],
    buildSheets: buildRecordSheets,
  });
  const description = t(hasFailed ? 'reports.allData.failed' : 'reports.allData.description');
  return (
    <ListRow
      leading={<IconTile icon={FileOutput} />}
      title={t('reports.allData.title')}
      subtitle={isPending ? progressText : description}
      subtitleColor={hasFailed ? 'error' : undefined}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Share size={18} color={colors.onSurfaceVariant} />
        )
      }
      onPress={startExport}
    />
  );
}

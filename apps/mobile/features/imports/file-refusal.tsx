import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { PageScrollView } from '@/components/page/page-content';
import type { FileError } from '@/domain/import/read-table';
import { useFormatter } from '@/i18n/use-formatter';
import { describeFileError } from './describe-errors';

export interface FileActions {
  onPickFile: () => void;
  onClearFile: () => void;
}

export function FileRefusal({ error, onPickFile, onClearFile }: FileActions & { error: FileError }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <PageScrollView>
      <EmptyState
        icon={FileX}
        tone="error"
        title={t('imports.fileErrors.title')}
        message={describeFileError(error, t, formatter)}
        action={{ label: t('imports.setup.chooseAnotherFile'), icon: FileUp, onPress: onPickFile }}
        secondaryAction={{ label: t('imports.fileErrors.showColumns'), onPress: onClearFile }}
      />
    </PageScrollView>
  );
}

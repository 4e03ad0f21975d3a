import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useDocumentExport, type DocumentSource } from './use-document-export';

interface DocumentCardProps {
  kind: 'pdf' | 'workbook';
  icon: LucideIcon;
  source: DocumentSource;
}

export function DocumentCard({ kind, icon, source }: DocumentCardProps) {
  const { t } = useTranslation();
  const { startExport, isPending, hasFailed, progressText } = useDocumentExport(source);
  const actionLabel = hasFailed ? t('common.retry') : t(`reports.${kind}.share`);
  return (
    <Card>
      <ListRow
        isFlush
        leading={<IconTile icon={icon} />}
        title={t(`reports.${kind}.title`)}
        subtitle={t(`reports.${kind}.audience`)}
      />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t(`reports.${kind}.description`)}
      </Text>
      {hasFailed && <Notice tone="error" message={t('reports.failed')} />}
      <Button
        variant={kind === 'pdf' ? 'primary' : 'tonal'}
        icon={Share}
        label={isPending ? progressText : actionLabel}
        isLoading={isPending}
        onPress={startExport}
      />
    </Card>
  );
}

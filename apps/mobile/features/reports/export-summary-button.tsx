import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { showToast } from '@/components/overlays/toast';
import type { PlanSummary } from '@/domain/plan-summary';
import { useDocumentExport } from './use-document-export';
import { buildPlanSheets } from './workbook/plan-sheets';

export function ExportSummaryButton({ summaries }: { summaries: PlanSummary[] }) {
  const { t } = useTranslation();
  const { startExport, isPending } = useDocumentExport(
    {
      nameParts: [t('reports.workbook.summary')],
      buildSheets: (state, context) => buildPlanSheets(state, summaries, context),
    },
    (message) => showToast({ message, isError: true }),
  );
  return (
    <Button
      variant="text"
      icon={Share}
      label={t('reports.workbook.exportSummary')}
      disabled={summaries.length === 0}
      isLoading={isPending}
      onPress={startExport}
    />
  );
}

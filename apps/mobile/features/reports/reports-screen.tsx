import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipScrollView } from '@/components/chip';
import { Disclaimer } from '@/components/disclaimer';
import { EmptyState } from '@/components/empty-state';
import { SelectChip } from '@/components/forms/select-chip';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectFarms } from '@/store/selectors/farms';
import { selectActiveSeason, selectSeasonById, selectSeasons } from '@/store/selectors/seasons';
import { DocumentCard } from './document-card';
import { buildSeasonReportHtml } from './pdf/season-report-html';
import { ReportPreview } from './report-preview';
import { selectSeasonReport, type SeasonReport } from './select-season-report';
import { buildPlanSheets } from './workbook/plan-sheets';

/** No farm has this id, so `selectSeasonReport` selects all farms. */
const ALL_FARMS = 'all';

export function ReportsScreen() {
  const { t } = useTranslation();
  const [seasonId, setSeasonId] = useState<string>();
  const [farmId, setFarmId] = useState(ALL_FARMS);
  const seasons = useScreenSelector(selectSeasons);
  const farms = useScreenSelector(selectFarms);
  const report = useScreenSelector((state) => {
    const season = selectSeasonById(state, seasonId) ?? selectActiveSeason(state);
    return selectSeasonReport(state, season?.id, farmId);
  });

  const filters = report && (
    <ChipScrollView>
      <SelectChip
        label={t('terms.recordTypes.season')}
        options={seasons.map(({ id, label }) => ({ value: id, label }))}
        value={report.season.id}
        onChange={setSeasonId}
      />
      <SelectChip
        label={t('terms.recordTypes.farm')}
        options={[
          { value: ALL_FARMS, label: t('dashboard.allFarms') },
          ...farms.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={report.farm?.id ?? ALL_FARMS}
        onChange={setFarmId}
      />
    </ChipScrollView>
  );

  return (
    <Page
      tone="primary"
      title={t('dashboard.links.reports')}
      subtitle={t('dashboard.links.reportsDescription')}
      headerContent={filters}
    >
      <PageScrollView>
        <ReportContent report={report} onShowAllFarms={() => setFarmId(ALL_FARMS)} />
      </PageScrollView>
    </Page>
  );
}

function ReportContent({ report, onShowAllFarms }: { report: SeasonReport | undefined; onShowAllFarms: () => void }) {
  const { t } = useTranslation();
  if (report?.farm && report.summaries.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('reports.empty.farmTitle')}
        message={t('reports.empty.farmMessage')}
        action={{ label: t('reports.empty.showAllFarms'), onPress: onShowAllFarms }}
      />
    );
  }
  if (!report || report.summaries.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
        action={{ label: t('reports.empty.addPlan'), icon: Plus, onPress: () => router.navigate('/plan-editor') }}
      />
    );
  }

  const scopeNames = [report.season.label, report.farm?.name];
  return (
    <>
      <ReportPreview report={report} />
      <DocumentCard
        kind="pdf"
        icon={FileText}
        source={{
          nameParts: [t('reports.pdf.title'), ...scopeNames],
          buildHtml: (context, onProgress) => buildSeasonReportHtml(report, context, onProgress),
        }}
      />
      <DocumentCard
        kind="workbook"
        icon={FileSpreadsheet}
        source={{
          nameParts: [t('reports.recordTypes.budget'), ...scopeNames],
          buildSheets: (state, context) => buildPlanSheets(state, report.summaries, context),
        }}
      />
      <Disclaimer />
    </>
  );
}

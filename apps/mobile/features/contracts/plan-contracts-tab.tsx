import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PageFooter } from '@/components/page/page-footer';
import { SectionHeader } from '@/components/section-header';
import { getCropKey } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useFormatter } from '@/i18n/use-formatter';
import { selectContractsByPlan } from '@/store/selectors/contracts';
import { ContractList } from './contract-list';
import { getPlanPosition } from './position-bar';
import { PositionCard } from './position-card';
import { RevenueCard } from './revenue-card';
import { selectCropPosition } from './select-crop-position';

export function PlanContractsTab({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { formatTonnes, formatRandPerTonne } = useFormatter();
  const { plan, projection } = summary;
  const linkedContracts = useScreenSelector((state) => selectContractsByPlan(state, plan.id));
  const unlinkedTonnes = useScreenSelector((state) => selectCropPosition(state, plan)?.unlinkedTonnes);
  const cropWideShare = summary.contracts.find(({ contract }) => contract === null);

  const openCropContracts = () =>
    router.dismissTo({ pathname: '/market', params: { view: 'contracts', cropKey: getCropKey(plan) } });

  const hasLinkedContracts = linkedContracts.length > 0;
  const revenueSection = (
    <>
      <SectionHeader title={t('contracts.plan.revenueTitle')} />
      <RevenueCard projection={projection} />
    </>
  );
  const header = (
    <>
      {summary.contracts.length > 0 ? (
        <PositionCard position={getPlanPosition(summary)} />
      ) : (
        <EmptyState
          icon={FilePenLine}
          tone="warning"
          title={t('contracts.empty.title')}
          message={t('contracts.empty.message')}
        />
      )}
      {unlinkedTonnes?.gt(0) && (
        <Notice
          tone="info"
          icon={Link}
          message={t('contracts.plan.unlinked', { tonnes: formatTonnes(unlinkedTonnes) })}
          onPress={openCropContracts}
        />
      )}
      {cropWideShare && (
        <RowCard testID="crop-wide-share">
          <ListRow
            leading={<IconTile icon={ChartPie} tone="warning" />}
            title={t('contracts.plan.cropShare')}
            subtitle={t('contracts.plan.cropShareDetail')}
            value={formatTonnes(cropWideShare.tonnes)}
            valueCaption={formatRandPerTonne(cropWideShare.lockedPrice)}
            onPress={openCropContracts}
          />
        </RowCard>
      )}
      {hasLinkedContracts ? (
        <SectionHeader title={t('contracts.count', { count: linkedContracts.length })} />
      ) : (
        revenueSection
      )}
    </>
  );

  return (
    <>
      <ContractList
        seasonId={plan.seasonId}
        contracts={linkedContracts}
        header={header}
        footer={hasLinkedContracts && revenueSection}
      />
      <PageFooter>
        <Button
          icon={Plus}
          label={t('contracts.add')}
          onPress={() => router.navigate({ pathname: '/contract-editor', params: { planId: plan.id } })}
        />
      </PageFooter>
    </>
  );
}

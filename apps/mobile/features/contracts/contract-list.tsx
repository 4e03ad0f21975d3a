import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Link from 'lucide-react-native/icons/link';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contract } from '@/api/records';
import { RowCardSegment } from '@/components/card';
import { CropTile, IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PageList } from '@/components/page/page-content';
import { groupBy } from '@/domain/collections';
import { findDuplicateReferenceIds, getContractScope } from '@/domain/contract';
import { getCropKey } from '@/domain/crop';
import { openNewPlanEditor } from '@/features/plans/plan-routes';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { getSiloName, selectSilos } from '@/features/silos/silo-reference';
import { getCropName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectPlansBySeason } from '@/store/selectors/plans';
import { spacing } from '@/theme/tokens';
import { useContractLink } from './use-contract-link';

interface ContractListProps {
  seasonId: string | undefined;
  contracts: Contract[];
  /** Names the crop on each row. */
  hasMixedCrops?: boolean;
  header: ReactNode;
  footer?: ReactNode;
}

/** Page content that lists contracts of one season, and flags those that need the farmer's attention. */
export function ContractList({ seasonId, contracts, hasMixedCrops, header, footer }: ContractListProps) {
  const { syncNow } = useSession();
  const seasonContracts = useScreenSelector((state) => selectContractsBySeason(state, seasonId));
  const plans = useScreenSelector((state) => selectPlansBySeason(state, seasonId));
  const duplicateIds = useMemo(() => findDuplicateReferenceIds(seasonContracts), [seasonContracts]);
  const plansByCropKey = useMemo(() => groupBy(plans, getCropKey), [plans]);
  return (
    <PageList
      isContiguous
      data={contracts}
      keyExtractor={({ id }) => id}
      header={header}
      footer={footer}
      onRefresh={syncNow}
      renderItem={({ item: contract, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === contracts.length - 1}>
          <ContractRow contract={contract} isCropShown={hasMixedCrops} />
          <ContractFlags
            contract={contract}
            isDuplicate={duplicateIds.has(contract.id)}
            cropPlanCount={plansByCropKey.get(getCropKey(contract))?.length ?? 0}
          />
        </RowCardSegment>
      )}
    />
  );
}

function ContractRow({ contract, isCropShown }: { contract: Contract; isCropShown?: boolean }) {
  const { t } = useTranslation();
  const { formatTonnes, formatRandPerTonne, formatMonth } = useFormatter();
  const siloName = getSiloName(contract, useAppSelector(selectSilos));
  const unbreakableMonth = formatMonth(contract.deliveryMonth).replace(' ', '\u00a0');
  const details = [isCropShown && getCropName(contract, t), contract.buyer, siloName, unbreakableMonth].filter(Boolean);
  const subtitleLines = [joinDetails(...details.slice(0, -2)), joinDetails(...details.slice(-2))];
  return (
    <ListRow
      testID="contract-row"
      leading={isCropShown ? <CropTile crop={contract.crop} /> : <IconTile icon={FilePenLine} tone="warning" />}
      title={contract.reference}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={formatTonnes(contract.tonnes)}
      valueCaption={formatRandPerTonne(contract.lockedPrice)}
      onPress={() => router.navigate({ pathname: '/contract-editor', params: { contractId: contract.id } })}
    />
  );
}

interface ContractFlagsProps {
  contract: Contract;
  isDuplicate: boolean;
  cropPlanCount: number;
}

function ContractFlags({ contract, isDuplicate, cropPlanCount }: ContractFlagsProps) {
  const { t } = useTranslation();
  const linkContract = useContractLink();
  const isUnplanned = cropPlanCount === 0;
  const isLinkable = !isUnplanned && getContractScope(contract) === 'none';
  if (!isDuplicate && !isUnplanned && !isLinkable) return null;
  return (
    <View style={styles.flags}>
      {isDuplicate && <Notice tone="warning" message={t('contracts.flags.duplicate')} />}
      {isUnplanned && (
        <Notice tone="info" message={t('contracts.flags.unplanned')} onPress={() => openNewPlanEditor(contract)} />
      )}
      {isLinkable && (
        <Notice
          tone="info"
          icon={Link}
          message={t('contracts.flags.unlinked')}
          onPress={() => linkContract(contract, cropPlanCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

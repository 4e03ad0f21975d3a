import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { SectionHeader } from '@/components/section-header';
import { ALL_CROPS, CropFilter } from '@/features/crops/crop-filter';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectCropPositionsBySeason } from '@/store/selectors/portfolio';
import { ContractList } from './contract-list';
import { CropPositionList } from './crop-position-list';
import { PositionCard } from './position-card';

interface ContractsViewProps {
  seasonId: string | undefined;
  /** The crop filter. A key that the season does not have shows every crop. */
  cropKey: string | undefined;
  onCropChange: (cropKey: string) => void;
  onAdd: () => void;
}

export function ContractsView({ seasonId, cropKey, onCropChange, onAdd }: ContractsViewProps) {
  const { t } = useTranslation();
  const positions = useScreenSelector((state) => selectCropPositionsBySeason(state, seasonId));
  const seasonContracts = useScreenSelector((state) => selectContractsBySeason(state, seasonId));

  const position = positions.length > 1 ? positions.find((candidate) => candidate.cropKey === cropKey) : positions[0];
  const contracts = position?.contracts ?? seasonContracts;
  const isSeasonEmpty = seasonContracts.length === 0;
  const importAction = {
    label: t('contracts.import'),
    icon: FileUp,
    onPress: () => router.navigate('/import?kind=contracts'),
  };

  const header = (
    <>
      {!isSeasonEmpty && (
        <CropFilter crops={positions} value={position?.cropKey ?? ALL_CROPS} onChange={onCropChange} />
      )}
      {contracts.length > 0 &&
        (position ? (
          <PositionCard position={position} />
        ) : (
          <CropPositionList positions={positions} onSelect={onCropChange} />
        ))}
      {contracts.length > 0 ? (
        <SectionHeader title={t('contracts.count', { count: contracts.length })} />
      ) : (
        <EmptyState
          icon={FilePenLine}
          tone="warning"
          title={isSeasonEmpty ? t('contracts.empty.title') : t('contracts.empty.cropTitle')}
          message={t('contracts.empty.message')}
          action={{ label: t('contracts.add'), icon: Plus, onPress: onAdd }}
          secondaryAction={importAction}
        />
      )}
    </>
  );

  return (
    <ContractList
      seasonId={seasonId}
      contracts={contracts}
      hasMixedCrops={!position}
      header={header}
      footer={contracts.length > 0 && <Button {...importAction} variant="text" />}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { CropPlan, RecordDraft } from '@/api/records';
import { MissingRecordPage } from '@/components/page/missing-record';
import { getToday } from '@/domain/calendar-date';
import type { CropIdentity } from '@/domain/crop';
import { getHarvestMonth } from '@/domain/quote';
import { proposeSeason } from '@/domain/season';
import { useNewRecordId } from '@/features/records/use-new-record-id';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { toSiloReference } from '@/features/silos/silo-reference';
import { selectContractById } from '@/store/selectors/contracts';
import { selectPlanById } from '@/store/selectors/plans';
import { selectCropPositionsBySeason } from '@/store/selectors/portfolio';
import { selectActiveSeason, selectSeasonById } from '@/store/selectors/seasons';
import { ContractEditor } from './contract-editor';
import type { InitialContract } from './contract-schema';

const DEFAULT_CROP: CropIdentity = { crop: 'maize-white' };

/** A new contract applies to `plan` when the editor was opened from one, and otherwise to all plans of its crop. */
function proposeContract(
  season: RecordDraft<'season'>,
  { crop, cropLabel }: CropIdentity,
  plan?: CropPlan,
): InitialContract {
  return {
    seasonId: season.id,
    crop,
    cropLabel,
    cropPlanId: plan?.id,
    appliesToCrop: !plan,
    deliveryMonth: getHarvestMonth(crop, season),
    ...toSiloReference(plan),
  };
}

export function ContractEditorScreen() {
  const { contractId, planId, cropKey } = useLocalSearchParams<{
    contractId?: string;
    planId?: string;
    cropKey?: string;
  }>();
  const contract = useScreenSelector((state) => selectContractById(state, contractId));
  const plan = useScreenSelector((state) => selectPlanById(state, planId));
  const season = useScreenSelector((state) => selectSeasonById(state, plan?.seasonId) ?? selectActiveSeason(state));
  const positions = useScreenSelector((state) => selectCropPositionsBySeason(state, season?.id));
  const proposedSeason = { id: useNewRecordId(), ...proposeSeason(getToday()) };
  if ((contractId && !contract) || (planId && !plan)) return <MissingRecordPage />;

  const crop = plan ?? positions.find((position) => position.cropKey === cropKey) ?? positions[0] ?? DEFAULT_CROP;
  return (
    <ContractEditor
      contract={contract ?? proposeContract(season ?? proposedSeason, crop, plan)}
      proposedSeason={proposedSeason}
    />
  );
}

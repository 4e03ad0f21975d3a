import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Contract, CropPlan } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { canLinkContract } from '@/domain/contract';
import { getNameSortKey } from '@/domain/text';
import { selectPlanById, selectPlansBySeason } from './plans';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  listLiveChildren,
  type OptionalId,
  type RecordsState,
} from './record-tables';
import { selectLiveSeasonId, selectSeasonById } from './seasons';

// `appliesToCrop` is ignored beside a `cropPlanId`, so losing the plan must not spread the contract over the others.
const unlinkContract = weakMapMemoize((contract: Contract): Contract => ({
  ...contract,
  cropPlanId: null,
  appliesToCrop: false,
}));

function resolveLink(contract: Contract, linkedPlan: CropPlan | undefined): Contract {
  const isLinkValid = !contract.cropPlanId || (linkedPlan && canLinkContract(contract, linkedPlan));
  return isLinkValid ? contract : unlinkContract(contract);
}

/** By delivery month, then reference. A contract whose plan is gone, or has another crop or season, is unlinked. */
export const selectContractsBySeason = createListSelector(
  [createTableSelector('contract'), selectPlansBySeason, selectLiveSeasonId],
  (contracts, plans, seasonId) => {
    const planById = new Map<OptionalId, CropPlan>(plans.map((plan) => [plan.id, plan]));
    const resolvedContracts = listLiveChildren(contracts, 'seasonId', seasonId).map((contract) =>
      resolveLink(contract, planById.get(contract.cropPlanId)),
    );
    return sortByKey(resolvedContracts, ({ deliveryMonth, reference, id }) =>
      joinSortKeys(deliveryMonth, getNameSortKey(reference), id),
    );
  },
);

function selectContractsOfPlanSeason(state: RecordsState, planId: OptionalId): Contract[] {
  return selectContractsBySeason(state, selectPlanById(state, planId)?.seasonId);
}

/** The contracts linked to this one plan; crop-wide contracts are not among them. */
export const selectContractsByPlan = createListSelector(
  [selectContractsOfPlanSeason, selectPlanById],
  (contracts, plan) => contracts.filter(({ cropPlanId }) => cropPlanId === plan?.id),
);

export function selectContractById(state: RecordsState, contractId: OptionalId): Contract | undefined {
  const contract = findLiveRecord(state.data.records.contract, contractId);
  if (!contract || !selectSeasonById(state, contract.seasonId)) return undefined;
  return resolveLink(contract, selectPlanById(state, contract.cropPlanId));
}

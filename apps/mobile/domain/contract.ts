import type { Contract, CropPlan } from '@/api/records';
import { groupBy } from './collections';
import { isSameCrop } from './crop';
import { normaliseLabel } from './text';

/** A contract applies to one plan, to all plans of its crop in the season, or to none. */
export type ContractScope = 'plan' | 'crop' | 'none';

type SeasonCrop = Pick<CropPlan, 'seasonId' | 'crop' | 'cropLabel'>;
type ContractReference = Pick<Contract, 'id' | 'seasonId' | 'reference'>;

export function getContractScope(contract: Pick<Contract, 'cropPlanId' | 'appliesToCrop'>): ContractScope {
  if (contract.cropPlanId) return 'plan';
  return contract.appliesToCrop ? 'crop' : 'none';
}

export function canLinkContract(contract: SeasonCrop, plan: SeasonCrop): boolean {
  return contract.seasonId === plan.seasonId && isSameCrop(contract, plan);
}

function getReferenceKey({ seasonId, reference }: ContractReference): string {
  return `${seasonId} ${normaliseLabel(reference)}`;
}

/** Whether another contract of the same season has the reference of `candidate`, ignoring case and outer spaces. */
export function isDuplicateReference(candidate: ContractReference, contracts: readonly ContractReference[]): boolean {
  const referenceKey = getReferenceKey(candidate);
  return contracts.some((contract) => contract.id !== candidate.id && getReferenceKey(contract) === referenceKey);
}

/** Returns each group of contracts that share a reference, which two offline phones can cause. */
export function groupDuplicateReferences<Item extends ContractReference>(contracts: readonly Item[]): Item[][] {
  return [...groupBy(contracts, getReferenceKey).values()].filter((group) => group.length > 1);
}

export function findDuplicateReferenceIds(contracts: readonly ContractReference[]): Set<string> {
  const duplicates = groupDuplicateReferences(contracts).flat();
  return new Set(duplicates.map(({ id }) => id));
}

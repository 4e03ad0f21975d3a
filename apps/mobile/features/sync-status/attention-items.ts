import { createSelector } from '@reduxjs/toolkit';
import type { Contract, Rainfall } from '@/api/records';
import { getRecordKey } from '@/store/data-state';
import { selectRejectedEdits, selectReplacedEdits, type RejectedEdit, type ReplacedEdit } from '@/store/sync-selectors';
import { selectDuplicateContractGroups, selectExcessiveRainfallGroups } from './sync-status-selectors';

type SectionName = 'rejected' | 'replaced' | 'duplicate';

export type AttentionItem =
  | { kind: 'heading'; section: SectionName }
  | { kind: 'rejected'; edit: RejectedEdit }
  | { kind: 'replaced'; edit: ReplacedEdit }
  | { kind: 'contracts'; records: Contract[] }
  | { kind: 'rainfall'; records: Rainfall[] };

function buildSection(section: SectionName, items: AttentionItem[]): AttentionItem[] {
  return items.length > 0 ? [{ kind: 'heading', section }, ...items] : [];
}

/** Everything that the farmer must resolve, flattened for a virtualised list. */
export const selectAttentionItems = createSelector(
  [selectRejectedEdits, selectReplacedEdits, selectDuplicateContractGroups, selectExcessiveRainfallGroups],
  (rejectedEdits, replacedEdits, contractGroups, rainfallGroups) => {
    const rejectedItems = rejectedEdits.map((edit): AttentionItem => ({ kind: 'rejected', edit }));
    const replacedItems = replacedEdits.map((edit): AttentionItem => ({ kind: 'replaced', edit }));
    const contractItems = contractGroups.map((records): AttentionItem => ({ kind: 'contracts', records }));
    const rainfallItems = rainfallGroups.map((records): AttentionItem => ({ kind: 'rainfall', records }));
    return [
      ...buildSection('rejected', rejectedItems),
      ...buildSection('replaced', replacedItems),
      ...buildSection('duplicate', [...contractItems, ...rainfallItems]),
    ];
  },
);

export function getAttentionItemKey(item: AttentionItem): string {
  if (item.kind === 'heading') return item.section;
  if ('edit' in item) return `${item.kind}:${getRecordKey(item.edit.recordType, item.edit.record.id)}`;
  return `${item.kind}:${item.records[0]?.id}`;
}

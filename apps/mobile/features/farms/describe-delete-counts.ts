import type { TFunction } from 'i18next';
import { DESCENDANT_TYPES, type DeleteCounts } from '@/store/selectors/delete-counts';

/** "This also deletes 3 fields and 2 crop plans. 1 contract stays, but loses its link to a crop plan." */
export function describeDeleteCounts({ descendantCounts, unlinkedContractCount }: DeleteCounts, t: TFunction): string {
  const phrases = DESCENDANT_TYPES.flatMap((recordType) => {
    const count = descendantCounts[recordType];
    return count ? [t(`farms.cascade.${recordType}`, { count })] : [];
  });
  const lastPhrase = phrases.pop();
  if (!lastPhrase) return t('farms.cascade.removesNothing');

  const records = phrases.length > 0 ? `${phrases.join(', ')} ${t('common.and')} ${lastPhrase}` : lastPhrase;
  const removal = t('farms.cascade.removes', { records });
  return unlinkedContractCount > 0
    ? `${removal}\n\n${t('farms.cascade.unlinks', { count: unlinkedContractCount })}`
    : removal;
}

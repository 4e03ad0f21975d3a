import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Silo } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getSiloKey } from '@/domain/pocket-price';
import { getNameSortKey } from '@/domain/text';
import type { RootState } from '@/store/root-reducer';
import { createTableSelector, listLiveRecords } from '@/store/selectors/record-tables';

/** The form value of SiloField: a listed silo, a typed name, or neither. */
export const siloReferenceSchema = z.object({ siloId: z.string().nullable(), siloText: z.string().nullable() });

export type SiloReference = z.infer<typeof siloReferenceSchema>;

export function toSiloReference(record?: Partial<SiloReference>): SiloReference {
  return { siloId: record?.siloId ?? null, siloText: record?.siloText ?? null };
}

export function hasSilo({ siloId, siloText }: Partial<SiloReference>): boolean {
  return Boolean(siloId || siloText);
}

export function getSiloName({ siloId, siloText }: Partial<SiloReference>, silos: readonly Silo[]): string | null {
  return siloId ? (silos.find(({ id }) => id === siloId)?.name ?? siloId) : siloText || null;
}

export const selectSilos = createSelector([(state: RootState) => state.market.silos.items], (silos) =>
  sortByKey(silos, ({ name }) => getNameSortKey(name)),
);

/** The distinct silos that the farmer's records name. */
export const selectUsedSilos = createSelector(
  [createTableSelector('cropPlan'), createTableSelector('contract'), createTableSelector('customSiloBasis')],
  (plans, contracts, customBases): SiloReference[] => {
    const records = [...listLiveRecords(plans), ...listLiveRecords(contracts), ...listLiveRecords(customBases)];
    const referencesByKey = new Map(records.map((record) => [getSiloKey(record), toSiloReference(record)]));
    return sortByKey([...referencesByKey.values()].filter(hasSilo), getSiloKey);
  },
);

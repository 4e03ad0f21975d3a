import Big, { type BigSource } from 'big.js';
import type { CostLine, CustomSiloBasis, SiloBasis } from '@/api/records';
import { sortByKey } from './collections';
import { isSameCrop, type CropIdentity } from './crop';
import type { PlanRecords } from './plan-summary';
import { normaliseLabel } from './text';

/** A listed silo (`siloId`) or a typed one (`siloText`). */
export type SiloIdentity = Pick<CustomSiloBasis, 'siloId' | 'siloText'>;

/** A crop at a silo. Plans and contracts both have this shape. */
export type Delivery = SiloIdentity & CropIdentity;

/** In rand per tonne. Handling and transport are always the farmer's own figures. */
export interface Deductions {
  /** A negative basis is a premium. */
  basis: number | null;
  handling: number | null;
  transport: number | null;
}

export interface SiloDeductions extends Deductions {
  isCustomBasis: boolean;
  /** The published row in force, also when the farmer's basis replaces it. */
  publishedBasis: SiloBasis | undefined;
  customBasis: CustomSiloBasis | undefined;
}

const TRANSPORT_LABEL = /transport|haul|cartage|freight|vervoer|karwei/i;

export function getSiloKey({ siloId, siloText }: SiloIdentity): string {
  return siloId ? `id:${siloId}` : `text:${normaliseLabel(siloText)}`;
}

/** Returns the row with the latest `effectiveDate` that is not after `today`. */
function findBasisInForce(rows: readonly SiloBasis[], delivery: Delivery, today: string): SiloBasis | undefined {
  const effectiveRows = rows.filter(
    (row) => row.siloId === delivery.siloId && row.commodity === delivery.crop && row.effectiveDate <= today,
  );
  return sortByKey(effectiveRows, ({ effectiveDate }) => effectiveDate).pop();
}

/** Two offline phones can each save a record for one silo and crop; the later edit applies. */
export function findCustomBasis(records: readonly CustomSiloBasis[], delivery: Delivery): CustomSiloBasis | undefined {
  const siloKey = getSiloKey(delivery);
  const matches = records.filter(
    (record) =>
      getSiloKey(record) === siloKey && isSameCrop({ crop: record.commodity, cropLabel: record.cropLabel }, delivery),
  );
  return sortByKey(matches, ({ updatedAt, id }) => updatedAt + id).pop();
}

export function resolveDeductions(
  delivery: Delivery,
  publishedRows: readonly SiloBasis[],
  customRecords: readonly CustomSiloBasis[],
  today: string,
): SiloDeductions {
  const publishedBasis = findBasisInForce(publishedRows, delivery, today);
  const customBasis = findCustomBasis(customRecords, delivery);
  return {
    basis: customBasis?.basis ?? publishedBasis?.basis ?? null,
    handling: customBasis?.handling ?? null,
    transport: customBasis?.transport ?? null,
    isCustomBasis: customBasis?.basis != null,
    publishedBasis,
    customBasis,
  };
}

/** Returns `null` without a basis. The result is negative when the deductions exceed `safexPrice`. */
export function calculatePocketPrice(safexPrice: BigSource, { basis, handling, transport }: Deductions): Big | null {
  if (basis === null) return null;
  return Big(safexPrice)
    .minus(basis)
    .minus(handling ?? 0)
    .minus(transport ?? 0);
}

/** Returns the counted cost lines labelled as transport, which a transport deduction would count a second time. */
export function findTransportLines({ budget, costLines }: Pick<PlanRecords, 'budget' | 'costLines'>): CostLine[] {
  return budget?.mode === 'itemised' ? costLines.filter(({ label }) => TRANSPORT_LABEL.test(label)) : [];
}

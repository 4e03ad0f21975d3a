/** The units that have a translation. A cost line's `unit` can also be free text. */
export const COST_UNITS = ['kg', 't', 'l', 'kernels', 'bag', 'unit'] as const;
export type CostUnit = (typeof COST_UNITS)[number];

/** What `unitPrice` buys: one applied unit, a pack of a fixed size, or a pack whose size the farmer enters. */
export type PricedPer = 'appliedUnit' | 'tonne' | 'bag50Kg' | 'kilogramBag' | 'kernelBag' | 'litreContainer' | 'pack';

const FIXED_PACK_SIZES: Partial<Record<PricedPer, number>> = { appliedUnit: 1, tonne: 1000, bag50Kg: 50 };

type OptionalUnit = string | null | undefined;

export function isCostUnit(unit: OptionalUnit): unit is CostUnit {
  return COST_UNITS.some((costUnit) => costUnit === unit);
}

/** Returns the "priced per" choices for a quantity in `unit`. The first is the default. */
export function listPricedPerOptions(unit: OptionalUnit): [PricedPer, ...PricedPer[]] {
  switch (unit) {
    case 'kg':
      return ['appliedUnit', 'tonne', 'bag50Kg', 'kilogramBag'];
    case 'l':
      return ['appliedUnit', 'litreContainer'];
    case 'kernels':
      return ['kernelBag'];
    default:
      return ['appliedUnit', 'pack'];
  }
}

export function needsPackSize(pricedPer: PricedPer): boolean {
  return FIXED_PACK_SIZES[pricedPer] === undefined;
}

/** Returns the `packSize` to store, or `null` when `pricedPer` needs an `enteredPackSize` and has none. */
export function getPackSize(pricedPer: PricedPer, enteredPackSize?: number | null): number | null {
  return FIXED_PACK_SIZES[pricedPer] ?? enteredPackSize ?? null;
}

/** Returns the choice that a stored `unit` and `packSize` stand for. */
export function getPricedPer(unit: OptionalUnit, packSize: number | null | undefined): PricedPer {
  const options = listPricedPerOptions(unit);
  const fixedOption = options.find((option) => FIXED_PACK_SIZES[option] === (packSize ?? 1));
  return fixedOption ?? options.find(needsPackSize) ?? 'pack';
}

import Big, { type BigSource } from 'big.js';
import { clampToZero, divideOrNull, sumBy, ZERO } from './decimal';

export const ONE_KILOGRAM = Big('0.001');

export interface ContractedTonnes {
  tonnes: BigSource;
  lockedPrice: BigSource;
}

export interface ContractTotals {
  marketedTonnes: Big;
  contractValue: Big;
  /** Weighted by tonnes; `null` without contracts. */
  averageLockedPrice: Big | null;
}

/** Unrounded. `revenue` is `null` while tonnes need a price. */
export interface Sales {
  productionTonnes: Big;
  unsoldTonnes: Big;
  contractedRevenue: Big;
  revenue: Big | null;
}

export function sumContracts(contracts: readonly ContractedTonnes[]): ContractTotals {
  const marketedTonnes = sumBy(contracts, ({ tonnes }) => tonnes);
  const contractValue = sumBy(contracts, ({ tonnes, lockedPrice }) => Big(tonnes).times(lockedPrice));
  return { marketedTonnes, contractValue, averageLockedPrice: divideOrNull(contractValue, marketedTonnes) };
}

/** Returns the contracted tonnes beyond production. Contracts are in whole kilograms, so less than one is none. */
export function calculateShortfall(marketedTonnes: Big, productionTonnes: Big): Big {
  if (marketedTonnes.lte(productionTonnes)) return ZERO;
  const shortfallTonnes = marketedTonnes.minus(productionTonnes);
  return shortfallTonnes.lt(ONE_KILOGRAM) ? ZERO : shortfallTonnes;
}

/** Sells `productionTonnes` into the contracts first, and the rest at `pricePerTonne`. */
export function calculateSales(productionTonnes: Big, pricePerTonne: Big | null, contracts: ContractTotals): Sales {
  const { marketedTonnes, contractValue, averageLockedPrice } = contracts;
  const unsoldTonnes = clampToZero(productionTonnes.minus(marketedTonnes));
  const contractedRevenue =
    averageLockedPrice && marketedTonnes.gt(productionTonnes)
      ? productionTonnes.times(averageLockedPrice)
      : contractValue;

  let revenue: Big | null = null;
  if (pricePerTonne) revenue = contractedRevenue.plus(unsoldTonnes.times(pricePerTonne));
  else if (averageLockedPrice && unsoldTonnes.lt(ONE_KILOGRAM)) revenue = contractedRevenue;

  return { productionTonnes, unsoldTonnes, contractedRevenue, revenue };
}

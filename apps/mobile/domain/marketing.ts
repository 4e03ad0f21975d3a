import type Big from 'big.js';
import type { Crop, Quote } from '@/api/records';
import { groupBy, sortByKey } from './collections';
import { CROPS } from './crop';
import { roundToCent, sumBy } from './decimal';
import type { Outcome } from './outcome';
import type { Projection } from './projection';
import { calculateShortfall, type ContractedTonnes } from './sales';

export interface CommodityQuotes {
  commodity: Quote['commodity'];
  isPlanned: boolean;
  /** Nearest contract month first. */
  quotes: Quote[];
}

/** Returns the commodities in `plannedCrops` first, each part in crop order. */
export function groupQuotesByCommodity(quotes: readonly Quote[], plannedCrops: readonly Crop[]): CommodityQuotes[] {
  const sortedQuotes = sortByKey(quotes, ({ contractMonth }) => contractMonth);
  const groups = [...groupBy(sortedQuotes, ({ commodity }) => commodity)].map(([commodity, commodityQuotes]) => ({
    commodity,
    isPlanned: plannedCrops.includes(commodity),
    quotes: commodityQuotes,
  }));
  return sortByKey(groups, ({ commodity, isPlanned }) => `${isPlanned ? 0 : 1} ${CROPS.indexOf(commodity)}`);
}

/** Subtracts the break-even price as displayed, so the three amounts on screen add up. */
export function calculateBreakEvenMargin(pocketPrice: Big, breakEvenPrice: Big): Big {
  return pocketPrice.minus(roundToCent(breakEvenPrice));
}

/** Whether the contracts, with the unsold tonnes at `pocketPrice`, cover the plan's direct costs. */
export function isCostCoveredAtPrice(pocketPrice: Big, projection: Projection): boolean {
  if (projection.isCostCoveredByContracts) return true;
  const requiredPrice = projection.averageLockedPrice ? projection.requiredUnsoldPrice : projection.breakEvenPrice;
  return requiredPrice !== null && calculateBreakEvenMargin(pocketPrice, requiredPrice).gte(0);
}

/** Returns how far `tonnes` and `otherContracts` together exceed `productionTonnes`. */
export function calculateExcessTonnes(
  tonnes: number,
  otherContracts: readonly ContractedTonnes[],
  productionTonnes: Big,
): Big {
  return calculateShortfall(sumBy(otherContracts, (contract) => contract.tonnes).plus(tonnes), productionTonnes);
}

/** `deliveredTonnes` is the part of production that earns a locked price. */
export function splitRevenue({ productionTonnes, unsoldTonnes, contractedRevenue, revenue }: Outcome) {
  return {
    deliveredTonnes: productionTonnes.minus(unsoldTonnes),
    unsoldRevenue: revenue && revenue.minus(contractedRevenue),
  };
}

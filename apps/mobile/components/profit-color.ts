import type Big from 'big.js';
import type { ColorName } from '@/theme/colors';

/** Returns `error` for a loss, and `defaultColor` for zero, a profit or no figure. */
export function getProfitColor(profit: Big | null, defaultColor: ColorName = 'onSurface'): ColorName {
  return profit?.lt(0) ? 'error' : defaultColor;
}

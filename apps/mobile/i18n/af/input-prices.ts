import type { Translations } from '../translations';

export const inputPrices: Translations['inputPrices'] = {};

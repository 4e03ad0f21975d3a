import type { Translations } from '../translations';

export const contracts: Translations['contracts'] = {};

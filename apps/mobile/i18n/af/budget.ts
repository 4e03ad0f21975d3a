import type { Translations } from '../translations';

export const budget: Translations['budget'] = {};

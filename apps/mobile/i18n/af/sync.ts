import type { Translations } from '../translations';

export const sync: Translations['sync'] = {};

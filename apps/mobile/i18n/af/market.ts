import type { Translations } from '../translations';

export const market: Translations['market'] = {};

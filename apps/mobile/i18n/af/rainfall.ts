import type { Translations } from '../translations';

export const rainfall: Translations['rainfall'] = {};

import type { Translations } from '../translations';

export const seasons: Translations['seasons'] = {};

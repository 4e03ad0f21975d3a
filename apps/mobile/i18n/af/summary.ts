import type { Translations } from '../translations';

export const summary: Translations['summary'] = {};

import type { Translations } from '../translations';

export const reuse: Translations['reuse'] = {};

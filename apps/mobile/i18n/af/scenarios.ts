import type { Translations } from '../translations';

export const scenarios: Translations['scenarios'] = {};

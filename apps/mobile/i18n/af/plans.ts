import type { Translations } from '../translations';

export const plans: Translations['plans'] = {};

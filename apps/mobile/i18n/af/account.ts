import type { Translations } from '../translations';

export const account: Translations['account'] = {};

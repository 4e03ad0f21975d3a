import type { Translations } from '../translations';

export const reports: Translations['reports'] = {};

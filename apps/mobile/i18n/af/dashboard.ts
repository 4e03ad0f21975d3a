import type { Translations } from '../translations';

export const dashboard: Translations['dashboard'] = {};

import type { Translations } from '../translations';

export const auth: Translations['auth'] = {};

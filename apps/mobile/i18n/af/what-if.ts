import type { Translations } from '../translations';

export const whatIf: Translations['whatIf'] = {};

import type { Translations } from '../translations';

export const imports: Translations['imports'] = {};

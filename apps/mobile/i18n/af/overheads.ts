import type { Translations } from '../translations';

export const overheads: Translations['overheads'] = {};

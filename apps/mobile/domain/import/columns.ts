import { createAliasLookup } from './alias-lookup';

export const IMPORT_KINDS = ['rainfall', 'fields', 'contracts'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type Column = keyof typeof COLUMN_ALIASES;
/** The type of the record that receives the rows. A file can have a column of the same name. */
export type TargetType = 'farm' | 'season';
export type ValueColumn = Exclude<Column, TargetType>;

/** Only the listed units are accepted, so "Area (acres)" is never read as hectares. */
function listAliases(names: string, units = ''): string[] {
  return names.split('|').flatMap((name) => [name, ...units.split('|').map((unit) => name + unit)]);
}

const COLUMN_ALIASES = {
  farm: listAliases('farm|farms|farm name|plaas|plase|plaasnaam'),
  season: listAliases('season|seisoen'),
  date: listAliases('date|day|datum|dag'),
  mm: listAliases(
    'mm|rain|rainfall|rain measured|millimetres|reën|reënval|reën gemeet|neerslag|millimeter',
    'mm|in mm',
  ),
  note: listAliases('note|notes|comment|comments|remarks|nota|notas|opmerking|opmerkings|kommentaar'),
  name: listAliases('field|fields|field name|name|land|lande|landnaam|naam|kamp'),
  hectares: listAliases('ha|hectares|hectare|area|size|hektaar|hektare|oppervlakte|oppervlak|grootte', 'ha|in ha'),
  reference: listAliases('reference|ref|contract|verwysing|verwysingsnommer|kontrak', 'number|no|nommer|nr'),
  crop: listAliases('crop|commodity|product|grain|gewas|kommoditeit|produk|graan'),
  tonnes: listAliases('tonnes|tonne|tons|ton|tonnage|quantity|tonnemaat|hoeveelheid', 't|ton|tonnes'),
  lockedPrice: listAliases(
    'R/t|price|locked price|contract price|prys|vasgestelde prys|kontrakprys',
    'R|R/t|R/ton|/t|/ton|per ton|per tonne',
  ),
  deliveryMonth: listAliases(
    'delivery month|delivery date|delivery|month|leweringsmaand|leweringsdatum|lewering|maand',
  ),
  buyer: listAliases('buyer|koper'),
  silo: listAliases('silo|delivery silo|leweringsilo|leweringspunt'),
};

export const findColumn = createAliasLookup(COLUMN_ALIASES);

export const IMPORT_COLUMNS: Record<
  ImportKind,
  { required: ValueColumn[]; optional: ValueColumn[]; targetType: TargetType }
> = {
  rainfall: { required: ['date', 'mm'], optional: ['note'], targetType: 'farm' },
  fields: { required: ['name', 'hectares'], optional: [], targetType: 'farm' },
  contracts: {
    required: ['reference', 'crop', 'tonnes', 'lockedPrice', 'deliveryMonth'],
    optional: ['buyer', 'silo'],
    targetType: 'season',
  },
};

import { limits } from '@/api/generated/limits';
import type { Contract, Crop } from '@/api/records';
import { isSameCrop, type CropIdentity } from '../crop';
import { normaliseLabel } from '../text';
import { createAliasLookup, toNameKey } from './alias-lookup';
import { classifyNamedRows } from './classify-rows';
import type { Importer } from './importer';
import type { RowReader } from './row-reader';

export type ImportedContract = Pick<
  Contract,
  'reference' | 'crop' | 'cropLabel' | 'tonnes' | 'lockedPrice' | 'deliveryMonth' | 'buyer' | 'siloId' | 'siloText'
>;

const findCrop = createAliasLookup<Exclude<Crop, 'other'> | 'unspecific'>({
  'maize-white': ['white maize', 'maize white', 'witmielies', 'witmielie', 'mielies wit', 'WMAZ', 'WM', 'WM1'],
  'maize-yellow': ['yellow maize', 'maize yellow', 'geelmielies', 'geelmielie', 'mielies geel', 'YMAZ', 'YM', 'YM1'],
  soybeans: ['soybeans', 'soybean', 'soya beans', 'soya', 'soy', 'sojabone', 'sojaboon', 'soja', 'sojas'],
  sunflower: ['sunflower', 'sunflowers', 'sunflower seed', 'sonneblom', 'sonneblomme', 'sonneblomsaad', 'SUNS'],
  wheat: ['wheat', 'koring', 'WEAT'],
  sorghum: ['sorghum', 'grain sorghum', 'graansorghum', 'SORG'],
  unspecific: ['maize', 'mealies', 'corn', 'mielies', 'mielie', 'other', 'ander'],
});

/** A grading code after the crop's name, as in "White maize (WM1)" and "Koring B1". */
const GRADE_SUFFIX = /[\s(](?:WM|YM|SB|FH|GM|B) ?\d\)?$/i;

function readCrop(reader: RowReader): CropIdentity {
  const name = reader.readText('crop', limits.Contract.cropLabel);
  const crop = findCrop(name.replace(GRADE_SUFFIX, ''));
  if (crop === 'unspecific') reader.addError({ code: 'unspecificCrop', column: 'crop' });
  else if (crop) return { crop, cropLabel: null };
  return { crop: 'other', cropLabel: name };
}

/** A silo id is the slug of its name, so a typed name and the listed silo have the same key. */
function getSiloNameKey({ siloId, siloText }: ImportedContract): string {
  return toNameKey(siloId ?? siloText ?? '');
}

/** An empty optional cell states nothing, so it matches any saved value. */
function matchesSavedContract(contract: ImportedContract, saved: ImportedContract): boolean {
  return (
    isSameCrop(contract, saved) &&
    contract.tonnes === saved.tonnes &&
    contract.lockedPrice === saved.lockedPrice &&
    contract.deliveryMonth === saved.deliveryMonth &&
    ['', normaliseLabel(saved.buyer)].includes(normaliseLabel(contract.buyer)) &&
    ['', getSiloNameKey(saved)].includes(getSiloNameKey(contract))
  );
}

export const contractImporter: Importer<ImportedContract> = {
  kind: 'contracts',
  createRowParser({ silos }) {
    const findSiloId = createAliasLookup(Object.fromEntries(silos.map(({ id, name }) => [id, [name]])));
    return (reader) => {
      const siloName = reader.readOptionalText('silo', limits.Contract.siloText);
      const siloId = (siloName && findSiloId(siloName)) ?? null;
      return {
        reference: reader.readText('reference', limits.Contract.reference),
        ...readCrop(reader),
        tonnes: reader.readNumber('tonnes'),
        lockedPrice: reader.readNumber('lockedPrice'),
        deliveryMonth: reader.readDate('deliveryMonth'),
        buyer: reader.readOptionalText('buyer', limits.Contract.buyer),
        siloId,
        siloText: siloId ? null : siloName,
      };
    };
  },
  classifyRows: (rows, savedContracts) =>
    classifyNamedRows(rows, savedContracts, ({ reference }) => reference, matchesSavedContract),
};

import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Fence from 'lucide-react-native/icons/fence';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { RecordEdit, Silo } from '@/api/records';
import { sumBy } from '@/domain/decimal';
import type { Formatter } from '@/domain/formatter';
import { contractImporter, type ImportedContract } from '@/domain/import/contract-importer';
import { fieldImporter, type ImportedField } from '@/domain/import/field-importer';
import type { Importer } from '@/domain/import/importer';
import { rainfallImporter, type ImportedRainfall } from '@/domain/import/rainfall-importer';
import { sumRainfall } from '@/domain/rainfall';
import { getSiloName } from '@/features/silos/silo-reference';
import { getCropName, joinDetails } from '@/i18n/labels';
import type { RootState } from '@/store/root-reducer';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectFieldsByFarm, selectUnsortedRainfallByFarm } from '@/store/selectors/farms';
import type { Tone } from '@/theme/colors';

export interface LabelContext {
  t: TFunction;
  formatter: Formatter;
  silos: readonly Silo[];
}

/** Connects an importer to the store and the screens. `targetId` is the id of the receiving farm or season. */
export interface ImportDefinition<Values> {
  importer: Importer<Values>;
  icon: LucideIcon;
  tone: Tone;
  selectSavedRecords(state: RootState, targetId: string): readonly Values[];
  buildEdit(values: Values, id: string, targetId: string): RecordEdit;
  describeValues(
    values: Values,
    context: LabelContext,
  ): { title: string; amount: string; price?: string; details?: string | null };
  formatTotal(records: Values[], formatter: Formatter): string;
}

const rainfall: ImportDefinition<ImportedRainfall> = {
  importer: rainfallImporter,
  icon: CloudRain,
  tone: 'info',
  selectSavedRecords: selectUnsortedRainfallByFarm,
  buildEdit: (values, id, farmId) => ({ recordType: 'rainfall', record: { ...values, id, farmId } }),
  describeValues: ({ date, mm, note }, { formatter }) => ({
    title: formatter.formatDate(date),
    amount: formatter.formatMillimetres(mm),
    details: note,
  }),
  formatTotal: (observations, formatter) => formatter.formatMillimetres(sumRainfall(observations)),
};

const fields: ImportDefinition<ImportedField> = {
  importer: fieldImporter,
  icon: Fence,
  tone: 'primary',
  selectSavedRecords: selectFieldsByFarm,
  buildEdit: (values, id, farmId) => ({ recordType: 'field', record: { ...values, id, farmId } }),
  describeValues: ({ name, hectares }, { formatter }) => ({ title: name, amount: formatter.formatHectares(hectares) }),
  formatTotal: (records, formatter) => formatter.formatHectares(sumBy(records, ({ hectares }) => hectares)),
};

const contracts: ImportDefinition<ImportedContract> = {
  importer: contractImporter,
  icon: FilePenLine,
  tone: 'warning',
  selectSavedRecords: selectContractsBySeason,
  buildEdit: (values, id, seasonId) => ({
    recordType: 'contract',
    record: { ...values, id, seasonId, cropPlanId: null, appliesToCrop: true },
  }),
  describeValues: (contract, { t, formatter, silos }) => ({
    title: contract.reference,
    // Unrounded, so that the farmer can see how a value such as "1,250" was read.
    amount: `${formatter.formatDecimal(contract.tonnes)}\u00a0${t('terms.units.t')}`,
    price: formatter.formatRandPerTonne(contract.lockedPrice),
    details: joinDetails(
      contract.crop === 'other'
        ? t('imports.preview.otherCrop', { name: getCropName(contract, t) })
        : getCropName(contract, t),
      formatter.formatMonth(contract.deliveryMonth),
      contract.buyer,
      getSiloName(contract, silos),
    ),
  }),
  formatTotal: (records, formatter) => formatter.formatTonnes(sumBy(records, ({ tonnes }) => tonnes)),
};

export const IMPORT_DEFINITIONS = { rainfall, fields, contracts };

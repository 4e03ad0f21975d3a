import type { TFunction } from 'i18next';
import type { RecordByType, RecordType, SyncedRecord } from '@/api/records';
import { NO_VALUE } from '@/domain/formatter';
import { getSiloName } from '@/features/silos/silo-reference';
import { sync as englishTexts } from '@/i18n/en/sync';
import { getUnitName } from '@/i18n/labels';
import { getProvinceName } from '@/i18n/provinces';
import { findPlanName, type DescriptionContext } from './describe-record';

export interface FieldDifference {
  label: string;
  localValue: string;
  remoteValue: string;
}

type AnyFieldName = { [Type in RecordType]: keyof RecordByType[Type] }[RecordType];
/** A new record field fails the type check until it has a label and a format. */
type FieldName = Exclude<AnyFieldName, 'id' | 'ownerId' | 'createdAt' | 'updatedAt' | 'budgetId'>;
type FieldValues = {
  [Name in FieldName]: {
    [Type in RecordType]: Name extends keyof RecordByType[Type] ? NonNullable<RecordByType[Type][Name]> : never;
  }[RecordType];
};
type RecordFields = { [Name in FieldName]?: FieldValues[Name] | null };
type FieldFormats = { [Name in FieldName]: (value: FieldValues[Name]) => string | null | undefined };

function createFieldFormats(context: DescriptionContext): FieldFormats {
  const { t, formatter, records, silos } = context;
  const formatExactPercent = (value: number) => `${formatter.formatDecimal(value)}%`;
  // Tonnes and yields keep every decimal, because rounding could make two different values read the same.
  const formatExactTonnes = (value: number) => `${formatter.formatDecimal(value)}\u00a0${t('terms.units.t')}`;
  const formatExactYield = (value: number) =>
    `${formatter.formatDecimal(value)}\u00a0${t('terms.units.tonnesPerHectare')}`;
  const formatChoice = (value: keyof typeof englishTexts.values | boolean) => t(`sync.values.${value}`);
  const formatCrop = (crop: FieldValues['crop']) => t(`terms.crops.${crop}`);
  const findSeasonLabel = (seasonId: string) => records.season[seasonId]?.label;
  return {
    activeSeasonId: findSeasonLabel,
    amount: formatter.formatRand,
    annualInterestPercent: formatExactPercent,
    appliesToCrop: formatChoice,
    basis: formatter.formatRandPerTonne,
    buyer: String,
    category: (category) => t(`terms.costCategories.${category}`),
    combinedPerHa: formatter.formatRandPerHectare,
    commodity: formatCrop,
    crop: formatCrop,
    cropLabel: String,
    cropPlanId: (planId) => findPlanName(planId, context),
    date: formatter.formatDate,
    deleted: formatChoice,
    deliveryMonth: formatter.formatMonth,
    endDate: formatter.formatDate,
    entry: formatChoice,
    farmId: (farmId) => records.farm[farmId]?.name,
    fieldId: (fieldId) => records.field[fieldId]?.name,
    fieldName: String,
    handling: formatter.formatRandPerTonne,
    hectares: formatter.formatHectares,
    inputPriceId: (inputPriceId) => records.farmInputPrice[inputPriceId]?.name,
    interestMonthCount: formatter.formatDecimal,
    label: String,
    language: formatChoice,
    lockedPrice: formatter.formatRandPerTonne,
    mm: formatter.formatMillimetres,
    mode: formatChoice,
    name: String,
    note: String,
    notes: String,
    packSize: formatter.formatDecimal,
    perHa: formatter.formatRandPerHectare,
    perTonne: formatter.formatRandPerTonne,
    planPrice: formatter.formatRandPerTonne,
    planPriceContractMonth: formatter.formatMonth,
    planPriceSetAt: formatter.formatDateTime,
    planPriceSource: formatChoice,
    price: formatter.formatUnitPrice,
    province: (province) => getProvinceName(province, t),
    qtyPerHa: formatter.formatDecimal,
    reference: String,
    revenuePercent: formatExactPercent,
    seasonId: findSeasonLabel,
    siloId: (siloId) => getSiloName({ siloId }, silos),
    siloText: String,
    startDate: formatter.formatDate,
    tonnes: formatExactTonnes,
    transport: formatter.formatRandPerTonne,
    unit: (unit) => getUnitName(unit, t),
    unitPrice: formatter.formatUnitPrice,
    yieldExpected: formatExactYield,
    yieldOptimistic: formatExactYield,
    yieldPessimistic: formatExactYield,
  };
}

function isFieldName(name: string): name is FieldName {
  return name in englishTexts.fields;
}

export function findFieldLabel(name: string, t: TFunction): string | undefined {
  return isFieldName(name) ? t(`sync.fields.${name}`) : undefined;
}

function formatField<Name extends FieldName>(record: RecordFields, name: Name, formats: FieldFormats): string {
  const value: FieldValues[Name] | null | undefined = record[name];
  return (value !== null && value !== undefined && formats[name](value)) || NO_VALUE;
}

/** Lists the fields whose values differ between two versions of one record. An absent field equals null. */
export function listDifferences(
  localRecord: SyncedRecord,
  remoteRecord: SyncedRecord | undefined,
  context: DescriptionContext,
): FieldDifference[] {
  const localFields: RecordFields = localRecord;
  const remoteFields: RecordFields = remoteRecord ?? {};
  const formats = createFieldFormats(context);
  return Object.keys({ ...localFields, ...remoteFields })
    .filter(isFieldName)
    .filter((name) => (localFields[name] ?? null) !== (remoteFields[name] ?? null))
    .map((name) => ({
      label: context.t(`sync.fields.${name}`),
      localValue: formatField(localFields, name, formats),
      remoteValue: formatField(remoteFields, name, formats),
    }));
}

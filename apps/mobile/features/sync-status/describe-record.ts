import type { TFunction } from 'i18next';
import type { RecordChange, Silo } from '@/api/records';
import type { Formatter } from '@/domain/formatter';
import { getSiloName } from '@/features/silos/silo-reference';
import { getCostLineName, getCropName, getPlanName, joinDetails } from '@/i18n/labels';
import type { RecordTables } from '@/store/data-state';

export interface DescriptionContext {
  t: TFunction;
  formatter: Formatter;
  /** Includes tombstones, so that a deleted parent still has a name. */
  records: RecordTables;
  silos: readonly Silo[];
}

export function findPlanName(planId: string, { records, t }: DescriptionContext): string | undefined {
  const plan = records.cropPlan[planId];
  if (!plan) return undefined;
  const field = plan.fieldId ? records.field[plan.fieldId] : undefined;
  return getPlanName({ ...plan, fieldName: field?.name ?? plan.fieldName }, t);
}

/** Returns the name by which the farmer knows a record, and the name of its parent. */
export function describeRecord(
  { recordType, record }: RecordChange,
  context: DescriptionContext,
): { name: string; parentName?: string } {
  const { t, formatter, records, silos } = context;
  const findFarmName = (farmId: string) => records.farm[farmId]?.name;
  const findSeasonLabel = (seasonId: string) => records.season[seasonId]?.label;
  switch (recordType) {
    case 'settings':
      return { name: t('sync.settingsName') };
    case 'farm':
      return { name: record.name };
    case 'season':
      return { name: record.label };
    case 'field':
      return { name: record.name, parentName: findFarmName(record.farmId) };
    case 'farmInputPrice':
      return { name: record.name, parentName: findSeasonLabel(record.seasonId) };
    case 'overheadCost':
      return { name: record.label, parentName: findSeasonLabel(record.seasonId) };
    case 'cropPlan':
      return {
        name: findPlanName(record.id, context) ?? getPlanName(record, t),
        parentName: findSeasonLabel(record.seasonId),
      };
    case 'budget':
      return { name: findPlanName(record.cropPlanId, context) ?? t('terms.recordTypes.budget') };
    case 'costLine':
      return { name: getCostLineName(record, t), parentName: findPlanName(record.budgetId, context) };
    case 'contract':
      return { name: record.reference, parentName: findSeasonLabel(record.seasonId) };
    case 'customSiloBasis':
      return { name: joinDetails(getSiloName(record, silos), getCropName({ ...record, crop: record.commodity }, t)) };
    case 'rainfall':
      return {
        name: joinDetails(formatter.formatMillimetres(record.mm), formatter.formatDate(record.date)),
        parentName: findFarmName(record.farmId),
      };
  }
}

/** Returns the route on which the farmer edits a record. */
export function getEditorHref({ recordType, record }: RecordChange): string {
  switch (recordType) {
    case 'settings':
      return '/settings';
    case 'farm':
      return `/farm-editor?farmId=${record.id}`;
    case 'season':
      return `/season-editor?seasonId=${record.id}`;
    case 'field':
      return `/field-editor?farmId=${record.farmId}&fieldId=${record.id}`;
    case 'farmInputPrice':
      return `/input-price-editor?inputPriceId=${record.id}`;
    case 'overheadCost':
      return `/overhead-editor?seasonId=${record.seasonId}&overheadId=${record.id}`;
    case 'cropPlan':
      return `/plan-editor?planId=${record.id}`;
    case 'budget':
      return `/plan/${record.cropPlanId}?tab=budget`;
    case 'costLine':
      return `/cost-line-editor?planId=${record.budgetId}&costLineId=${record.id}`;
    case 'contract':
      return `/contract-editor?contractId=${record.id}`;
    case 'customSiloBasis':
      return `/pocket-price?commodity=${record.commodity}`;
    case 'rainfall':
      return `/rainfall-editor?farmId=${record.farmId}&rainfallId=${record.id}`;
  }
}

import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { CostCategory, Crop, RecordByType, RecordType } from '@/api/records';
import { getSiloName, selectSilos } from '@/features/silos/silo-reference';
import { getPlanName, getUnitName, joinDetails } from '@/i18n/labels';
import { getProvinceName } from '@/i18n/provinces';
import type { Translations } from '@/i18n/translations';
import type { RootState } from '@/store/root-reducer';
import { selectFarmById, selectFieldById } from '@/store/selectors/farms';
import { selectPlans } from '@/store/selectors/plans';
import { selectInputPriceById } from '@/store/selectors/season-costs';
import { selectSeasonById } from '@/store/selectors/seasons';
import {
  buildDateCell,
  buildMonthCell,
  buildNumberCell,
  buildPercentCell,
  buildTextCell,
  buildTimestampCell,
  type DataCell,
} from './cells';

type SyncFieldName = 'id' | 'ownerId' | 'createdAt' | 'updatedAt' | 'deleted';
export type FieldName<Type extends RecordType> = Exclude<keyof RecordByType[Type], SyncFieldName>;

/** A new record type or field fails the type check until it has a column. Key order is sheet and column order. */
export type RecordColumns = {
  [Type in RecordType]: { [Name in FieldName<Type>]: (value: NonNullable<RecordByType[Type][Name]>) => DataCell };
};

function buildPlanNameById(state: RootState, t: TFunction): Map<string, string> {
  return new Map(
    selectPlans(state).map((plan) => {
      const seasonLabel = selectSeasonById(state, plan.seasonId)?.label;
      return [plan.id, joinDetails(seasonLabel, selectFarmById(state, plan.farmId)?.name, getPlanName(plan, t))];
    }),
  );
}

export function createRecordColumns(state: RootState, t: TFunction): RecordColumns {
  const planNameById = buildPlanNameById(state, t);
  const buildPlanCell = (id: string) => buildTextCell(planNameById.get(id));
  const buildFarmCell = (id: string) => buildTextCell(selectFarmById(state, id)?.name);
  const buildSeasonCell = (id: string) => buildTextCell(selectSeasonById(state, id)?.label);
  const buildCropCell = (crop: Crop) => t(`terms.crops.${crop}`);
  // Every cost line has these cells, and `t` costs more than the rest of its row.
  const buildCategoryCell = weakMapMemoize((category: CostCategory) => t(`terms.costCategories.${category}`));
  const buildChoiceCell = weakMapMemoize((value: keyof Translations['sync']['values'] | boolean) =>
    t(`sync.values.${value}`),
  );
  const buildUnitCell = weakMapMemoize((unit: string) => buildTextCell(getUnitName(unit, t)));
  const buildRandCell = (value: number) => buildNumberCell(value, 'rand');
  const buildRandPerTonneCell = (value: number) => buildNumberCell(value, 'randPerTonne');
  const buildUnitPriceCell = (value: number) => buildNumberCell(value, 'unitPrice');
  const buildYieldCell = (value: number) => buildNumberCell(value, 'exactYield');
  const buildRateCell = (percent: number) => buildPercentCell(percent, 'exactPercent');
  const siloColumns = {
    siloId: (siloId: string) => buildTextCell(getSiloName({ siloId }, selectSilos(state))),
    siloText: buildTextCell,
  };

  return {
    farm: { name: buildTextCell, province: (name) => buildTextCell(getProvinceName(name, t)), notes: buildTextCell },
    field: { farmId: buildFarmCell, name: buildTextCell, hectares: buildNumberCell },
    season: { label: buildTextCell, startDate: buildDateCell, endDate: buildDateCell },
    cropPlan: {
      seasonId: buildSeasonCell,
      farmId: buildFarmCell,
      fieldName: buildTextCell,
      crop: buildCropCell,
      cropLabel: buildTextCell,
      hectares: buildNumberCell,
      yieldPessimistic: buildYieldCell,
      yieldExpected: buildYieldCell,
      yieldOptimistic: buildYieldCell,
      planPrice: buildRandPerTonneCell,
      planPriceSource: buildChoiceCell,
      planPriceSetAt: buildTimestampCell,
      planPriceContractMonth: buildMonthCell,
      ...siloColumns,
      fieldId: (id) => buildTextCell(selectFieldById(state, id)?.name),
    },
    budget: { cropPlanId: buildPlanCell, mode: buildChoiceCell, combinedPerHa: buildRandCell },
    costLine: {
      budgetId: buildPlanCell,
      category: buildCategoryCell,
      label: buildTextCell,
      entry: buildChoiceCell,
      perHa: buildRandCell,
      qtyPerHa: buildNumberCell,
      unit: buildUnitCell,
      unitPrice: buildUnitPriceCell,
      packSize: buildNumberCell,
      inputPriceId: (id) => buildTextCell(selectInputPriceById(state, id)?.name),
      perTonne: buildRandPerTonneCell,
      revenuePercent: buildRateCell,
      annualInterestPercent: buildRateCell,
      interestMonthCount: buildNumberCell,
    },
    farmInputPrice: {
      seasonId: buildSeasonCell,
      category: buildCategoryCell,
      name: buildTextCell,
      price: buildUnitPriceCell,
      packSize: buildNumberCell,
      unit: buildUnitCell,
    },
    overheadCost: { seasonId: buildSeasonCell, label: buildTextCell, amount: buildRandCell },
    contract: {
      seasonId: buildSeasonCell,
      deliveryMonth: buildMonthCell,
      reference: buildTextCell,
      buyer: buildTextCell,
      crop: buildCropCell,
      cropLabel: buildTextCell,
      tonnes: (value) => buildNumberCell(value, 'exactTonnes'),
      lockedPrice: buildRandPerTonneCell,
      ...siloColumns,
      cropPlanId: buildPlanCell,
      appliesToCrop: buildChoiceCell,
    },
    customSiloBasis: {
      ...siloColumns,
      commodity: buildCropCell,
      cropLabel: buildTextCell,
      basis: buildRandPerTonneCell,
      handling: buildRandPerTonneCell,
      transport: buildRandPerTonneCell,
    },
    rainfall: {
      farmId: buildFarmCell,
      date: buildDateCell,
      mm: (value) => buildNumberCell(value, 'millimetres'),
      note: buildTextCell,
    },
    settings: { language: buildChoiceCell, activeSeasonId: buildSeasonCell },
  };
}

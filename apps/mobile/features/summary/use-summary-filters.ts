import { useMemo, useState } from 'react';
import type { CropPlan, Farm, Season } from '@/api/records';
import type { Option } from '@/components/chip';
import { sortByKey } from '@/domain/collections';
import { getNameSortKey, normaliseLabel } from '@/domain/text';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { selectFarms } from '@/store/selectors/farms';
import { selectPlanSummaryById } from '@/store/selectors/plan-summaries';
import { selectPlans } from '@/store/selectors/plans';
import { createListSelector, selectRecordTables, type RecordsState } from '@/store/selectors/record-tables';
import { selectSeasons } from '@/store/selectors/seasons';

export const FILTER_NAMES = ['farmIds', 'fieldKeys', 'seasonIds'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

/** An empty list matches every plan. */
type FilterValues = Record<FilterName, string[]>;

const NO_FILTERS: FilterValues = { farmIds: [], fieldKeys: [], seasonIds: [] };

const selectSummariesOfPlans = createListSelector(
  [selectRecordTables, (_state: RecordsState, plans: CropPlan[]) => plans],
  (records, plans) => {
    const state = { data: { records } };
    return plans.flatMap((plan) => selectPlanSummaryById(state, plan.id) ?? []);
  },
);

/** By name, so that the plans of a deleted field can still be filtered. */
function getFieldKey({ farmId, fieldName }: CropPlan): string {
  return `${farmId} ${normaliseLabel(fieldName)}`;
}

function listFieldOptions(plans: CropPlan[], farms: Farm[]): Option[] {
  const hasSeveralFarms = new Set(plans.map(({ farmId }) => farmId)).size > 1;
  const planByFieldKey = new Map(plans.map((plan) => [getFieldKey(plan), plan]));
  const options = [...planByFieldKey].map(([value, { fieldName, farmId }]) => ({
    value,
    label: joinDetails(fieldName, hasSeveralFarms && farms.find(({ id }) => id === farmId)?.name),
  }));
  return sortByKey(options, ({ label }) => getNameSortKey(label));
}

/** Ignores values that are no longer among `options`, since the menu could not clear them. */
function buildFilter(options: Option[], storedValues: string[]) {
  const values = storedValues.filter((value) => options.some((option) => option.value === value));
  return { options, values, isMatch: (value: string) => values.length === 0 || values.includes(value) };
}

function applyFilters(filterValues: FilterValues, plans: CropPlan[], farms: Farm[], seasons: Season[]) {
  const farmOptions = farms.map(({ id, name }) => ({ value: id, label: name }));
  const seasonOptions = seasons.map(({ id, label }) => ({ value: id, label }));
  const farmIds = buildFilter(farmOptions, filterValues.farmIds);
  const seasonIds = buildFilter(seasonOptions, filterValues.seasonIds);
  const farmPlans = plans.filter((plan) => farmIds.isMatch(plan.farmId));
  const fieldKeys = buildFilter(listFieldOptions(farmPlans, farms), filterValues.fieldKeys);
  return {
    filters: { farmIds, fieldKeys, seasonIds },
    matchingPlans: farmPlans.filter((plan) => seasonIds.isMatch(plan.seasonId) && fieldKeys.isMatch(getFieldKey(plan))),
  };
}

export function useSummaryFilters(initialSeasonId: string) {
  const plans = useScreenSelector(selectPlans);
  const farms = useScreenSelector(selectFarms);
  const seasons = useScreenSelector(selectSeasons);
  const [filterValues, setFilterValues] = useState({ ...NO_FILTERS, seasonIds: [initialSeasonId] });
  const { filters, matchingPlans } = useMemo(
    () => applyFilters(filterValues, plans, farms, seasons),
    [filterValues, plans, farms, seasons],
  );
  return {
    filters,
    summaries: useScreenSelector((state) => selectSummariesOfPlans(state, matchingPlans)),
    setFilter: (name: FilterName, values: string[]) => setFilterValues((current) => ({ ...current, [name]: values })),
    clearFilters: () => setFilterValues(NO_FILTERS),
  };
}

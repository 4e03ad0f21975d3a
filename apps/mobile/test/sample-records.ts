import type { CostLine } from '@/api/records';
import * as factories from './factories';

const { buildId, FARM_ID, SEASON_ID, PLAN_ID } = factories;

export const SECOND_FARM_ID = buildId(101);
export const PREVIOUS_SEASON_ID = buildId(102);
export const SOYBEAN_PLAN_ID = buildId(103);
export const SUNFLOWER_PLAN_ID = buildId(104);
export const YELLOW_MAIZE_PLAN_ID = buildId(105);
export const PREVIOUS_PLAN_ID = buildId(106);

const ROOIBULT = { fieldId: buildId(111), fieldName: 'Rooibult', hectares: 410 };
const PAN_OOS = { fieldId: buildId(112), fieldName: 'Pan Oos', hectares: 180 };
const SPRUITLAND = { fieldId: buildId(113), fieldName: 'Spruitland', hectares: 145.5, farmId: SECOND_FARM_ID };

const COST_LINES: Partial<CostLine>[] = [
  { id: factories.COST_LINE_ID, category: 'fertiliser', ...buildQuantityCost(500, 'kg', 12400), packSize: 1000 },
  { category: 'seed', ...buildQuantityCost(0.5, 'bag', 6300) },
  { category: 'pestControl', label: 'Herbicide and insecticide', perHa: 2380 },
  { category: 'fuel', label: 'Diesel', ...buildQuantityCost(75, 'l', 22) },
  { category: 'lime', ...buildQuantityCost(1, 't', 700) },
  { category: 'other', label: 'Repairs', perHa: 1400 },
  { budgetId: SUNFLOWER_PLAN_ID, category: 'seed', perHa: 4200 },
  { budgetId: SUNFLOWER_PLAN_ID, category: 'fertiliser', ...buildQuantityCost(150, 'kg', null) },
];

const RAINFALL_MM_BY_DATE = {
  '2025-09-24': 14,
  '2025-10-18': 31,
  '2025-11-20': 64,
  '2025-12-12': 97,
  '2026-01-15': 121,
  '2026-02-09': 83,
  '2026-03-04': 70,
  '2026-09-27': 8,
  '2026-10-21': 46,
  '2026-11-06': 35,
  '2026-11-24': 53,
  '2026-12-09': 48.5,
  '2026-12-22': 63.5,
  '2027-01-03': 22,
  '2027-01-08': 12,
};

function buildQuantityCost(qtyPerHa: number, unit: string, unitPrice: number | null): Partial<CostLine> {
  return { entry: 'qtyPrice', perHa: null, qtyPerHa, unit, unitPrice };
}

function buildYields(yieldPessimistic: number, yieldExpected: number, yieldOptimistic: number) {
  return { yieldPessimistic, yieldExpected, yieldOptimistic };
}

/** Two farms and two seasons, with one incomplete budget. */
export function buildSampleRecords() {
  const { buildCropPlan, buildBudget, buildContract } = factories;
  const silo = { siloId: 'bothaville' };
  const soybeans = { crop: 'soybeans', ...buildYields(1.5, 2.1, 2.5), ...silo } as const;
  return {
    farm: [
      factories.buildFarm({ province: 'Free State' }),
      factories.buildFarm({ id: SECOND_FARM_ID, name: 'Vaalbank', province: 'North West' }),
    ],
    season: [
      factories.buildSeason(),
      factories.buildSeason({
        id: PREVIOUS_SEASON_ID,
        label: '2025/26',
        startDate: '2025-09-01',
        endDate: '2026-08-31',
      }),
    ],
    field: [{ fieldId: factories.FIELD_ID, fieldName: 'Damland', hectares: 320 }, ROOIBULT, PAN_OOS, SPRUITLAND].map(
      ({ fieldId, fieldName, ...field }) => factories.buildField({ id: fieldId, name: fieldName, ...field }),
    ),
    cropPlan: [
      buildCropPlan({ hectares: 320, ...buildYields(4.2, 6, 7.2), planPrice: 3400, ...silo }),
      buildCropPlan({ id: SOYBEAN_PLAN_ID, ...ROOIBULT, ...soybeans, planPrice: 7300 }),
      buildCropPlan({
        id: SUNFLOWER_PLAN_ID,
        ...PAN_OOS,
        crop: 'sunflower',
        ...buildYields(1.3, 1.8, 2.2),
        planPrice: 8900,
      }),
      buildCropPlan({ id: YELLOW_MAIZE_PLAN_ID, ...SPRUITLAND, crop: 'maize-yellow', planPrice: 3250 }),
      buildCropPlan({
        id: PREVIOUS_PLAN_ID,
        seasonId: PREVIOUS_SEASON_ID,
        hectares: 320,
        ...soybeans,
        planPrice: 7050,
      }),
    ],
    budget: [
      buildBudget({ id: PLAN_ID, mode: 'itemised', combinedPerHa: null }),
      buildBudget({ id: SOYBEAN_PLAN_ID, combinedPerHa: 10350 }),
      buildBudget({ id: SUNFLOWER_PLAN_ID, mode: 'itemised', combinedPerHa: null }),
      buildBudget({ id: YELLOW_MAIZE_PLAN_ID, combinedPerHa: 14900 }),
      buildBudget({ id: PREVIOUS_PLAN_ID, combinedPerHa: 9800 }),
    ],
    costLine: COST_LINES.map((line, index) => factories.buildCostLine({ id: buildId(9200 + index), ...line })),
    contract: [
      buildContract({ tonnes: 400, lockedPrice: 3680, ...silo }),
      buildContract({ id: buildId(301), reference: 'WM-2714', lockedPrice: 3800, deliveryMonth: '2027-08', ...silo }),
      buildContract({
        id: buildId(302),
        reference: 'SB-1180',
        crop: 'soybeans',
        appliesToCrop: true,
        tonnes: 500,
        lockedPrice: 7620,
        deliveryMonth: '2027-05',
      }),
    ],
    rainfall: Object.entries(RAINFALL_MM_BY_DATE).map(([date, mm], index) =>
      factories.buildRainfall({ id: buildId(400 + index), date, mm, note: mm === 12 ? 'Soft rain overnight' : null }),
    ),
  } satisfies factories.RecordLists;
}

/** The sample records with long names and nine-digit amounts. */
export function buildExtremeRecords() {
  const records = buildSampleRecords();
  const appendSuffix = (name: string) => `${name} langs die ou Tweebuffelsmeteenskootmorsdoodgeskietfontein-pad`;
  const scale = 100;
  return {
    ...records,
    farm: records.farm.map((farm) => (farm.id === FARM_ID ? { ...farm, name: appendSuffix(farm.name) } : farm)),
    season: records.season.map((season) =>
      season.id === SEASON_ID ? { ...season, label: 'Somerseisoen droëland 2026/27' } : season,
    ),
    field: records.field.map((field) => ({
      ...field,
      name: appendSuffix(field.name),
      hectares: field.hectares * scale,
    })),
    cropPlan: records.cropPlan.map((plan) => ({ ...plan, hectares: plan.hectares * scale })),
    costLine: records.costLine.map((line) => ({ ...line, label: line.label && appendSuffix(line.label) })),
    contract: records.contract.map((contract) => ({
      ...contract,
      reference: `${contract.reference}/VOORSEISOEN/2027/0000418277-BOTHAVILLE`,
      tonnes: contract.tonnes * scale,
    })),
  } satisfies factories.RecordLists;
}

import {
  buildContract,
  buildCostLine,
  buildCropPlan,
  buildFarm,
  buildFarmInputPrice,
  buildField,
  buildId,
  buildOverheadCost,
  buildRainfall,
  buildRecordsState,
  buildSeason,
  CONTRACT_ID,
  COST_LINE_ID,
  FARM_ID,
  FIELD_ID,
  INPUT_PRICE_ID,
  OVERHEAD_ID,
  PLAN_ID,
  RAINFALL_ID,
  SEASON_ID,
  type RecordLists,
} from '@/test/factories';
import { selectBudgetByPlan, selectCostLineById, selectCostLinesByPlan } from './budgets';
import { selectContractById, selectContractsByPlan, selectContractsBySeason } from './contracts';
import { selectFarms, selectFieldById, selectFieldsByFarm, selectRainfallByFarm, selectRainfallById } from './farms';
import { selectPlanById, selectPlansByField, selectPlansBySeason } from './plans';
import { selectPortfolioBySeason } from './portfolio';
import {
  selectInputPriceById,
  selectInputPricesBySeason,
  selectOverheadById,
  selectOverheadsBySeason,
} from './season-costs';

const DELETED_FARM = { farm: [buildFarm({ deleted: true })] };
const DELETED_SEASON = { season: [buildSeason({ deleted: true })] };
const DELETED_PLAN = { cropPlan: [buildCropPlan({ deleted: true })] };
const DELETED_FIELD = { field: [buildField({ deleted: true })] };

function buildState(overrides: RecordLists) {
  return buildRecordsState({
    costLine: [buildCostLine()],
    contract: [buildContract({ cropPlanId: PLAN_ID, appliesToCrop: true })],
    rainfall: [buildRainfall()],
    farmInputPrice: [buildFarmInputPrice()],
    overheadCost: [buildOverheadCost()],
    ...overrides,
  });
}

function listAbsentKeys(records: Record<string, unknown>): string[] {
  return Object.keys(records).filter((key) => records[key] === undefined);
}

describe.each([
  ['nothing', {}, []],
  ['a farm', DELETED_FARM, ['field', 'rainfall', 'plan', 'budget', 'costLine']],
  ['a season', DELETED_SEASON, ['plan', 'budget', 'costLine', 'contract', 'inputPrice', 'overhead']],
  ['a plan', DELETED_PLAN, ['plan', 'budget', 'costLine']],
  ['a field', DELETED_FIELD, ['field']],
])('deleting %s', (_description, overrides, expectedAbsent) => {
  const state = buildState(overrides);

  it(`removes [${expectedAbsent}] from lists`, () => {
    const firstRecords = {
      field: selectFieldsByFarm(state, FARM_ID)[0],
      rainfall: selectRainfallByFarm(state, FARM_ID)[0],
      plan: selectPlansBySeason(state, SEASON_ID)[0],
      budget: selectBudgetByPlan(state, PLAN_ID),
      costLine: selectCostLinesByPlan(state, PLAN_ID)[0],
      contract: selectContractsBySeason(state, SEASON_ID)[0],
      inputPrice: selectInputPricesBySeason(state, SEASON_ID)[0],
      overhead: selectOverheadsBySeason(state, SEASON_ID)[0],
    };

    expect(listAbsentKeys(firstRecords)).toEqual(expectedAbsent);
  });

  it(`removes [${expectedAbsent}] from lookups by id`, () => {
    const records = {
      field: selectFieldById(state, FIELD_ID),
      rainfall: selectRainfallById(state, RAINFALL_ID),
      plan: selectPlanById(state, PLAN_ID),
      budget: selectBudgetByPlan(state, PLAN_ID),
      costLine: selectCostLineById(state, COST_LINE_ID),
      contract: selectContractById(state, CONTRACT_ID),
      inputPrice: selectInputPriceById(state, INPUT_PRICE_ID),
      overhead: selectOverheadById(state, OVERHEAD_ID),
    };

    expect(listAbsentKeys(records)).toEqual(expectedAbsent);
  });
});

it('keeps the plan of a deleted farm out of totals, and its contract in them', () => {
  const { planCount, totalCost, unlinkedTonnes } = selectPortfolioBySeason(buildState(DELETED_FARM), SEASON_ID);

  expect([planCount, totalCost.toNumber(), unlinkedTonnes.toNumber()]).toEqual([0, 0, 200]);
});

it('keeps the link of a contract to a live plan', () => {
  expect(selectContractsByPlan(buildState({}), PLAN_ID)).toMatchObject([{ id: CONTRACT_ID }]);
});

it.each<[string, RecordLists]>([
  ['is deleted', DELETED_PLAN],
  ['is on a deleted farm', DELETED_FARM],
  ['has not arrived', { cropPlan: [] }],
  ['has another crop', { cropPlan: [buildCropPlan({ crop: 'soybeans' })] }],
  [
    'is in another season',
    { season: [buildSeason(), buildSeason({ id: 'next' })], cropPlan: [buildCropPlan({ seasonId: 'next' })] },
  ],
])('unlinks a contract whose plan %s', (_description, overrides) => {
  const state = buildState(overrides);
  const unlinked = { cropPlanId: null, appliesToCrop: false };

  expect(selectContractById(state, CONTRACT_ID)).toMatchObject(unlinked);
  expect(selectContractsBySeason(state, SEASON_ID)).toMatchObject([unlinked]);
});

it('gives a plan the current name of its field', () => {
  const state = buildState({ field: [buildField({ name: 'Vlei' })] });

  expect(selectPlansByField(state, FIELD_ID)).toMatchObject([{ fieldName: 'Vlei' }]);
});

it('leaves a plan the last name of its deleted field', () => {
  const state = buildState({ field: [buildField({ name: 'Vlei', deleted: true })] });

  expect(selectPlanById(state, PLAN_ID)).toMatchObject({ fieldId: null, fieldName: 'Vlei' });
});

it('leaves a plan its own field name until the field arrives', () => {
  expect(selectPlanById(buildState({ field: [] }), PLAN_ID)).toMatchObject({ fieldId: null, fieldName: 'Damland' });
});

it('sorts names without case or accents, and numbers by value', () => {
  const farm = ['Land 10', 'land 2', 'Land', 'Éden'].map((name, index) => buildFarm({ id: buildId(index), name }));

  expect(selectFarms(buildState({ farm })).map(({ name }) => name)).toEqual(['Éden', 'Land', 'land 2', 'Land 10']);
});

it('lists rainfall newest first', () => {
  const rainfall = ['2026-12-01', '2027-01-08', '2026-10-20'].map((date) => buildRainfall({ id: date, date }));

  const observations = selectRainfallByFarm(buildState({ rainfall }), FARM_ID);

  expect(observations.map(({ date }) => date)).toEqual(['2027-01-08', '2026-12-01', '2026-10-20']);
});

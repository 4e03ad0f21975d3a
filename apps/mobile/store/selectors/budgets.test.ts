import {
  buildCostLine,
  buildFarmInputPrice,
  buildRecordsState,
  COST_LINE_ID,
  INPUT_PRICE_ID,
  PLAN_ID,
} from '@/test/factories';
import { selectCostLineById, selectCostLinesByPlan } from './budgets';

const LINKED_LINE = buildCostLine({ entry: 'qtyPrice', qtyPerHa: 75, unitPrice: 20, inputPriceId: INPUT_PRICE_ID });

it.each([
  ['a live entry', { packSize: 200 }, { unit: 'l', unitPrice: 22, packSize: 200, inputPriceId: INPUT_PRICE_ID }],
  ['a deleted entry', { deleted: true }, { unitPrice: 22, inputPriceId: null }],
  ["another season's entry", { seasonId: 'previous' }, { unitPrice: 20, inputPriceId: null }],
])('resolves a line of R20 that is linked to %s of R22', (_description, overrides, expected) => {
  const state = buildRecordsState({ costLine: [LINKED_LINE], farmInputPrice: [buildFarmInputPrice(overrides)] });

  expect(selectCostLineById(state, COST_LINE_ID)).toMatchObject(expected);
  expect(selectCostLinesByPlan(state, PLAN_ID)).toMatchObject([expected]);
});

it('lists live lines in category order', () => {
  const costLine = [
    buildCostLine({ id: 'a', category: 'other' }),
    buildCostLine({ id: 'b', category: 'seed' }),
    buildCostLine({ id: 'c', category: 'fuel', deleted: true }),
  ];

  expect(selectCostLinesByPlan(buildRecordsState({ costLine }), PLAN_ID).map(({ id }) => id)).toEqual(['b', 'a']);
});

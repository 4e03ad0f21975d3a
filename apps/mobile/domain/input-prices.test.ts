import {
  buildBudget,
  buildCostLine,
  buildCropPlan,
  buildFarmInputPrice,
  buildId,
  buildPlanSummary,
  INPUT_PRICE_ID,
} from '@/test/factories';
import { calculateInputTotals, matchInputPrices } from './input-prices';

const UREA = buildFarmInputPrice({ name: 'Urea', unit: 'kg', packSize: 1000, price: 11000 });
const UREA_LINE = buildCostLine({ entry: 'qtyPrice', qtyPerHa: 250, inputPriceId: INPUT_PRICE_ID });

it('adds the quantity and cost of an input over lines and plans', () => {
  const budget = buildBudget({ mode: 'itemised' });
  const summaries = [
    buildPlanSummary({ budget, costLines: [UREA_LINE, { ...UREA_LINE, qtyPerHa: 50 }] }),
    buildPlanSummary({ budget, costLines: [UREA_LINE], plan: buildCropPlan({ id: buildId(1), hectares: 10.5 }) }),
  ];

  const [total] = calculateInputTotals([UREA], summaries);

  expect([total?.planCount, total?.quantity.toNumber(), total?.cost.toFixed(2)]).toEqual([2, 32625, '358875.00']);
});

it('excludes the lines of a budget in combined mode', () => {
  const [total] = calculateInputTotals([UREA], [buildPlanSummary({ costLines: [UREA_LINE] })]);

  expect([total?.planCount, total?.cost.toFixed(2)]).toEqual([0, '0.00']);
});

it.each([
  ['urea', 'kg', buildId(1)],
  ['Urea', 't', undefined],
  ['LAN', 'kg', undefined],
])('matches Urea in kg against %s in %s', (name, unit, expectedId) => {
  expect(matchInputPrices([UREA], [{ ...UREA, id: buildId(1), name, unit }]).get(UREA.id)).toBe(expectedId);
});

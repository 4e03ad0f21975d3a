import { buildCropPlan, buildField, buildId, buildSeason } from '@/test/factories';
import { calculateLandUse, listEarlierPlans, proposeNextFieldName } from './land-use';

it('does not let an over-planned field hide an unplanned one', () => {
  const fields = [buildField({ hectares: 100 }), buildField({ id: buildId(1), hectares: 40 })];

  const landUse = calculateLandUse(fields, [buildCropPlan({ hectares: 140 })]);

  expect(landUse.unplannedHectares.toNumber()).toBe(40);
  expect(landUse.overPlannedFieldCount).toBe(1);
});

it('does not flag plans that add up to exactly the size of their field', () => {
  const plans = [buildCropPlan({ hectares: 0.1 }), buildCropPlan({ hectares: 0.2 })];

  expect(calculateLandUse([buildField({ hectares: 0.3 })], plans).overPlannedFieldCount).toBe(0);
});

it('counts a plan without a field as planned, and leaves the field unplanned', () => {
  const landUse = calculateLandUse([buildField()], [buildCropPlan({ fieldName: 'Huurgrond', hectares: 60 })]);

  expect(landUse.plannedHectares.toNumber()).toBe(60);
  expect(landUse.unplannedHectares.toNumber()).toBe(100);
});

it('lists only the seasons before the active one', () => {
  const seasons = [2027, 2026, 2025].map((year) => buildSeason({ id: buildId(year), startDate: `${year}-09-01` }));
  const plans = seasons.map(({ id }) => buildCropPlan({ seasonId: id }));

  expect(listEarlierPlans(plans, seasons, buildSeason())).toMatchObject([{ season: { startDate: '2025-09-01' } }]);
});

it.each([
  ['Land 9', 'Land 10'],
  ['A01', 'A02'],
  ['7', '8'],
  ['Damland', ''],
])('follows the field name "%s" with "%s"', (previousName, expected) => {
  expect(proposeNextFieldName(previousName)).toBe(expected);
});

import { buildCropPlan, buildId } from '@/test/factories';
import { applyCropChanges, findPlanOverYieldLimit, type CropChange, type PlanDraft } from './crop-changes';

const CHANGED_AT = '2027-01-09T08:00:00.000Z';
const NO_CHANGE: CropChange = { cropKey: 'maize-white', planPrice: null, yieldExpected: null, isAverageYield: true };
/** 5 t/ha on average. */
const UNEQUAL_PLANS = [
  buildCropPlan({ hectares: 300, yieldExpected: 4 }),
  buildCropPlan({ id: buildId(1), fieldName: 'Spilpunt', yieldExpected: 8 }),
];

function changePlans(plans: PlanDraft[], change: Partial<CropChange>): PlanDraft[] {
  return applyCropChanges(plans, [{ ...NO_CHANGE, ...change }], CHANGED_AT);
}

it('replaces a market price with a manual one', () => {
  const plan = buildCropPlan({ planPriceSource: 'market', planPriceContractMonth: '2027-07' });

  expect(changePlans([plan], { planPrice: 4200 })).toMatchObject([
    { planPrice: 4200, planPriceSource: 'manual', planPriceContractMonth: null, planPriceSetAt: CHANGED_AT },
  ]);
});

it('returns the same object for a plan that already has the new values', () => {
  const plan = buildCropPlan({ hectares: 33.3333 });

  expect(changePlans([plan], { planPrice: 4000, yieldExpected: 6 })[0]).toBe(plan);
});

it('treats each label under other as a crop of its own', () => {
  const plans = ['Canola', 'Dry beans'].map((cropLabel) => buildCropPlan({ crop: 'other', cropLabel }));

  expect(changePlans(plans, { cropKey: 'other:canola', planPrice: 0 })).toMatchObject([
    { planPrice: 0 },
    { planPrice: 4000 },
  ]);
});

it.each([
  [5, 3.333, 6.667],
  [27, 18, 30],
  [0, 0, 0],
])('scales yields of 4, 6 and 8 t/ha to an expected %d t/ha', (yieldExpected, yieldPessimistic, yieldOptimistic) => {
  expect(changePlans([buildCropPlan()], { yieldExpected })).toMatchObject([
    { yieldPessimistic, yieldExpected, yieldOptimistic },
  ]);
});

it('derives the scenario yields of a plan whose expected yield was 0', () => {
  const plan = buildCropPlan({ yieldPessimistic: 0, yieldExpected: 0 });

  expect(changePlans([plan], { yieldExpected: 5 })).toMatchObject([{ yieldPessimistic: 3.5, yieldOptimistic: 6 }]);
});

it('scales unequal yields to a new average by hectares', () => {
  expect(changePlans(UNEQUAL_PLANS, { yieldExpected: 5.5 })).toMatchObject([
    { yieldExpected: 4.4 },
    { yieldExpected: 8.8 },
  ]);
});

it('assigns one yield to all plans when it is not an average', () => {
  const plans = changePlans(UNEQUAL_PLANS, { yieldExpected: 5.5, isAverageYield: false });

  expect(plans).toMatchObject([{ yieldExpected: 5.5 }, { yieldExpected: 5.5 }]);
});

it('finds the plan that a new average takes above 30 t/ha', () => {
  const group = { cropKey: 'maize-white', crop: 'maize-white' as const, plans: UNEQUAL_PLANS };

  const plan = findPlanOverYieldLimit(group, { ...NO_CHANGE, yieldExpected: 20 });

  expect(plan).toMatchObject({ fieldName: 'Spilpunt', yieldExpected: 32 });
});

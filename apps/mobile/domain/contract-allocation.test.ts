import { array, assert, integer, property, record } from 'fast-check';
import type { Contract, CropPlan } from '@/api/records';
import { buildContract, buildCropPlan, buildId, buildPlanSummary } from '@/test/factories';
import { allocateContracts } from './contract-allocation';
import { sumContracts } from './sales';

const PLAN_OF_600_T = buildCropPlan({ id: 'a' });
const PLAN_OF_300_T = buildCropPlan({ id: 'b', yieldExpected: 3 });
const PLANS = [PLAN_OF_600_T, PLAN_OF_300_T];

function buildCropWideContract(tonnes: number, lockedPrice = 4200): Contract {
  return buildContract({ appliesToCrop: true, tonnes, lockedPrice });
}

function listAllocatedTonnes(plans: CropPlan[], contracts: Contract[]): number[] {
  const allocations = allocateContracts(plans, contracts);
  return plans.map(({ id }) => sumContracts(allocations.get(id) ?? []).marketedTonnes.toNumber());
}

it('shares crop-wide tonnes in proportion to expected tonnes', () => {
  expect(listAllocatedTonnes(PLANS, [buildCropWideContract(450)])).toEqual([300, 150]);
});

it('allocates plan-linked tonnes first', () => {
  const contracts = [buildCropWideContract(200), buildContract({ cropPlanId: 'a', tonnes: 500 })];

  expect(listAllocatedTonnes(PLANS, contracts)).toEqual([550, 150]);
});

it('shares an excess in proportion to hectares', () => {
  expect(listAllocatedTonnes(PLANS, [buildCropWideContract(1000)])).toEqual([650, 350]);
});

it('gives a tied kilogram to the lowest id', () => {
  const plans = ['c', 'a', 'b'].map((id) => buildCropPlan({ id }));

  expect(listAllocatedTonnes(plans, [buildCropWideContract(100)])).toEqual([33.333, 33.334, 33.333]);
});

it('gives a remaining kilogram to the largest remainder', () => {
  expect(listAllocatedTonnes(PLANS, [buildCropWideContract(200)])).toEqual([133.333, 66.667]);
});

it('allocates nothing from unlinked contracts or other crops', () => {
  const contracts = [buildContract({ cropPlanId: null }), buildContract({ appliesToCrop: true, crop: 'soybeans' })];

  expect(listAllocatedTonnes(PLANS, contracts)).toEqual([0, 0]);
});

it('prices a share at the average of the crop-wide contracts', () => {
  const allocations = allocateContracts(PLANS, [buildCropWideContract(300, 4000), buildCropWideContract(100, 4400)]);

  expect(allocations.get('b')?.[0]?.lockedPrice.toNumber()).toBe(4100);
});

it('leaves a fully sold crop complete and unflagged when harvests are not whole kilograms', () => {
  const plans = ['a', 'b'].map((id) => buildCropPlan({ id, hectares: 10.25, yieldExpected: 5.25, planPrice: null }));
  const allocations = allocateContracts(plans, [buildCropWideContract(107.625)]);

  const projections = plans.map((plan) => buildPlanSummary({ plan, contracts: allocations.get(plan.id) }).projection);

  expect(projections).toMatchObject(Array(2).fill({ isComplete: true, isOverMarketed: false, hasShortfall: false }));
});

it('allocates shares that add up to the contracted tonnes', () => {
  const planFields = record({
    hectares: integer({ min: 1, max: 1e9 }).map((value) => value / 10_000),
    yieldExpected: integer({ min: 0, max: 30_000 }).map((value) => value / 1000),
  });

  assert(
    property(array(planFields, { minLength: 1 }), integer({ min: 1, max: 2e9 }), (fieldsOfPlans, kilograms) => {
      const plans = fieldsOfPlans.map((fields, index) => buildCropPlan({ id: buildId(index), ...fields }));
      const shares = [...allocateContracts(plans, [buildCropWideContract(kilograms / 1000)]).values()].flat();

      expect(sumContracts(shares).marketedTonnes.toNumber()).toBe(kilograms / 1000);
    }),
  );
});

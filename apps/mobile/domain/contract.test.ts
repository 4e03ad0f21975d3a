import { buildContract, buildCropPlan } from '@/test/factories';
import { canLinkContract, findDuplicateReferenceIds, getContractScope, isDuplicateReference } from './contract';

describe('references', () => {
  const stored = buildContract({ id: 'a', reference: 'K1' });

  it.each([
    ['another case with outer spaces', { id: 'b', reference: ' k1 ' }, true],
    ['the contract itself', {}, false],
    ['another season', { id: 'b', seasonId: 'next' }, false],
    ['another reference', { id: 'b', reference: 'K 1' }, false],
  ])('are checked for duplicates against %s', (_description, overrides, expected) => {
    expect(isDuplicateReference({ ...stored, ...overrides }, [stored])).toBe(expected);
  });

  it('flag every contract that shares one', () => {
    const contracts = [
      stored,
      buildContract({ id: 'b', reference: 'k1' }),
      buildContract({ id: 'c', reference: 'K2' }),
    ];

    expect([...findDuplicateReferenceIds(contracts)]).toEqual(['a', 'b']);
  });
});

it.each([
  [{ cropPlanId: 'a', appliesToCrop: true }, 'plan'],
  [{ appliesToCrop: true }, 'crop'],
  [{}, 'none'],
])('gives %j the scope %s', (contract, expected) => {
  expect(getContractScope(contract)).toBe(expected);
});

it.each([
  ['canola ', true],
  ['Groundnuts', false],
])('decides by label whether %j links to a plan of Canola', (cropLabel, expected) => {
  const plan = buildCropPlan({ crop: 'other', cropLabel: 'Canola' });

  expect(canLinkContract(buildContract({ crop: 'other', cropLabel }), plan)).toBe(expected);
});

import Big from 'big.js';
import { buildProjectionInput } from '@/test/factories';
import { FAKE_QUOTES } from '@/test/fakes/fake-market';
import {
  calculateBreakEvenMargin,
  calculateExcessTonnes,
  groupQuotesByCommodity,
  isCostCoveredAtPrice,
  splitRevenue,
} from './marketing';
import { calculateProjection } from './projection';

it('orders planned commodities before the others', () => {
  const groups = groupQuotesByCommodity(FAKE_QUOTES, ['wheat', 'soybeans']);

  expect(groups.map(({ commodity }) => commodity)).toEqual([
    'soybeans',
    'wheat',
    'maize-white',
    'maize-yellow',
    'sunflower',
  ]);
});

it('has no margin at the displayed break-even price', () => {
  expect(calculateBreakEvenMargin(Big('3333.33'), Big('3333.3333')).toFixed()).toBe('0');
});

it.each([
  [400, '0'],
  [400.5, '0.5'],
])('finds the excess of %d t beside a 200 t contract on a 600 t harvest', (tonnes, expected) => {
  expect(calculateExcessTonnes(tonnes, [{ tonnes: 200, lockedPrice: 4200 }], Big(600)).toFixed()).toBe(expected);
});

it.each([
  [3000, [], true],
  [2999.99, [], false],
  [2400, [{ tonnes: 200, lockedPrice: 4200 }], true],
  [3400, [{ tonnes: 200, lockedPrice: 2000 }], false],
  [9000, [{ tonnes: 600, lockedPrice: 2000 }], false],
])('decides whether R%d/t with contracts %j covers a break-even of R3 000/t', (price, contracts, expected) => {
  const projection = calculateProjection(buildProjectionInput({ contracts }));

  expect(isCostCoveredAtPrice(Big(price), projection)).toBe(expected);
});

it('delivers no more than production into the contracts', () => {
  const projection = calculateProjection(buildProjectionInput({ contracts: [{ tonnes: 700, lockedPrice: 4200 }] }));

  const { deliveredTonnes, unsoldRevenue } = splitRevenue(projection);

  expect([deliveredTonnes.toFixed(), unsoldRevenue?.toFixed()]).toEqual(['600', '0']);
});

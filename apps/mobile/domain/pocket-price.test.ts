import type { CustomSiloBasis, SiloBasis } from '@/api/records';
import { buildBudget, buildCostLine, buildCustomSiloBasis } from '@/test/factories';
import { calculatePocketPrice, findCustomBasis, findTransportLines, resolveDeductions } from './pocket-price';

const TODAY = '2027-01-09';

function buildRow(overrides: Partial<SiloBasis> = {}): SiloBasis {
  return { siloId: 'bothaville', commodity: 'maize-white', basis: 290, effectiveDate: '2026-05-01', ...overrides };
}

function priceQuoteOf3840(rows: SiloBasis[], customRecords: CustomSiloBasis[] = []) {
  const deductions = resolveDeductions({ siloId: 'bothaville', crop: 'maize-white' }, rows, customRecords, TODAY);
  return calculatePocketPrice(3840, deductions)?.toNumber() ?? null;
}

describe('a published basis', () => {
  it.each([
    [290, 3550],
    [0, 3840],
    [-60, 3900],
  ])('of %d gives a pocket price of %d', (basis, expected) => {
    expect(priceQuoteOf3840([buildRow({ basis })])).toBe(expected);
  });

  it('is the latest row that is not after today', () => {
    const rows = [
      buildRow({ basis: 400, effectiveDate: '2027-01-10' }),
      buildRow({ basis: 340, effectiveDate: TODAY }),
      buildRow(),
    ];

    expect(priceQuoteOf3840(rows)).toBe(3500);
  });

  it('of another silo or crop gives no pocket price', () => {
    expect(priceQuoteOf3840([buildRow({ siloId: 'reitz' }), buildRow({ commodity: 'wheat' })])).toBeNull();
  });
});

describe('a custom basis', () => {
  it('replaces the published one, also when it is 0', () => {
    expect(priceQuoteOf3840([buildRow()], [buildCustomSiloBasis({ basis: 0 })])).toBe(3840);
  });

  it('adds handling and transport to the published one', () => {
    expect(
      priceQuoteOf3840([buildRow()], [buildCustomSiloBasis({ basis: null, handling: 60.1, transport: 90.2 })]),
    ).toBe(3399.7);
  });

  it('gives no pocket price from handling alone', () => {
    expect(priceQuoteOf3840([], [buildCustomSiloBasis({ basis: null, handling: 60 })])).toBeNull();
  });

  it('is the later of two records for one silo and crop', () => {
    const later = buildCustomSiloBasis({ id: 'later', basis: 300, updatedAt: '2027-01-01T08:00:00.000Z' });

    expect(priceQuoteOf3840([], [later, buildCustomSiloBasis()])).toBe(3540);
  });

  it('matches a typed silo without case or outer spaces', () => {
    const record = buildCustomSiloBasis({ siloId: null, siloText: 'Own bunker' });

    expect(findCustomBasis([record], { siloText: 'own bunker ', crop: 'maize-white' })).toBe(record);
  });
});

describe('findTransportLines', () => {
  const costLines = ['Graanvervoer', 'Repairs', 'Transport to silo'].map((label) => buildCostLine({ label }));

  it('finds labels in both languages', () => {
    const lines = findTransportLines({ budget: buildBudget({ mode: 'itemised' }), costLines });

    expect(lines.map(({ label }) => label)).toEqual(['Graanvervoer', 'Transport to silo']);
  });

  it('ignores the lines of a combined budget', () => {
    expect(findTransportLines({ budget: buildBudget(), costLines })).toEqual([]);
  });
});

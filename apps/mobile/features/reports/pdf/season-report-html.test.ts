import type { Language } from '@/api/records';
import * as factories from '@/test/factories';
import { buildManyPlans } from '@/test/many-plans';
import { buildReportContext, buildRootState } from '@/test/report-fixtures';
import { selectSeasonReport } from '../select-season-report';
import { buildSeasonReportHtml } from './season-report-html';

const { buildBudget, buildContract, buildCostLine, buildCropPlan, buildFarm, buildId, buildOverheadCost } = factories;
const { FARM_ID, SEASON_ID } = factories;

const TWO_FARMS = {
  farm: [buildFarm(), buildFarm({ id: buildId(1), name: 'Vaalbank' })],
  cropPlan: [buildCropPlan(), buildCropPlan({ id: buildId(2), farmId: buildId(1), fieldName: 'Bult', hectares: 50 })],
};

function buildHtml(records: factories.RecordLists = {}, options: { farmId?: string; language?: Language } = {}) {
  const report = selectSeasonReport(buildRootState(records), SEASON_ID, options.farmId)!;
  return buildSeasonReportHtml(report, buildReportContext(options.language));
}

/** Returns each table row as its cell texts, joined by " | ". */
function listRows(html: string): string[] {
  return html.match(/<tr.*?<\/tr>/g)!.map((row) =>
    row
      .replace(/<\/t[dh]>(?!<\/tr>)/g, ' | ')
      .replace(/<.*?>/g, '')
      .replace(/\s+/g, ' '),
  );
}

it('names the farms in the order of the Farms screen', async () => {
  const farm = [buildFarm({ name: 'Plaas 10' }), buildFarm({ id: buildId(1), name: 'Plaas 2' })];

  expect(await buildHtml({ ...TWO_FARMS, farm })).toContain('All farms: Plaas 2, Plaas 10');
});

it('subtracts overheads from the profit of each scenario', async () => {
  const rows = listRows(await buildHtml({ overheadCost: [buildOverheadCost()] }));

  expect(rows.slice(1, 6)).toEqual([
    'Revenue | R1 600 000.00 | R2 400 000.00 | R3 200 000.00',
    'Direct costs | R1 800 000.00 | R1 800 000.00 | R1 800 000.00',
    'Profit before overheads | −R200 000.00 | R600 000.00 | R1 400 000.00',
    'Overheads | R150 000.00 | R150 000.00 | R150 000.00',
    'Profit after overheads | −R350 000.00 | R450 000.00 | R1 250 000.00',
  ]);
});

it.each([
  'Break-even price | R4 500.00/t | R3 000.00/t | R2 250.00/t',
  'Break-even yield | 4.50 t/ha | 4.50 t/ha | 4.50 t/ha',
  '6.00 t/ha | R120 000.00 | R360 000.00 | R600 000.00 | R840 000.00 | R1 080 000.00',
])('has the plan row "%s"', async (expectedRow) => {
  expect(listRows(await buildHtml())).toContain(expectedRow);
});

it('rounds budget lines so that they add up to the total cost', async () => {
  const costLine = [100.01, null, 100.01].map((perHa, index) =>
    buildCostLine({ id: buildId(index), label: `Line ${index}`, perHa }),
  );
  const html = await buildHtml({
    cropPlan: [buildCropPlan({ hectares: 1.5 })],
    budget: [buildBudget({ mode: 'itemised' })],
    costLine,
  });

  expect(listRows(html).filter((row) => /^(Line|Costs so far)/.test(row))).toEqual([
    'Line 0 | | R100.01 | R150.02',
    'Line 1 | | — | —',
    'Line 2 | | R100.01 | R150.01',
    'Costs so far | | R200.02 | R300.03',
  ]);
});

it('names an incomplete plan and excludes its revenue from the result', async () => {
  const rows = listRows(await buildHtml(TWO_FARMS));

  expect(rows).toContain('White maize · Bult Vaalbank | No budget yet | 50 | R0.00');
  expect(rows[1]).toBe('Revenue | R1 600 000.00 | R2 400 000.00 | R3 200 000.00');
});

it('marks a shortfall and states the profit after buy-out', async () => {
  const rows = listRows(await buildHtml({ contract: [buildContract({ tonnes: 500 })] }));

  expect(rows.slice(3, 6)).toEqual([
    'Profit before overheads | † −R120 000.00 | R700 000.00 | R1 500 000.00',
    'Short on contracts, added up plan by plan | 100.0 t | 0.0 t | 0.0 t',
    'Profit after buy-out, before overheads | −R246 000.00 | — | —',
  ]);
});

it('explains a scenario whose extra tonnes have no price', async () => {
  const html = await buildHtml({
    cropPlan: [buildCropPlan({ planPrice: null })],
    contract: [buildContract({ tonnes: 600 })],
  });

  expect(listRows(html)[1]).toBe('Revenue | R1 680 000.00 | R2 520 000.00 | —');
  expect(html).toContain('200.0\u00a0t still needs a plan price');
});

describe('for one farm', () => {
  const records = {
    ...TWO_FARMS,
    contract: [buildContract({ appliesToCrop: true, tonnes: 450 })],
    overheadCost: [buildOverheadCost()],
  };

  it('counts its share of a crop-wide contract', async () => {
    const rows = listRows(await buildHtml(records, { farmId: FARM_ID }));

    expect(rows).toContain('White maize | 600.0 t | 300.0 t | 50% | R4 200.00/t | 0.0 t | 0.0 t');
  });

  it('omits overheads and other farms', async () => {
    expect(await buildHtml(records, { farmId: FARM_ID })).not.toMatch(/Rent|after overheads|Vaalbank|Bult/);
  });
});

it('escapes every text that the user enters', async () => {
  const text = '<b>Oos & "Wes"';
  const crop = { crop: 'other', cropLabel: text, siloText: text } as const;

  const html = await buildHtml({
    farm: [buildFarm({ name: text })],
    season: [factories.buildSeason({ label: text })],
    cropPlan: [buildCropPlan({ ...crop, fieldName: text })],
    budget: [buildBudget({ mode: 'itemised' })],
    costLine: [buildCostLine({ label: text, entry: 'qtyPrice', unit: text })],
    contract: [buildContract({ ...crop, reference: text, buyer: text })],
    overheadCost: [buildOverheadCost({ label: text })],
  });

  expect(html).toContain('&#60;b&#62;Oos &#38; &#34;Wes&#34;');
  expect(html).not.toContain('<b>');
});

it('loads no external resource', async () => {
  expect(await buildHtml()).not.toMatch(/https?:|url\(|@import|src=|href=/);
});

it('uses Afrikaans labels and number formats', async () => {
  const rows = listRows(await buildHtml({}, { language: 'af' }));

  expect(rows).toContain('Wins voor oorhoofse koste | −R200 000,00 | R600 000,00 | R1 400 000,00');
});

it('states its date and the disclaimer', async () => {
  const html = await buildHtml();

  expect(html).toContain('Prepared on 9 Jan 2027');
  expect(html).toContain('They do not guarantee any outcome.');
});

it('lists every plan once when the table spans several sections', async () => {
  const rows = listRows(await buildHtml(buildManyPlans(41)));

  expect(rows.filter((row) => row.startsWith('White maize · Land'))).toHaveLength(41);
  expect(rows).toContain('Total | 4 100 | 24 600.0 t | R98 400 000.00 | R73 800 000.00 | R24 600 000.00');
});

it('reports progress after every 20 plans', async () => {
  const report = selectSeasonReport(buildRootState(buildManyPlans(50)), SEASON_ID, null)!;
  const onProgress = jest.fn();

  await buildSeasonReportHtml(report, buildReportContext(), onProgress);

  expect(onProgress.mock.calls).toEqual([[40], [80]]);
});

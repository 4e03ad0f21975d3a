import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBaseCase,
  buildBudget,
  buildContract,
  buildCropPlan,
  buildFarm,
  buildId,
  type RecordLists,
} from '@/test/factories';
import { buildManyPlans } from '@/test/many-plans';
import { advanceTime, renderApp } from '@/test/render-app';
import { buildSampleRecords, SECOND_FARM_ID } from '@/test/sample-records';
import { getTextsByTestId } from '@/test/screen-texts';
import { openDropdown, pressButton, pressByRole } from '@/test/user-actions';

function renderSummary(records: RecordLists = buildSampleRecords()) {
  return renderApp({ records, path: '/plans?view=summary' });
}

async function toggleFilter(label: string, ...optionLabels: string[]): Promise<void> {
  await openDropdown(label);
  for (const optionLabel of optionLabels) await pressByRole('checkbox', optionLabel);
  fireEvent.press(screen.getByLabelText('Close menu', { includeHiddenElements: true }));
  await advanceTime();
  await advanceTime();
}

/** Hectares, cost, expected tonnes, marketed tonnes, profit and profit per hectare. */
const getTotals = () => getTextsByTestId(/^matrix-total-/);
const getPlanHectares = () => getTextsByTestId('matrix-plan-hectares');

describe('totals', () => {
  it('acceptance check 12: filtered to one farm, the totals add the two ticked plans', async () => {
    await renderSummary();

    await toggleFilter('Farms', 'Rietfontein');
    await pressButton('Tick none');
    await pressByRole('checkbox', /^White maize/);
    await pressByRole('checkbox', /^Soybeans/);

    expect(screen.getByText('2 of 3 ticked')).toBeOnTheScreen();
    expect(getTextsByTestId('matrix-plan-profit')).toEqual(['R1 766 400.00', 'R2 201 800.00']);
    expect(getTotals()).toEqual(['730', 'R9 197 100.00', '2 781.0 t', '1 100.0 t', 'R3 968 200.00', 'R5 435.89']);
  });

  it('says how many incomplete plans the profit excludes', async () => {
    await renderSummary();

    expect(screen.getByLabelText(/^Total.*Profit R4 637 500.00 · 3 of 4 plans/)).toBeOnTheScreen();
    expect(screen.getByText('Profit is before overheads and excludes 1 incomplete plan.')).toBeOnTheScreen();
  });

  it('adds the rounded costs that the columns show', async () => {
    const ids = [buildId(1), buildId(2)];
    await renderSummary(
      buildBaseCase({
        cropPlan: ids.map((id) => buildCropPlan({ id, hectares: 1.5 })),
        budget: ids.map((id) => buildBudget({ id, combinedPerHa: 100.01 })),
      }),
    );

    expect(getTextsByTestId('matrix-plan-cost')).toEqual(['R150.02', 'R150.02']);
    expect(screen.getByTestId('matrix-total-cost')).toHaveTextContent('R300.04');
  });

  it('agrees with the Dashboard when a contract applies to the whole crop', async () => {
    const cropPlan = [buildCropPlan({ id: buildId(1) }), buildCropPlan({ id: buildId(2), hectares: 50 })];
    const budget = cropPlan.map(({ id }) => buildBudget({ id }));
    const contract = [buildContract({ appliesToCrop: true, tonnes: 450 })];
    await renderApp({ records: buildBaseCase({ cropPlan, budget, contract }) });
    expect(getTextsByTestId(/^dashboard-(profit|cost|tonnes)$/)).toEqual(['R990 000.00', 'R2 700 000.00', '900.0 t']);
    expect(screen.getByText('450.0 t marketed')).toBeOnTheScreen();

    await pressButton('Compare');

    expect(getTextsByTestId('matrix-plan-marketed')).toEqual(['300.0 t', '150.0 t']);
    expect(getTotals()).toEqual(['150', 'R2 700 000.00', '900.0 t', '450.0 t', 'R990 000.00', 'R6 600.00']);
  });

  it('adds 200 plans while rendering a few of their columns and rows', async () => {
    await renderSummary(buildManyPlans(200));

    expect(screen.getByTestId('matrix-total-profit')).toHaveTextContent('R120 000 000.00');
    expect(getPlanHectares().length).toBeLessThan(20);
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });
});

describe('filters and ticks', () => {
  it('ticks none and all', async () => {
    await renderSummary();
    await pressButton('Tick none');
    expect(screen.getByText('Tick the plans below that you want to compare.')).toBeOnTheScreen();

    await pressButton('Tick all');

    expect(getPlanHectares()).toEqual(['320', '145.5', '410', '180']);
  });

  it('filters by several fields', async () => {
    await renderSummary();

    await toggleFilter('Fields', 'Rooibult · Rietfontein', 'Spruitland · Vaalbank');

    expect(screen.getByTestId('matrix-total-hectares')).toHaveTextContent('555.5');
  });

  it('compares one field across seasons', async () => {
    await renderSummary();

    await toggleFilter('Fields', 'Damland · Rietfontein');
    await toggleFilter('Seasons', '2025/26');

    expect(getTextsByTestId('matrix-plan-profit')).toEqual(['R1 766 400.00', 'R1 601 600.00']);
    expect(screen.getByLabelText(/^Soybeans, Damland, 2025\/26/)).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderSummary();
    await toggleFilter('Farms', 'Vaalbank');
    await toggleFilter('Seasons', '2025/26', '2026/27');

    await pressButton('Clear filters');

    expect(screen.getByText('5 of 5 ticked')).toBeOnTheScreen();
  });

  it('drops a farm from the filter when another phone deletes it', async () => {
    const { api, triggerSync } = await renderSummary();
    await toggleFilter('Farms', 'Vaalbank');

    api.seedRecords({
      farm: [buildFarm({ id: SECOND_FARM_ID, deleted: true, updatedAt: '2027-01-09T08:00:00.000Z' })],
    });
    await triggerSync();

    expect(screen.getByText('3 of 3 ticked')).toBeOnTheScreen();
  });
});

it('names the marketed tonnes that are in no plan', async () => {
  await renderSummary(buildBaseCase({ contract: [buildContract({ cropPlanId: null })] }));

  expect(screen.getByTestId('matrix-total-marketed')).toHaveTextContent('0.0 t');
  expect(screen.getByText(/Marketed excludes 200\.0 t that is in no plan\.$/)).toBeOnTheScreen();
});

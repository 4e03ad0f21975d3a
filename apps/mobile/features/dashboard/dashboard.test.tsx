import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { GradientCard } from '@/components/gradient-card';
import {
  buildBaseCase,
  buildBudget,
  buildContract,
  buildCostLine,
  buildCropPlan,
  buildId,
  buildOverheadCost,
  buildSeason,
  buildSettings,
} from '@/test/factories';
import { buildManyPlans } from '@/test/many-plans';
import { advanceTime, renderApp } from '@/test/render-app';
import { buildSampleRecords, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { pressButton } from '@/test/user-actions';

describe('without plans', () => {
  it('acceptance check 1: a new account is offered its first crop plan', async () => {
    const { getPathname } = await renderApp();
    expect(screen.getByText('What will this season earn?')).toBeOnTheScreen();
    expect(screen.queryByText('Start from an earlier season')).not.toBeOnTheScreen();

    await pressButton('Add your first crop plan');

    expect(getPathname()).toBe('/plan-editor');
  });

  it('offers to start from another season that has plans', async () => {
    const nextSeason = buildSeason({
      id: buildId(1),
      label: '2027/28',
      startDate: '2027-09-01',
      endDate: '2028-08-31',
    });
    const settings = [buildSettings({ activeSeasonId: nextSeason.id })];
    const { getPathname } = await renderApp({
      records: buildBaseCase({ season: [buildSeason(), nextSeason], settings }),
    });

    await pressButton('Start from an earlier season');

    expect(getPathname()).toBe('/start-season');
  });
});

describe('season figures', () => {
  it('shows the totals of the base case, and no profit after overheads', async () => {
    await renderApp({ records: buildBaseCase() });

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R600 000.00');
    expect(screen.getByTestId('dashboard-cost')).toHaveTextContent('R1 800 000.00');
    expect(screen.getByTestId('dashboard-tonnes')).toHaveTextContent('600.0 t');
    expect(screen.queryByText('Profit after overheads')).not.toBeOnTheScreen();
  });

  it('subtracts overheads below an unchanged projected profit', async () => {
    await renderApp({ records: buildBaseCase({ overheadCost: [buildOverheadCost({ amount: 150000 })] }) });

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R600 000.00');
    expect(screen.getByTestId('dashboard-profit-after-overheads')).toHaveTextContent(/R450 000.00/);
  });

  it('treats a profit of exactly zero as no loss, and 100% marketed as no warning', async () => {
    const records = buildBaseCase({
      cropPlan: [buildCropPlan({ yieldPessimistic: 2.3, yieldExpected: 2.3 })],
      budget: [buildBudget({ combinedPerHa: 9200 })],
      contract: [buildContract({ tonnes: 230, lockedPrice: 4000 })],
    });
    await renderApp({ records });

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R0.00');
    expect(screen.UNSAFE_getByType(GradientCard).props.gradient).toBe('profit');
    expect(screen.getByTestId('dashboard-percent-marketed')).toHaveTextContent('100%');
    expect(screen.queryByText(/Over-marketed|short/)).not.toBeOnTheScreen();
  });

  it('shows a loss, a warning and no percentage when yields and price are zero', async () => {
    const cropPlan = [buildCropPlan({ yieldPessimistic: 0, yieldExpected: 0, yieldOptimistic: 0, planPrice: 0 })];
    await renderApp({ records: buildBaseCase({ cropPlan, contract: [buildContract({ tonnes: 10 })] }) });

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('−R1 800 000.00');
    expect(screen.UNSAFE_getByType(GradientCard).props.gradient).toBe('loss');
    expect(screen.getByTestId('dashboard-percent-marketed')).toHaveTextContent('—');
    expect(screen.getByText('Over-marketed: White maize')).toBeOnTheScreen();
  });

  it('marks the shortfall of the pessimistic case only', async () => {
    await renderApp({ records: buildBaseCase({ contract: [buildContract({ tonnes: 500 })] }) });

    expect(screen.getByTestId('dashboard-pessimistic')).toHaveTextContent('−R120 000.00');
    expect(screen.getByTestId('dashboard-outlook-warning')).toHaveTextContent(
      /^Pessimistic.*100.0 t short on contracts Profit after buy-out: −R246 000.00/,
    );
    expect(screen.getByTestId('dashboard-optimistic')).toHaveTextContent('R1 500 000.00');
  });

  it('lists costs by category, with other costs split by label', async () => {
    const costLine = [
      buildCostLine({ id: buildId(1), category: 'seed', label: 'Cultivar A', perHa: 500 }),
      buildCostLine({ id: buildId(2), category: 'other', label: 'Repairs', perHa: 300 }),
      buildCostLine({ id: buildId(3), category: 'other', label: 'Labour', perHa: 200 }),
    ];
    await renderApp({ records: buildBaseCase({ budget: [buildBudget({ mode: 'itemised' })], costLine }) });

    expect(screen.getByLabelText('Seed 50%, Repairs 30%, Labour 20%')).toBeOnTheScreen();
    expect(screen.getAllByTestId('cost-breakdown-row')[1]).toHaveTextContent(/Repairs.*R30 000.00/);
  });

  it('suggests itemising instead of listing costs while every budget is combined', async () => {
    await renderApp({ records: buildBaseCase() });

    expect(screen.getByText('Itemise a budget to see what seed, fertiliser and fuel take.')).toBeOnTheScreen();
    expect(screen.queryByTestId('cost-breakdown-row')).not.toBeOnTheScreen();
  });

  it('shows an edit from another phone after pull-to-refresh', async () => {
    const { api } = await renderApp({ records: buildBaseCase() });
    api.seedRecords({ cropPlan: [buildCropPlan({ hectares: 200, updatedAt: '2027-01-09T08:00:00.000Z' })] });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R1 200 000.00');
  });
});

describe('warnings', () => {
  it('names what an incomplete budget lacks, and opens it', async () => {
    const { getPathname } = await renderApp({ records: buildSampleRecords() });
    expect(screen.getByText('Before overheads · excludes 1 incomplete plan')).toBeOnTheScreen();
    expect(screen.getByTestId('incomplete-plan')).toHaveTextContent(/Fertiliser needs a unit price/);

    await pressButton(/Sunflower · Pan Oos/);

    expect(getPathname()).toBe(`/plan/${SUNFLOWER_PLAN_ID}`);
    expect(screen.getByRole('tab', { name: 'Budget' })).toBeSelected();
  });

  it('warns of an over-marketed crop although another crop is unsold', async () => {
    const contract = [buildContract({ appliesToCrop: true, tonnes: 700 })];
    await renderApp({ records: { ...buildManyPlans(2, ['maize-white', 'soybeans']), contract } });

    expect(screen.getByText('Over-marketed: White maize')).toBeOnTheScreen();
    expect(screen.getByText('700.0 t sold, but you expect 600.0 t')).toBeOnTheScreen();
  });

  it('warns of an over-marketed plan although its crop is not', async () => {
    const contract = [buildContract({ cropPlanId: buildId(2), tonnes: 700 })];
    await renderApp({ records: { ...buildManyPlans(2), contract } });

    expect(screen.getByText('Over-marketed: White maize · Land 2')).toBeOnTheScreen();
  });

  it('counts a contract without a plan as marketed, but not in profit', async () => {
    await renderApp({ records: buildBaseCase({ contract: [buildContract({ cropPlanId: null })] }) });

    expect(screen.getByText('200.0 t marketed')).toBeOnTheScreen();
    expect(screen.getByText('200.0 t sold is in no plan')).toBeOnTheScreen();
    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R600 000.00');
  });
});

describe('with many plans', () => {
  it('shows three of 40 incomplete budgets until expanded', async () => {
    await renderApp({ records: { ...buildManyPlans(40), budget: [] } });
    expect(screen.getAllByTestId('incomplete-plan')).toHaveLength(3);

    await pressButton('Show all 40');

    expect(screen.getByText('White maize · Land 4')).toBeOnTheScreen();
  });

  it('adds 600 plans, shows five, and links to the rest', async () => {
    const { getPathname } = await renderApp({ records: buildManyPlans(600) });
    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R360 000 000.00');
    expect(screen.getAllByTestId('plan-card')).toHaveLength(5);

    await pressButton('See all 600 plans');

    expect(getPathname()).toBe('/plans');
  });
});

import { screen } from '@testing-library/react-native';
import {
  buildBaseCase,
  buildBudget,
  buildCostLine,
  buildFarmInputPrice,
  PLAN_ID,
  type RecordLists,
} from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressByRole, pressTab, selectOption } from '@/test/user-actions';

const ITEMISED = { budget: [buildBudget({ mode: 'itemised', combinedPerHa: null })], costLine: [buildCostLine()] };

function renderBudget(overrides?: RecordLists) {
  return renderApp({ records: buildBaseCase(overrides), path: `/plan/${PLAN_ID}` });
}

async function openQuantityLine(overrides: RecordLists = {}) {
  const app = await renderBudget({ budget: [], ...overrides });
  await pressTab('Itemised');
  await pressButton('Add cost');
  await pressByRole('radio', 'Quantity × price');
  return app;
}

it('acceptance check 2: a combined R18 000/ha gives R600 000 profit on R1 800 000 of costs', async () => {
  await renderBudget({ budget: [] });

  await fillInput('Cost per hectare', '18 000');
  await pressButton('Save budget');

  expect(screen.getByTestId('plan-profit')).toHaveTextContent('R600 000.00');
  expect(screen.getByTestId('plan-costs')).toHaveTextContent('R1 800 000.00');
  expect(screen.getByText('Budget complete')).toBeOnTheScreen();
});

it('acceptance check 3: 25 kg/ha at R100 plus R500/ha cost R3 000/ha', async () => {
  await openQuantityLine();

  await fillInput('Quantity per hectare', '25');
  await fillInput('Unit price', '100');
  await pressButton('Save and add another');
  await fillInput('Amount per hectare', '500');
  await pressButton('Save');

  expect(screen.getByTestId('budget-footer-amount')).toHaveTextContent('R3 000.00');
});

it('acceptance check 4: a line without a unit price puts the plan under Incomplete budgets', async () => {
  await openQuantityLine();

  await fillInput('Quantity per hectare', '25');
  await pressButton('Save');
  expect(screen.getByText('Needs a unit price')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByText('Incomplete budgets')).toBeOnTheScreen();
  expect(screen.getByTestId('incomplete-plan')).toHaveTextContent(/White maize · Damland/);
});

describe('the mode switch', () => {
  it('keeps the profit while the farmer looks at an empty mode', async () => {
    const { api } = await renderBudget();

    await pressTab('Itemised');

    expect(screen.getByTestId('plan-profit')).toHaveTextContent('R600 000.00');
    expect(api.getRecords('budget')).toMatchObject([{ mode: 'combined' }]);
  });

  it('keeps the combined profit after the usual lines are added without amounts', async () => {
    await renderBudget();
    await pressTab('Itemised');

    await pressButton('Add the usual costs');

    expect(screen.getByRole('button', { name: /^Seed/ })).toBeOnTheScreen();
    expect(screen.getByTestId('plan-profit')).toHaveTextContent('R600 000.00');
  });

  it('stores a complete mode and keeps the values of the other', async () => {
    const { api } = await renderBudget({ costLine: [buildCostLine()] });

    await pressTab('Itemised');

    expect(screen.getByTestId('plan-costs')).toHaveTextContent('R50 000.00');
    expect(api.getRecords('budget')).toMatchObject([{ mode: 'itemised', combinedPerHa: 18000 }]);
  });
});

describe('the combined amount', () => {
  it('keeps unsaved text across tabs, and asks before leaving', async () => {
    await renderBudget();
    await fillInput('Cost per hectare', '19000');

    await pressTab('Contracts');
    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton('Your cost per hectare is not saved yet.');

    expect(screen.getByLabelText('Cost per hectare')).toHaveDisplayValue('19 000');
  });

  it('accepts the deletion of a digit from its grouped text', async () => {
    const { api } = await renderBudget();
    const groupedText: string = screen.getByLabelText('Cost per hectare').props.value;

    await fillInput('Cost per hectare', groupedText.slice(0, -1));
    await pressButton('Save budget');

    expect(screen.getByLabelText('Cost per hectare')).toHaveDisplayValue('1 800');
    expect(api.getRecords('budget')).toMatchObject([{ combinedPerHa: 1800 }]);
  });

  it('follows another phone while nothing is typed', async () => {
    const { api, triggerSync } = await renderBudget();

    api.seedRecords({ budget: [buildBudget({ combinedPerHa: 17000, updatedAt: '2027-01-09T08:00:00.000Z' })] });
    await triggerSync();

    expect(screen.getByLabelText('Cost per hectare')).toHaveDisplayValue('17 000');
  });
});

describe('cost lines', () => {
  it('prices kilograms by the tonne while the farmer types', async () => {
    await openQuantityLine();

    await fillInput('Quantity per hectare', '250');
    await fillInput('Unit price', '11000');
    await selectOption('Priced per', 'tonne');

    expect(screen.getByText('This cost R2 750.00/ha')).toBeOnTheScreen();
  });

  it('requires the size of a bag of kernels', async () => {
    const { api } = await openQuantityLine();

    await selectOption('Unit', 'kernels');
    await pressButton('Save');

    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
    expect(api.getRecords('costLine')).toEqual([]);
  });

  it('steps through the usual lines, which have units and no amounts', async () => {
    await renderBudget({ budget: [] });
    await pressTab('Itemised');
    await pressButton('Add the usual costs');

    await pressButton(/^Seed/);
    await fillInput('Quantity per hectare', '24000');
    await fillInput('Unit price', '5000');
    await pressButton('Save and go to next');

    expect(screen.getByRole('radio', { name: 'Fertiliser' })).toBeChecked();
    expect(screen.getByText('Budget R2 000.00/ha')).toBeOnTheScreen();
  });

  it('charges interest on the other lines', async () => {
    await renderBudget(ITEMISED);
    await pressButton('Add cost');

    await pressButton('More…');
    await pressByRole('radio', 'Interest');
    await fillInput('Rate per year', '12');
    await fillInput('Months', '6');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Interest/ })).toHaveTextContent(/12% a year for 6 monthsR30.00$/);
  });

  it('takes its name, category and price from the input price list', async () => {
    const inputPrice = buildFarmInputPrice();
    const { api } = await openQuantityLine({ farmInputPrice: [inputPrice] });

    await selectOption('Price from', 'Diesel · R22.00/l');
    await fillInput('Quantity per hectare', '75');
    await pressButton('Save');

    expect(screen.getByTestId('budget-footer-amount')).toHaveTextContent('R1 650.00');
    expect(api.getRecords('costLine')).toMatchObject([
      { label: 'Diesel', category: 'fuel', inputPriceId: inputPrice.id },
    ]);
  });

  it('adds its price to the input price list in the same save', async () => {
    const { api } = await openQuantityLine();

    await fillInput('Name', 'Urea');
    await fillInput('Unit price', '11000');
    await selectOption('Priced per', 'tonne');
    await pressByRole('checkbox', 'Add to the input price list');
    await pressButton('Save');

    const [inputPrice] = api.getRecords('farmInputPrice');
    expect(inputPrice).toMatchObject({ name: 'Urea', unit: 'kg', packSize: 1000, price: 11000 });
    expect(api.getRecords('costLine')).toMatchObject([{ inputPriceId: inputPrice?.id }]);
  });

  it('restores a deleted line with Undo', async () => {
    await renderBudget(ITEMISED);
    await pressButton(/^Seed/);
    await pressButton('Delete cost');
    await pressButton('Delete');
    expect(screen.getByTestId('plan-costs')).toHaveTextContent('R0.00');

    await pressButton('Undo');

    expect(screen.getByTestId('plan-costs')).toHaveTextContent('R50 000.00');
  });
});

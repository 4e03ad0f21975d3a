import { screen } from '@testing-library/react-native';
import * as factories from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { buildSampleRecords } from '@/test/sample-records';
import { fillInput, openDropdown, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const { buildBaseCase, buildContract, buildCostLine, buildCropPlan, buildField, buildId, PLAN_ID } = factories;

const DETAIL_PATH = `/plan/${PLAN_ID}`;
const EDIT_PATH = `/plan-editor?planId=${PLAN_ID}`;
const fields = [buildField(), buildField({ id: buildId(1), name: 'Rooibult', hectares: 40 })];
const NEW_PLAN = { records: buildBaseCase({ field: fields, cropPlan: [], budget: [] }), path: '/plan-editor' };
const MARKET_PRICE = {
  planPriceSource: 'market',
  planPriceContractMonth: '2027-07',
  planPriceSetAt: '2026-12-01T10:00:00.000Z',
} as const;

describe('a new plan', () => {
  it('creates the farm, season and field of a new account in one save', async () => {
    const { api } = await renderApp({ path: '/plan-editor' });

    await fillInput('Farm name', 'Rietfontein');
    await fillInput('Field name', 'Damland');
    await fillInput('Hectares', '100');
    await selectOption('Crop', 'White maize');
    await fillInput('Expected', '6');
    await pressButton('Save crop plan');

    expect(screen.getByText('Rietfontein · Damland · 100 ha')).toBeOnTheScreen();
    expect(api.getRecords('season')).toMatchObject([{ label: '2026/27', startDate: '2026-09-01' }]);
    expect(api.getRecords('field')).toMatchObject([{ name: 'Damland', hectares: 100 }]);
    expect(api.getRecords('cropPlan')).toMatchObject([{ yieldPessimistic: 4.2, yieldOptimistic: 7.2 }]);
  });

  it('fills in the hectares of a picked field', async () => {
    await renderApp(NEW_PLAN);

    await selectOption('Field', 'Rooibult');

    expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('40');
  });

  it('drops the picked field when the farm changes', async () => {
    const { api } = await renderApp({ records: buildSampleRecords(), path: `/plan-editor?duplicateOfId=${PLAN_ID}` });
    await selectOption('Field', 'Damland');
    await openDropdown('Field');
    await pressButton('New field');
    await fillInput('Field name', 'Vlei');

    await selectOption('Farm', 'Vaalbank');
    await pressButton('Choose from your fields');
    await pressButton('Save crop plan');

    expect(screen.getByText('Choose one')).toBeOnTheScreen();
    expect(api.getRecords('cropPlan')).toHaveLength(5);
  });

  it('creates one copy when saved again after a failed write', async () => {
    const records = buildBaseCase({ costLine: [buildCostLine()] });
    const { api, keyValueStorage } = await renderApp({ records, path: `/plan-editor?duplicateOfId=${PLAN_ID}` });
    await selectOption('Field', 'Damland');
    keyValueStorage.failOperation('write');
    await pressButton('Save crop plan');

    keyValueStorage.clearFaults();
    await pressButton('Save crop plan');

    expect(api.getRecords('cropPlan')).toHaveLength(2);
    expect(api.getRecords('costLine')).toHaveLength(2);
  });

  it('stops deriving a yield once the farmer edits it', async () => {
    await renderApp(NEW_PLAN);

    await fillInput('Pessimistic', '3');
    await fillInput('Expected', '5');

    expect(screen.getByLabelText('Pessimistic')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Optimistic')).toHaveDisplayValue('6');
  });

  it('plans several fields, each with its hectares, and offers to copy the first budget', async () => {
    const { api } = await renderApp(NEW_PLAN);

    await openDropdown('Field');
    await pressButton('Several fields');
    await pressByRole('checkbox', 'All fields');
    await pressButton('Done');
    await selectOption('Crop', 'Soybeans');
    await fillInput('Expected', '2');
    await pressButton('Save 2 crop plans');
    await fillInput('Cost per hectare', '9000');
    await pressButton('Save budget');

    expect(api.getRecords('cropPlan')).toMatchObject([
      { fieldName: 'Damland', hectares: 100 },
      { fieldName: 'Rooibult', hectares: 40 },
    ]);
    expect(screen.getByText('Use this budget for 1 more plan')).toBeOnTheScreen();
  });

  it('duplicates a plan with its budget onto a field that the farmer must choose', async () => {
    const records = buildBaseCase({ field: fields });
    const { api } = await renderApp({ records, path: `/plan-editor?duplicateOfId=${PLAN_ID}` });
    expect(screen.getByRole('button', { name: 'Field: Choose' })).toBeOnTheScreen();

    await selectOption('Field', 'Rooibult');
    await pressButton('Save crop plan');

    expect(screen.getByTestId('plan-costs')).toHaveTextContent('R720 000.00');
    expect(api.getRecords('cropPlan')).toMatchObject([{ hectares: 100 }, { hectares: 40 }]);
  });

  it('points out an over-planned field', async () => {
    await renderApp({ records: buildBaseCase(), path: '/plan-editor' });

    await selectOption('Field', 'Damland');
    await fillInput('Hectares', '50');

    expect(screen.getByText('Damland has 100 ha, but this season’s plans for it add up to 150 ha.')).toBeOnTheScreen();
  });
});

describe('editing a plan', () => {
  it.each([
    ['en', '6,5', 'Expected', '650.0 t expected'],
    ['en', '6.5', 'Expected', '650.0 t expected'],
    ['af', '6,5', 'Verwag', '650,0 t verwag'],
    ['af', '6.5', 'Verwag', '650,0 t verwag'],
  ] as const)('in %s, reads a yield typed as %s', async (language, text, label, expected) => {
    await renderApp({ records: buildBaseCase(), path: EDIT_PATH, language });

    await fillInput(label, text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('reopens a price typed as 4150,15 as 4 150.15, entered by the farmer today', async () => {
    await renderApp({ records: buildBaseCase({ cropPlan: [buildCropPlan(MARKET_PRICE)] }), path: DETAIL_PATH });
    await pressButton('Edit');

    await fillInput('Plan price', '4150,15');
    await pressButton('Save crop plan');
    expect(screen.getByText(/you · 9 Jan 2027$/)).toBeOnTheScreen();
    await pressButton('Edit');

    expect(screen.getByLabelText('Plan price')).toHaveDisplayValue('4 150.15');
  });

  it('keeps the source and date of an unchanged price', async () => {
    const { api } = await renderApp({
      records: buildBaseCase({ cropPlan: [buildCropPlan(MARKET_PRICE)] }),
      path: EDIT_PATH,
    });

    await fillInput('Hectares', '90');
    await pressButton('Save crop plan');

    expect(api.getRecords('cropPlan')).toMatchObject([{ hectares: 90, ...MARKET_PRICE }]);
  });

  it('drops the market source of a price when the crop changes', async () => {
    const records = buildBaseCase({ cropPlan: [buildCropPlan(MARKET_PRICE)] });
    const { api } = await renderApp({ records, path: EDIT_PATH });

    await selectOption('Crop', 'Soybeans');
    await pressButton('Save crop plan');

    expect(api.getRecords('cropPlan')).toMatchObject([
      { planPrice: 4000, planPriceSource: 'manual', planPriceContractMonth: null },
    ]);
  });

  it('records the contract month of a price worked out from a quote', async () => {
    const records = buildBaseCase({ cropPlan: [buildCropPlan({ siloId: 'bothaville' })] });
    const { api } = await renderApp({ records, path: EDIT_PATH });

    await pressButton('Work it out from SAFEX');
    await pressButton('Use this price');
    await pressButton('Save crop plan');

    expect(api.getRecords('cropPlan')).toMatchObject([
      { planPrice: 3850, planPriceSource: 'market', planPriceContractMonth: '2027-07' },
    ]);
  });

  it('names every invalid value at once', async () => {
    await renderApp({ records: buildBaseCase(), path: EDIT_PATH });

    await fillInput('Hectares', '0');
    await fillInput('Pessimistic', '7');
    await selectOption('Crop', 'Other');
    await pressButton('Save crop plan');

    expect(screen.getByText('Enter more than 0, up to 100 000')).toBeOnTheScreen();
    expect(screen.getByText('At most the expected yield')).toBeOnTheScreen();
    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  });

  it('asks before a new crop unlinks a contract', async () => {
    const { api } = await renderApp({ records: buildBaseCase({ contract: [buildContract()] }), path: EDIT_PATH });
    await selectOption('Crop', 'Soybeans');
    await pressButton('Save crop plan');
    expect(api.getRecords('cropPlan')).toMatchObject([{ crop: 'maize-white' }]);

    await pressButton('Save and unlink');

    expect(api.getRecords('cropPlan')).toMatchObject([{ crop: 'soybeans' }]);
    expect(api.getRecords('contract')).toMatchObject([{ cropPlanId: null, appliesToCrop: false }]);
  });

  it('keeps the listed input prices of a plan that moves to a new season, which becomes active', async () => {
    const inputPriceId = factories.INPUT_PRICE_ID;
    const records = buildBaseCase({
      farmInputPrice: [factories.buildFarmInputPrice({ price: 25 })],
      costLine: [buildCostLine({ entry: 'qtyPrice', qtyPerHa: 75, unitPrice: 22, inputPriceId })],
    });
    const { api } = await renderApp({ records, path: EDIT_PATH });

    await selectOption('Season', '2027/28 (new)');
    await pressButton('Save crop plan');

    const newSeason = api.getRecords('season').find(({ label }) => label === '2027/28');
    expect(api.getRecords('settings')).toMatchObject([{ activeSeasonId: newSeason?.id }]);
    expect(api.getRecords('costLine')).toMatchObject([{ unitPrice: 25, inputPriceId: null }]);
  });

  it('does not recreate the deleted field of a plan', async () => {
    const { api } = await renderApp({
      records: buildBaseCase({ field: [buildField({ deleted: true })] }),
      path: EDIT_PATH,
    });

    await pressButton('Save crop plan');

    expect(api.getRecords('cropPlan')).toMatchObject([{ fieldId: null, fieldName: 'Damland' }]);
    expect(api.getRecords('field')).toMatchObject([{ deleted: true }]);
  });
});

describe('the plan detail', () => {
  it('shows the contracted revenue and the tonnes that need a price', async () => {
    const records = buildBaseCase({ cropPlan: [buildCropPlan({ planPrice: null })], contract: [buildContract()] });

    await renderApp({ records, path: DETAIL_PATH });

    expect(screen.getByTestId('plan-profit')).toHaveTextContent('—');
    expect(screen.getByText('Contracts bring in R840 000.00. The other 400.0 t need a price.')).toBeOnTheScreen();
  });

  it('shows the shortfall and the profit after buy-out of an over-marketed plan', async () => {
    await renderApp({ records: buildBaseCase({ contract: [buildContract({ tonnes: 650 })] }), path: DETAIL_PATH });

    expect(screen.getByTestId('plan-profit')).toHaveTextContent('R720 000.00');
    expect(screen.getByText('50.0 t short on contracts Profit after buy-out: R657 000.00')).toBeOnTheScreen();
  });

  it('counts what a delete removes, and offers Undo', async () => {
    const { api } = await renderApp({ records: buildSampleRecords(), path: DETAIL_PATH });
    const getPlan = () => api.getRecords('cropPlan').find(({ id }) => id === PLAN_ID);

    await pressButton('More actions');
    await pressButton('Delete plan');
    expect(screen.getByText(/with 6 cost lines\. 2 contracts stay/)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(getPlan()?.deleted).toBe(true);
    await pressButton('Undo');

    expect(getPlan()?.deleted).toBe(false);
  });
});

describe('the plan list', () => {
  it('finds a plan by words of its crop and farm', async () => {
    await renderApp({ records: buildSampleRecords(), path: '/plans' });

    await fillInput('Search crop, field or farm', 'vaal MAIZE');

    expect(screen.getByTestId('plan-card')).toHaveTextContent(/^Yellow maize/);
  });

  it('names the tonnes by which a plan is over-marketed', async () => {
    await renderApp({ records: buildBaseCase({ contract: [buildContract({ tonnes: 650 })] }), path: '/plans' });

    expect(screen.getByTestId('plan-card')).toHaveTextContent(/108%Over-marketed by 50\.0 t$/);
  });

  it('filters by crop', async () => {
    await renderApp({ records: buildSampleRecords(), path: '/plans' });

    await pressByRole('radio', 'Sunflower');

    expect(screen.getByTestId('plan-card')).toHaveTextContent(/Fertiliser needs a unit price$/);
  });
});

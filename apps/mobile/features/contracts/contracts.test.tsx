import { screen, within } from '@testing-library/react-native';
import type { Contract } from '@/api/records';
import { buildBaseCase, buildContract, buildCropPlan, buildId, CONTRACT_ID, PLAN_ID } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const LIST_PATH = '/market?view=contracts';
const PLAN_TAB_PATH = `/plan/${PLAN_ID}?tab=contracts`;
const PLAN_EDITOR_PATH = `/contract-editor?planId=${PLAN_ID}`;
/** Harvests of 600 t and 300 t. */
const TWO_PLANS = [buildCropPlan(), buildCropPlan({ id: buildId(1), fieldName: 'Bult', hectares: 50 })];

function renderContracts(path: string, contracts: Contract[] = [], plans = [buildCropPlan()]) {
  return renderApp({ path, records: buildBaseCase({ contract: contracts, cropPlan: plans }) });
}

async function saveContract(reference = 'K1', tonnes = '200') {
  await fillInput('Reference', reference);
  await fillInput('Tonnes', tonnes);
  await fillInput('Locked price', '4200');
  await pressButton('Save');
}

describe("the plan's Contracts tab", () => {
  it('acceptance check 7: 200 t at R4 200 on a 600 t plan is 33% marketed and priced separately', async () => {
    await renderContracts(PLAN_TAB_PATH);

    await pressButton('Add contract');
    await saveContract();

    expect(within(screen.getByTestId('position-card')).getByText('33%')).toBeOnTheScreen();
    expect(screen.getByText('200.0 t × R4 200.00/t')).toBeOnTheScreen();
    expect(screen.getByText('400.0 t × R4 000.00/t')).toBeOnTheScreen();
    expect(screen.getByText('R2 440 000.00')).toBeOnTheScreen();
  });

  it("shows the plan's share of crop-wide contracts", async () => {
    await renderContracts(PLAN_TAB_PATH, [buildContract({ appliesToCrop: true, tonnes: 450 })], TWO_PLANS);

    expect(within(screen.getByTestId('crop-wide-share')).getByText('300.0 t')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it.each([
    ['/contract-editor', { cropPlanId: null, appliesToCrop: true }],
    [PLAN_EDITOR_PATH, { cropPlanId: PLAN_ID, appliesToCrop: false }],
  ])('preselects the scope at %s', async (path, expected) => {
    const { api } = await renderContracts(path);

    await saveContract();

    expect(api.getRecords('contract')).toMatchObject([expected]);
  });

  it("offers all plans of the crop for tonnes beyond the plan's harvest", async () => {
    await renderContracts(PLAN_EDITOR_PATH, [buildContract({ tonnes: 200 })], TWO_PLANS);
    await fillInput('Tonnes', '450');
    expect(screen.getByText('50.0 t more than this plan’s harvest')).toBeOnTheScreen();

    await pressButton('Apply to all plans of this crop');

    expect(screen.getByRole('radio', { name: 'All plans' })).toBeChecked();
  });

  it('drops the plan link and moves the proposed delivery month when the crop changes', async () => {
    const { api } = await renderContracts(PLAN_EDITOR_PATH);

    await selectOption('Crop', 'Soybeans');
    await saveContract();

    expect(api.getRecords('contract')).toMatchObject([
      { crop: 'soybeans', cropPlanId: null, deliveryMonth: '2027-05' },
    ]);
  });

  it('refuses a reference that differs only in case and outer spaces', async () => {
    const { api } = await renderContracts('/contract-editor', [buildContract({ reference: 'K1' })]);
    await fillInput('Reference', ' k1 ');
    expect(screen.getByText('Another contract in this season has this reference')).toBeOnTheScreen();

    await saveContract(' k1 ');

    expect(api.getRecords('contract')).toHaveLength(1);
  });

  it('accepts the reference of a deleted contract', async () => {
    await renderContracts('/contract-editor', [buildContract({ reference: 'K1', deleted: true })]);

    await saveContract('K1');

    expect(screen.getByText('Contract saved')).toBeOnTheScreen();
  });

  it('saves the proposed season with the first contract of an account', async () => {
    const { api } = await renderApp({ path: '/contract-editor' });

    await saveContract();

    const seasonId = api.getRecords('contract')[0]?.seasonId;
    expect(api.getRecords('season')).toMatchObject([{ id: seasonId, label: '2026/27' }]);
  });

  it('restores a deleted contract with Undo', async () => {
    const { api } = await renderContracts(`/contract-editor?contractId=${CONTRACT_ID}`, [buildContract()]);
    await pressButton('Delete contract');
    await pressButton('Delete');
    expect(api.getRecords('contract')).toMatchObject([{ deleted: true }]);

    await pressButton('Undo');

    expect(api.getRecords('contract')).toMatchObject([{ deleted: false }]);
  });
});

describe('the list', () => {
  const soybeanPlan = buildCropPlan({ id: buildId(2), crop: 'soybeans' });
  const soybeanContract = buildContract({ id: buildId(3), crop: 'soybeans', appliesToCrop: true, reference: 'SB-1' });

  it('filters by crop', async () => {
    await renderContracts(LIST_PATH, [buildContract(), soybeanContract]);

    await pressByRole('radio', 'Soybeans');

    expect(screen.getByTestId('contract-row')).toHaveTextContent(/^SB-1/);
  });

  it('warns about an oversold crop although another is unsold', async () => {
    await renderContracts(LIST_PATH, [buildContract({ tonnes: 700 })], [buildCropPlan(), soybeanPlan]);

    expect(screen.getByText('You have sold 100.0 t more than you expect to harvest.')).toBeOnTheScreen();
  });

  it('shows the tonne-weighted average price and the pessimistic harvest', async () => {
    const secondContract = buildContract({ id: buildId(4), reference: 'K2', tonnes: 100, lockedPrice: 3900 });
    await renderContracts(LIST_PATH, [buildContract(), secondContract]);

    expect(screen.getByText('R4 100.00/t')).toBeOnTheScreen();
    expect(screen.getByText('Pessimistic harvest 400.0 t')).toBeOnTheScreen();
  });

  it('flags both contracts that two offline phones gave one reference', async () => {
    await renderContracts(LIST_PATH, [
      buildContract({ reference: 'K2' }),
      buildContract({ id: buildId(4), reference: 'k2' }),
    ]);

    expect(screen.getAllByText(/^Another contract has this reference/)).toHaveLength(2);
  });

  it('opens a new plan with the crop of a contract that has none', async () => {
    await renderContracts(LIST_PATH, [buildContract({ crop: 'other', cropLabel: 'Dry beans', cropPlanId: null })]);

    await pressButton(/Add a plan for this crop/);

    expect(screen.getByLabelText('Crop name')).toHaveDisplayValue('Dry beans');
  });

  it('links a contract that applies to no plan, after showing the new profit', async () => {
    const { api } = await renderContracts(LIST_PATH, [buildContract({ cropPlanId: null })]);
    await pressButton(/Link it to your plans/);
    expect(screen.getByTestId('comparison-table')).toHaveTextContent(/R600 000\.00R640 000\.00$/);

    await pressButton('Link contract');

    expect(api.getRecords('contract')).toMatchObject([{ appliesToCrop: true }]);
  });
});

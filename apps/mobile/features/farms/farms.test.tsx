import { screen } from '@testing-library/react-native';
import { buildBaseCase, buildCropPlan, buildFarm, FARM_ID, type RecordLists } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { buildSampleRecords } from '@/test/sample-records';
import { fillInput, pressButton, selectOption } from '@/test/user-actions';

const renderFarms = (records: RecordLists) => renderApp({ records, path: '/farms' });
const renderFarmDetail = (records: RecordLists) => renderApp({ records, path: `/farm/${FARM_ID}` });

async function pressMenuAction(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}

describe('farm setup', () => {
  it('saves the first farm and opens the Dashboard', async () => {
    const { api, getPathname } = await renderApp({ path: '/farm-setup' });

    await fillInput('Farm name', ' Rietfontein ');
    await selectOption('Province', 'Free State');
    await pressButton('Continue');

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Rietfontein', province: 'Free State' }]);
    expect(getPathname()).toBe('/');
  });

  it('requires a name', async () => {
    await renderApp({ path: '/farm-setup' });

    await pressButton('Continue');

    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  });

  it('opens the empty Dashboard when skipped', async () => {
    await renderApp({ path: '/farm-setup' });

    await pressButton('Skip for now');

    expect(screen.getByRole('button', { name: 'Add your first crop plan' })).toBeOnTheScreen();
  });
});

describe('farms list', () => {
  it('shows a farm’s province, hectares, planned hectares and season rain', async () => {
    await renderFarms(buildSampleRecords());

    expect(screen.getAllByTestId('farm-card')[0]).toHaveTextContent(
      'RietfonteinFree State · 3 fields910 haPlanned910 haUnplanned0 haRainfall288 mm',
    );
  });

  it('opens a new farm, ready for its fields', async () => {
    await renderFarms({});
    await pressButton('Add farm');

    await fillInput('Farm name', 'Vaalbank');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Vaalbank' })).toBeOnTheScreen();
    expect(screen.getByText('No fields yet')).toBeOnTheScreen();
  });
});

describe('farm detail', () => {
  it('shows a field’s crop of this season and of earlier seasons', async () => {
    await renderFarmDetail(buildSampleRecords());

    expect(screen.getAllByTestId('field-card')[0]).toHaveTextContent(
      'Damland320 haWhite maize2026/27 · 320 haEarlier seasons2025/26 · Soybeans',
    );
  });

  it('points out more planned hectares than the field has', async () => {
    await renderFarmDetail(buildBaseCase({ cropPlan: [buildCropPlan({ hectares: 120.5 })] }));

    expect(screen.getByText('120.5 ha is planned, 20.5 ha more than this field has.')).toBeOnTheScreen();
  });

  it('opens the plan editor with the field’s hectares', async () => {
    await renderFarmDetail(buildBaseCase({ cropPlan: [] }));

    await pressButton(/Plan this field/);

    expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('100');
  });

  it('keeps the plan of a deleted field', async () => {
    await renderFarmDetail(buildBaseCase());

    await pressButton('Edit Damland, 100 ha');
    await pressButton('Delete field');
    await pressButton('Delete');

    expect(screen.getByText('Damland · not a saved field · 100 ha')).toBeOnTheScreen();
  });

  it('adds numbered fields from their hectares alone', async () => {
    const { api } = await renderFarmDetail({ farm: [buildFarm()] });
    await pressButton('Add field');
    await fillInput('Field name', 'Land 1');
    await fillInput('Hectares', '80');

    await pressButton('Save and add another');
    await fillInput('Hectares', '65,5');
    await pressButton('Save');

    expect(api.getRecords('field')).toMatchObject([
      { name: 'Land 1', hectares: 80 },
      { name: 'Land 2', hectares: 65.5 },
    ]);
  });

  it('mentions a field name that the farm already has', async () => {
    await renderFarmDetail(buildBaseCase());
    await pressButton('Add field');

    await fillInput('Field name', 'damland');

    expect(screen.getByText('This farm already has a field with this name.')).toBeOnTheScreen();
  });

  it('shows the edits to a farm', async () => {
    await renderFarmDetail(buildBaseCase());
    await pressMenuAction('Edit farm');

    await fillInput('Farm name', 'Rietkuil');
    await fillInput('Notes', 'Rented until 2030');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Rietkuil' })).toBeOnTheScreen();
    expect(screen.getByText('Rented until 2030')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the farm', async () => {
    const { api, triggerSync } = await renderFarmDetail(buildBaseCase());

    api.seedRecords({ farm: [buildFarm({ deleted: true, updatedAt: '2027-01-09T08:00:00.000Z' })] });
    await triggerSync();

    expect(screen.getByText('It was deleted, perhaps on another phone.')).toBeOnTheScreen();
  });
});

describe('farm delete', () => {
  it('counts what goes, and the contracts that lose their link', async () => {
    await renderFarmDetail(buildSampleRecords());

    await pressMenuAction('Delete farm');

    expect(screen.getByText(/^This also deletes/)).toHaveTextContent(
      'This also deletes 3 fields, 4 crop plans, 4 budgets and 15 rain readings. ' +
        '2 contracts stay, but lose their link to a crop plan.',
    );
  });

  it('restores the fields, plans and rainfall with Undo', async () => {
    await renderFarms(buildSampleRecords());
    await pressButton(/Rietfontein/);
    await pressMenuAction('Delete farm');
    await pressButton('Delete');
    expect(screen.getByTestId('farm-card')).toHaveTextContent(/^Vaalbank/);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /Rietfontein/ })).toHaveTextContent(/3 fields.*Planned910 ha.*288 mm/);
  });
});

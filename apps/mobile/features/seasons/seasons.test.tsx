import { screen } from '@testing-library/react-native';
import { buildBaseCase, buildOverheadCost, SEASON_ID, type RecordLists } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { buildSampleRecords, PREVIOUS_SEASON_ID } from '@/test/sample-records';
import { fillInput, openDropdown, pickDate, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const renderSeasons = (records: RecordLists) => renderApp({ records, path: '/seasons' });
const getActiveSeasonRadio = () => screen.getByRole('radio', { checked: true });

describe('season chip', () => {
  it('stores the chosen season', async () => {
    const { api } = await renderApp({ records: buildSampleRecords(), path: '/farms' });

    await selectOption('Season', '2025/26');

    expect(api.getRecords('settings')).toMatchObject([{ activeSeasonId: PREVIOUS_SEASON_ID }]);
    expect(screen.getAllByTestId('farm-card')[0]).toHaveTextContent(/Planned320 ha/);
  });

  it('leads to Seasons', async () => {
    const { getPathname } = await renderApp({ records: buildBaseCase(), path: '/farms' });

    await openDropdown('Season');
    await pressButton('Manage seasons');

    expect(getPathname()).toBe('/seasons');
  });

  it('is absent without seasons', async () => {
    await renderApp({ path: '/farms' });

    expect(screen.queryByRole('button', { name: /^Season: / })).toBeNull();
  });
});

describe('seasons', () => {
  it('proposes the current summer season', async () => {
    await renderSeasons({});

    await pressButton('Add season');
    await pressButton('Save');

    expect(screen.getByTestId('season-card')).toHaveTextContent(/^2026\/271 Sep 2026 – 31 Aug 2027/);
  });

  it('proposes a winter season in one tap, and makes it active', async () => {
    await renderSeasons(buildBaseCase());
    await pressButton('Add season');

    await pressByRole('radio', 'Winter');
    await pressButton('Save');

    expect(screen.getByText('1 Apr 2027 – 31 Mar 2028')).toBeOnTheScreen();
    expect(getActiveSeasonRadio()).toHaveAccessibleName('Active season: 2027');
  });

  it('keeps a typed name when the kind of season changes', async () => {
    await renderSeasons({});
    await pressButton('Add season');
    await fillInput('Season name', 'Koring 2027');

    await pressByRole('radio', 'Winter');

    expect(screen.getByLabelText('Season name')).toHaveDisplayValue('Koring 2027');
  });

  it('keeps the active season when the farmer declines to switch', async () => {
    await renderSeasons(buildBaseCase());
    await pressButton('Add season');
    await pickDate('Start date', '2027-01-01');

    await pressByRole('checkbox', 'Make this the active season');
    await pressButton('Save');

    expect(getActiveSeasonRadio()).toHaveAccessibleName('Active season: 2026/27');
  });

  it('stores the season that is made active', async () => {
    const { api } = await renderSeasons(buildSampleRecords());

    await pressByRole('radio', 'Make active: 2025/26');

    expect(api.getRecords('settings')).toMatchObject([{ activeSeasonId: PREVIOUS_SEASON_ID }]);
  });

  it('saves an edited name and date', async () => {
    const { api } = await renderSeasons(buildBaseCase());
    await pressButton('Edit 2026/27');

    await fillInput('Season name', 'Summer 2027');
    await pickDate('Start date', '2026-10-01');
    await pressButton('Save');

    expect(api.getRecords('season')).toMatchObject([
      { id: SEASON_ID, label: 'Summer 2027', startDate: '2026-10-01', endDate: '2027-08-31' },
    ]);
  });

  it('refuses an end before the start, until either date is corrected', async () => {
    await renderSeasons(buildBaseCase());
    await pressButton('Edit 2026/27');
    await pickDate('End date', '2026-08-31');
    await pressButton('Save');
    expect(screen.getByText('Choose a date on or after the start date')).toBeOnTheScreen();

    await pickDate('Start date', '2025-09-01');

    expect(screen.queryByText('Choose a date on or after the start date')).toBeNull();
  });

  it('refuses the name of another season', async () => {
    await renderSeasons(buildBaseCase());
    await pressButton('Add season');

    await fillInput('Season name', '2026/27');

    expect(screen.getByText('Another season already has this name')).toBeOnTheScreen();
  });

  it('counts what a delete removes', async () => {
    await renderSeasons({ ...buildSampleRecords(), overheadCost: [buildOverheadCost()] });
    await pressButton('Edit 2026/27');

    await pressButton('Delete season');

    expect(screen.getByText(/^This also deletes/)).toHaveTextContent(
      'This also deletes 4 crop plans, 4 budgets, 3 contracts and 1 overhead. Your fields and rain readings stay.',
    );
  });

  it('restores a deleted season with its plans and contracts', async () => {
    await renderSeasons(buildSampleRecords());
    await pressButton('Edit 2026/27');
    await pressButton('Delete season');
    await pressButton('Delete');
    expect(getActiveSeasonRadio()).toHaveAccessibleName('Active season: 2025/26');

    await pressButton('Undo');

    expect(screen.getAllByTestId('season-card')[0]).toHaveTextContent(/Plans4.*Contracts3Active season/);
  });
});

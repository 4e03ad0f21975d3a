import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildBaseCase,
  buildFarm,
  buildId,
  buildRainfall,
  buildSeason,
  FARM_ID,
  RAINFALL_ID,
  type RecordLists,
} from '@/test/factories';
import { advanceTime, renderApp } from '@/test/render-app';
import { buildSampleRecords, SECOND_FARM_ID } from '@/test/sample-records';
import { fillInput, openDropdown, pickDate, pressButton, pressByRole, pressTab } from '@/test/user-actions';

const TODAY = '2027-01-09';
const TWO_FARMS = [buildFarm(), buildFarm({ id: SECOND_FARM_ID, name: 'Vaalbank' })];

const renderHistory = (records: RecordLists) => renderApp({ records, path: `/rainfall?farmId=${FARM_ID}` });
const renderEditor = (overrides?: RecordLists) =>
  renderApp({ records: buildBaseCase(overrides), path: '/rainfall-editor' });

function buildObservations(...entries: [date: string, mm: number][]) {
  return entries.map(([date, mm], index) => buildRainfall({ id: buildId(index), date, mm }));
}

async function saveAmount(text: string) {
  await fillInput('Rain measured', text);
  await pressButton('Save');
}

describe('history', () => {
  it('shows the season total, the last rain and the newest reading first', async () => {
    await renderHistory(buildSampleRecords());

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('288 mm');
    expect(screen.getByText('Last rain yesterday · 12 mm')).toBeOnTheScreen();
    expect(screen.getAllByTestId('rainfall-row')[0]).toHaveTextContent('Fri 8 JanSoft rain overnight12 mm');
  });

  it('counts both bounds of a season, and keeps the two Septembers apart', async () => {
    await renderHistory(
      buildBaseCase({
        season: [buildSeason({ startDate: '2025-10-01', endDate: '2026-09-30' })],
        rainfall: buildObservations(['2025-09-30', 5], ['2025-10-01', 10], ['2026-09-30', 7]),
      }),
    );

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('17 mm');
    expect(screen.getByTestId('rainfall-month-2026-09')).toHaveTextContent('September 20267 mm');
  });

  it('describes the chart against the previous season in text', async () => {
    await renderHistory(buildSampleRecords());

    expect(screen.getByRole('img', { name: /December 2026: 112 mm, against 97 mm \(2025\/26\)/ })).toBeOnTheScreen();
    expect(screen.getByText('2025/26: 480 mm in total')).toBeOnTheScreen();
  });

  it('shows an earlier season without changing the active one', async () => {
    const { api } = await renderHistory(buildSampleRecords());

    await pressByRole('radio', '2025/26');

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('480 mm');
    expect(api.getRecords('settings')).toEqual([]);
  });

  it('reaches a reading that is in no season', async () => {
    await renderHistory(buildBaseCase({ rainfall: buildObservations(['2026-08-20', 18]) }));

    await pressButton('Show 1 other reading');

    expect(screen.getByTestId('rainfall-row')).toHaveTextContent('Thu 20 Aug18 mm');
  });

  it('flags a day that two phones took over 500 mm', async () => {
    await renderHistory(buildBaseCase({ rainfall: buildObservations(['2027-01-03', 300], ['2027-01-03', 300]) }));

    expect(screen.getByText(/^3 Jan 2027 adds up to more than 500 mm/)).toBeOnTheScreen();
    expect(screen.getAllByText('Day total above 500 mm')).toHaveLength(2);
  });

  it('totals 1 000 readings and renders only those near the screen', async () => {
    const rainfall = Array.from({ length: 1000 }, (_, index) => buildRainfall({ id: buildId(index), mm: 0.1 }));

    await renderHistory(buildBaseCase({ rainfall }));

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('100 mm');
    expect(screen.getAllByTestId('rainfall-row').length).toBeLessThan(30);
  });

  it('stays on an earlier season when the reading just saved in it is deleted', async () => {
    await renderHistory(buildSampleRecords());
    await pressButton('Record rain');
    await pickDate('Date', '2026-08-20');
    await saveAmount('18');

    await pressButton(/Thu 20 Aug/);
    await pressButton('Delete rain reading');
    await pressButton('Delete');

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('480 mm');
  });

  it('restores a deleted reading with Undo', async () => {
    await renderHistory(buildSampleRecords());
    await pressButton(/Fri 8 Jan/);
    await pressButton('Delete rain reading');
    await pressButton('Delete');
    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('276 mm');

    await pressButton('Undo');

    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('288 mm');
  });
});

describe('editor', () => {
  it('records today’s rain with +, Rainfall, the amount and Save', async () => {
    const { api } = await renderApp({ records: buildBaseCase(), path: '/farms' });

    await pressButton('Add');
    await pressButton('Rainfall');
    expect(screen.getByLabelText('Rain measured')).toHaveProp('autoFocus', true);
    await saveAmount('12,5');

    expect(api.getRecords('rainfall')).toMatchObject([{ farmId: FARM_ID, date: TODAY, mm: 12.5 }]);
    expect(screen.getByTestId('rainfall-row')).toHaveTextContent('Sat 9 Jan12.5 mm');
  });

  it('stores the local date for rain recorded at 00:30 on 1 January', async () => {
    const now = new Date(2027, 0, 1, 0, 30);
    const { api } = await renderApp({ records: buildBaseCase(), path: '/rainfall-editor', now });

    await saveAmount('12');

    expect(api.getRecords('rainfall')).toMatchObject([{ date: '2027-01-01' }]);
    expect(screen.getByTestId('rainfall-row')).toHaveTextContent('Fri 1 Jan12 mm');
  });

  it('creates a farm in the same save when there is none, and lists the reading without a season', async () => {
    const { api } = await renderApp({ path: '/rainfall-editor' });

    await saveAmount('12');

    expect(api.getRecords('farm')).toMatchObject([{ name: 'My farm' }]);
    expect(screen.getByTestId('rainfall-row')).toHaveTextContent('Sat 9 Jan12 mm');
  });

  it('creates one farm and one reading when saved again after a failed write', async () => {
    const { api, keyValueStorage } = await renderApp({ path: '/rainfall-editor' });
    keyValueStorage.failOperation('write');
    await saveAmount('300');
    keyValueStorage.clearFaults();

    await fillInput('Farm name', 'Vaalbank');
    await pressButton('Save');

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Vaalbank' }]);
    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('300 mm');
  });

  it('preselects the farm of the last reading entered', async () => {
    const lastEntered = {
      id: buildId(1),
      farmId: SECOND_FARM_ID,
      date: '2026-10-01',
      createdAt: '2026-12-01T08:00:00.000Z',
    };

    await renderEditor({ farm: TWO_FARMS, rainfall: [buildRainfall(), buildRainfall(lastEntered)] });

    expect(screen.getByRole('radio', { name: 'Vaalbank' })).toBeChecked();
  });

  it('lists a reading saved for another farm and outside the active season', async () => {
    await renderHistory(buildBaseCase({ farm: TWO_FARMS, rainfall: [buildRainfall()] }));
    await pressButton('Record rain');

    await pressByRole('radio', 'Vaalbank');
    await pickDate('Date', '2026-08-20');
    await saveAmount('18');

    expect(screen.getByText('Vaalbank · All readings')).toBeOnTheScreen();
    expect(screen.getByTestId('rainfall-row')).toHaveTextContent('Thu 20 Aug18 mm');
  });

  it('refuses a future date', async () => {
    await renderEditor();

    await pickDate('Date', '2027-01-10');
    await saveAmount('12');

    expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
  });

  it('mentions the day’s existing readings', async () => {
    await renderEditor({ rainfall: buildObservations([TODAY, 8], [TODAY, 4.5]) });

    expect(screen.getByText(/^12.5 mm is already recorded for this day, in 2 readings/)).toBeOnTheScreen();
  });

  it.each([
    ['501', 'Enter 0 to 500'],
    ['20,1', 'This makes 500.1 mm for the day. The limit is 500 mm.'],
    ['20', '20 mm saved'],
  ])('answers %s mm on a day of 480 mm with "%s"', async (text, expected) => {
    await renderEditor({ rainfall: buildObservations([TODAY, 480]) });

    await saveAmount(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not count an edited reading twice towards the daily limit', async () => {
    const { api } = await renderHistory(buildBaseCase({ rainfall: [buildRainfall({ mm: 400 })] }));
    await pressButton(/Sun 15 Nov/);

    await saveAmount('450');

    expect(api.getRecords('rainfall')).toMatchObject([{ id: RAINFALL_ID, date: '2026-11-15', mm: 450 }]);
  });
});

describe('navigation', () => {
  async function recordRainFromTabBar(text: string) {
    await pressButton('Add');
    await pressButton('Rainfall');
    await saveAmount(text);
  }

  it('shows rain saved from another tab in the Farms tab, above the farms list', async () => {
    const { getPathname } = await renderApp({ records: buildBaseCase(), path: '/plans' });

    await recordRainFromTabBar('12');
    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('12 mm');
    expect(screen.getByRole('tab', { name: 'Farms' })).toBeSelected();
    await pressButton('Back');

    expect(getPathname()).toBe('/farms');
  });

  it('records rain from the tab bar for the farm on screen', async () => {
    const { api } = await renderApp({ records: buildBaseCase({ farm: TWO_FARMS }), path: '/farms' });
    await pressButton(/Vaalbank/);

    await recordRainFromTabBar('12');

    expect(api.getRecords('rainfall')).toMatchObject([{ farmId: SECOND_FARM_ID, mm: 12 }]);
  });

  it('keeps one Rainfall screen after saves from two tabs', async () => {
    const { getPathname } = await renderApp({ records: buildBaseCase(), path: `/farm/${FARM_ID}` });

    await recordRainFromTabBar('12');
    await pressTab('Home');
    await recordRainFromTabBar('8');
    expect(screen.getByTestId('rainfall-total')).toHaveTextContent('20 mm');
    await pressButton('Back');

    expect(getPathname()).toBe(`/farm/${FARM_ID}`);
  });

  it('does not reopen a closed Rainfall screen on return to the Farms tab', async () => {
    const { getPathname } = await renderApp({ records: buildBaseCase() });
    await recordRainFromTabBar('12');
    await pressButton('Back');

    await pressTab('Home');
    await pressTab('Farms');

    expect(getPathname()).toBe('/farms');
  });

  it('returns to the farms list when the active Farms tab is pressed', async () => {
    const { getPathname } = await renderHistory(buildBaseCase());

    await pressTab('Farms');

    expect(getPathname()).toBe('/farms');
  });

  it('returns to Sync status after correcting a reading from there', async () => {
    const rainfall = buildObservations([TODAY, 300], [TODAY, 250]);
    await renderApp({ records: buildBaseCase({ rainfall }), path: '/sync-status' });

    await pressButton(/^250\smm/);
    await saveAmount('25');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('date picker', () => {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);

  it('opens at today, which is its last selectable day', async () => {
    await renderEditor();

    await openDropdown('Date');

    expect(getPicker().props).toMatchObject({ value: new Date(2027, 0, 9), maximumDate: new Date(2027, 0, 9) });
  });

  it('closes and keeps the date when cancelled', async () => {
    await renderEditor();
    await openDropdown('Date');

    if (Platform.OS === 'ios') {
      fireEvent(getPicker(), 'valueChange', {}, new Date(2027, 0, 3));
      await pressButton('Close');
    } else {
      fireEvent(getPicker(), 'dismiss');
      await advanceTime();
    }

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(screen.getByRole('button', { name: 'Date: 9 Jan 2027' })).toBeOnTheScreen();
  });
});

import * as factories from '@/test/factories';
import { readSheet, readSheetNames, readZipEntry } from '@/test/read-workbook';
import { buildReportContext, buildRootState } from '@/test/report-fixtures';
import { buildSampleRecords } from '@/test/sample-records';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { buildPlanSheets } from './plan-sheets';
import { buildRecordSheets } from './record-sheets';
import { writeWorkbook } from './sheet';

const { buildContract, buildCostLine, buildFarm, buildField, buildId, buildRainfall, SEASON_ID } = factories;

function writePlanWorkbook(records: factories.RecordLists) {
  const state = buildRootState(records);
  return writeWorkbook(buildPlanSheets(state, selectPlanSummariesBySeason(state, SEASON_ID), buildReportContext()));
}

function writeRecordWorkbook(records: factories.RecordLists, context = buildReportContext()) {
  return writeWorkbook(buildRecordSheets(buildRootState(records), context));
}

describe('the plan workbook', () => {
  it('has the totals of the Summary matrix as numbers', async () => {
    const rows = readSheet(await writePlanWorkbook(buildSampleRecords()), 'Summary');

    expect(rows[4]).toMatchObject({
      Farm: 'Total',
      Hectares: 1055.5,
      'Direct costs': 12_121_050,
      'Expected harvest': 3978,
      Marketed: 1100,
      'Projected profit': 4_637_500,
    });
  });

  it('gives an incomplete plan its reason and no profit', async () => {
    const [row] = readSheet(await writePlanWorkbook({ budget: [] }), 'Summary');

    expect(row).toHaveProperty('Still missing', 'No budget yet');
    expect(row).not.toHaveProperty('Projected profit');
  });

  it('has a row for each cost line', async () => {
    const rows = readSheet(await writePlanWorkbook(buildSampleRecords()), 'Budgets');

    expect(rows[1]).toMatchObject({
      Category: 'Fertiliser',
      'Quantity per hectare': 500,
      'Unit price': 12_400,
      'Pack size': 1000,
      'Cost per hectare': 6200,
      'Direct costs': 1_984_000,
    });
  });

  it('formats rand amounts with two decimals', async () => {
    expect(readZipEntry(await writePlanWorkbook({}), 'xl/styles.xml')).toContain('&quot;R&quot;#,##0.00;[Red]');
  });
});

describe.each(['=1+1', '<b>Oos', '007'])('a field named %s', (name) => {
  const records = { field: [buildField({ name })] };

  it('is text in the plan workbook', async () => {
    expect(readSheet(await writePlanWorkbook(records), 'Summary')[0]).toHaveProperty('Field', name);
  });

  it('is text in the record workbook', async () => {
    expect(readSheet(await writeRecordWorkbook(records), 'Fields')[0]).toHaveProperty('Name', name);
  });
});

describe('the record workbook', () => {
  it('has a sheet for each record type, in the chosen language', async () => {
    const workbook = await writeRecordWorkbook({}, buildReportContext('af'));

    expect(readSheetNames(workbook).join(', ')).toBe(
      'Plase, Lande, Seisoene, Gewasplanne, Begrotings, Koste-items, Insetpryse, Oorhoofse koste, Kontrakte, ' +
        'Silo-aftrekkings, Reënval, Instellings',
    );
  });

  it('stores calendar dates as whole serial numbers, oldest first', async () => {
    const rainfall = [buildRainfall({ date: '2027-01-01' }), buildRainfall({ id: buildId(1), date: '2026-10-03' })];

    const rows = readSheet(await writeRecordWorkbook({ rainfall }), 'Rainfall');

    expect(rows).toMatchObject([{ Date: 46_298 }, { Date: 46_388 }]);
  });

  it('identifies a referenced record by name and id', async () => {
    const [row] = readSheet(await writeRecordWorkbook({ contract: [buildContract()] }), 'Contracts');

    expect(row).toMatchObject({
      'Crop plan': '2026/27 · Rietfontein · White maize · Damland',
      'Crop plan ID': factories.PLAN_ID,
    });
  });

  it('keeps a value of zero', async () => {
    const [row] = readSheet(await writeRecordWorkbook({ rainfall: [buildRainfall({ mm: 0 })] }), 'Rainfall');

    expect(row).toHaveProperty('Rainfall', 0);
  });

  it.each(['Farms', 'Fields', 'Crop plans', 'Budgets', 'Cost lines', 'Rainfall'])(
    'omits the records of a deleted farm from %s',
    async (sheetName) => {
      const records = {
        farm: [buildFarm({ deleted: true })],
        costLine: [buildCostLine()],
        rainfall: [buildRainfall()],
      };

      expect(readSheet(await writeRecordWorkbook(records), sheetName)).toEqual([]);
    },
  );
});

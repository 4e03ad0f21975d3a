import { buildExtremeRecords, buildSampleRecords } from '@/test/sample-records';
import { captureScreens, type ScreenState } from '../support/capture-screens';
import { pickFile } from '../support/files';

const records = buildSampleRecords();
const rainfall = { path: '/import?kind=rainfall', records };
const fields = { path: '/import?kind=fields', records };
const contracts = { path: '/import?kind=contracts', records };

const RAINFALL_FILE = `Datum;Reën;Nota
3 Okt 2025;12,5;Sagte reën
18/10/2025;31
20/11/2025;46
31/11/2025;spoor
2025/12/02;18`;
const CONTRACTS_FILE = `Verwysing;Gewas;Ton;Prys;Lewering;Koper;Silo;Makelaar
WM-3001/VOORSEISOEN/2027/0000418277-BOTHAVILLE;witmielies;2 999 999,125;49 999,99;Jul 2027;Koöperasie;bothaville;
DB-12;Droëbone;30;18 500;Mei 2027;;;`;
const FARMS_FILE = 'Farm,Field,Hectares\nDoornkop,Land 1,80\nDoornkop,Land 2,64.5\nMôrelig,Vleiland,112';

function importFile(fileName: string, text: string): NonNullable<ScreenState['prepare']> {
  return async (page, t) => {
    await pickFile(page, t('imports.setup.chooseFile'), fileName, text);
    await page.getByText(fileName).waitFor();
    await page.getByText(t('imports.progress')).waitFor({ state: 'hidden' });
  };
}

captureScreens([
  { name: 'import-problems', ...rainfall, prepare: importFile('Reënboek.csv', RAINFALL_FILE) },
  { name: 'import-setup-no-season', ...contracts, records: {} },
  {
    name: 'import-preview-extreme',
    ...contracts,
    records: buildExtremeRecords(),
    prepare: importFile('Kontrakte van die koöperasie vir die somerseisoen (finaal).csv', CONTRACTS_FILE),
  },
  { name: 'import-date-question', ...rainfall, prepare: importFile('Rain.csv', 'Date,mm\n03/10/2025,12') },
  { name: 'import-refused', ...rainfall, prepare: importFile('Rain.xlsx', 'PK\u0003\u0004') },
  { name: 'import-kinds', path: '/import', records },
  {
    name: 'import-progress',
    ...fields,
    prepare: async (page, t) => {
      await page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
      await pickFile(page, t('imports.setup.chooseFile'), 'Lande.csv', FARMS_FILE);
      await page.getByText(t('imports.progress')).waitFor();
    },
  },
  { name: 'import-nothing-new', ...fields, prepare: importFile('Lande.csv', 'Land;Ha\nDamland;320\nRooibult;410') },
  { name: 'import-farm-question', ...fields, prepare: importFile('Lande.csv', FARMS_FILE) },
  { name: 'import-number-question', ...fields, prepare: importFile('Lande.csv', 'Land;Ha\nVleiland;1,250') },
  { name: 'import-setup', ...rainfall },
]);

import {
  buildCropPlan,
  buildFarm,
  buildField,
  buildId,
  buildOverheadCost,
  FARM_ID,
  FIELD_ID,
  SEASON_ID,
} from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords } from '@/test/sample-records';
import { fillInput, openDropdown, pressButton } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const sampleRecords = buildSampleRecords();
const overheadCost = Object.entries({ Rent: 640000, Salaries: 912000, Instalments: 485500 }).map(
  ([label, amount], index) => buildOverheadCost({ id: buildId(600 + index), label, amount }),
);
const records = {
  ...sampleRecords,
  field: [...sampleRecords.field, buildField({ id: buildId(610), name: 'Kop se land', hectares: 96 })],
  overheadCost,
};

const longNameRecords = buildExtremeRecords();
const extremeRecords = {
  ...longNameRecords,
  cropPlan: [
    ...longNameRecords.cropPlan,
    buildCropPlan({ id: buildId(620), crop: 'sorghum', hectares: 1234.5678 }),
    buildCropPlan({ id: buildId(621), crop: 'wheat', fieldName: 'Huurgrond' }),
  ],
  overheadCost: [
    ...overheadCost,
    buildOverheadCost({ label: 'Paaiemente op die stroper, twee trekkers en die nuwe planter', amount: 987654321 }),
  ],
};

const newFarmRecords = { farm: [buildFarm({ notes: 'The gate key is at the pump house.' })] };
const farmPath = `/farm/${FARM_ID}`;

captureScreens([
  { name: 'farm-setup', path: '/farm-setup', records: {} },
  { name: 'farms-list', path: '/farms', records },
  { name: 'farms-empty', path: '/farms', records: {} },
  { name: 'farms-extreme', path: '/farms', records: extremeRecords },
  { name: 'farm-editor', path: `/farm-editor?farmId=${FARM_ID}`, records },
  { name: 'farm-detail', path: farmPath, records },
  { name: 'farm-detail-empty', path: farmPath, records: newFarmRecords },
  { name: 'farm-detail-extreme', path: farmPath, records: extremeRecords },
  { name: 'farm-missing', path: farmPath, records: {} },
  {
    name: 'farm-delete',
    path: farmPath,
    records,
    async prepare(page, t) {
      await pressButton(page, t('common.moreActions'));
      await pressButton(page, t('farms.delete.action'));
    },
  },
  { name: 'field-editor', path: `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`, records },
  {
    name: 'field-add-another',
    path: `/field-editor?farmId=${FARM_ID}`,
    records,
    async prepare(page, t) {
      await fillInput(page, t('farms.field.name'), 'Land 7');
      await fillInput(page, t('terms.figures.hectares'), '84');
      await pressButton(page, t('farms.field.saveAndAddAnother'));
    },
  },
  {
    name: 'season-menu',
    path: '/farms',
    records,
    openMenu: (page, t) => openDropdown(page, t('terms.recordTypes.season')),
  },
  { name: 'seasons-list', path: '/seasons', records },
  { name: 'seasons-empty', path: '/seasons', records: {} },
  { name: 'seasons-extreme', path: '/seasons', records: extremeRecords },
  { name: 'season-editor', path: '/season-editor', records },
  {
    name: 'season-delete',
    path: `/season-editor?seasonId=${SEASON_ID}`,
    records,
    prepare: (page, t) => pressButton(page, t('seasons.editor.delete')),
  },
  { name: 'overheads-list', path: '/overheads', records },
  { name: 'overheads-empty', path: '/overheads', records: sampleRecords },
  { name: 'overheads-no-season', path: '/overheads', records: {} },
  { name: 'overheads-extreme', path: '/overheads', records: extremeRecords },
  { name: 'overhead-editor', path: `/overhead-editor?seasonId=${SEASON_ID}`, records: sampleRecords },
]);

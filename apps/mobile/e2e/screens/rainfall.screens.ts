import { buildFarm, buildId, buildRainfall, FARM_ID } from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords } from '@/test/sample-records';
import { pressButton } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const path = `/rainfall?farmId=${FARM_ID}`;
const OVER_LIMIT_ID = buildId(700);

const extremeRecords = {
  ...buildExtremeRecords(),
  rainfall: [
    ...records.rainfall,
    buildRainfall({
      id: OVER_LIMIT_ID,
      date: '2027-01-08',
      mm: 499.5,
      note: 'Wolkbreuk met hael oor al die lande. '.repeat(8).trim(),
    }),
    buildRainfall({ id: buildId(701), date: '2026-08-20', mm: 18 }),
  ],
};

captureScreens([
  { name: 'rainfall-season', path, records },
  { name: 'rainfall-empty', path, records: { farm: [buildFarm()] } },
  { name: 'rainfall-no-season', path, records: { farm: records.farm, rainfall: records.rainfall.slice(-3) } },
  { name: 'rainfall-dry-season', path, records: { ...records, rainfall: records.rainfall.slice(0, 7) } },
  { name: 'rainfall-extreme', path, records: extremeRecords },
  { name: 'rainfall-editor', path: '/rainfall-editor', records },
  { name: 'rainfall-editor-no-farm', path: '/rainfall-editor', records: {} },
  { name: 'rainfall-editor-missing', path: `/rainfall-editor?rainfallId=${buildId(702)}`, records },
  {
    name: 'rainfall-editor-over-limit',
    path: `/rainfall-editor?rainfallId=${OVER_LIMIT_ID}`,
    records: extremeRecords,
    prepare: (page, t) => pressButton(page, t('common.save')),
  },
]);

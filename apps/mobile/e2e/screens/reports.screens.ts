import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildContract } from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords } from '@/test/sample-records';
import { pressButton, selectOption } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const extremeRecords = { ...buildExtremeRecords(), contract: [buildContract({ tonnes: 250_000 })] };
const path = '/reports';

function selectFarm(page: Page, t: TFunction, farmName: string): Promise<void> {
  return selectOption(page, t('terms.recordTypes.farm'), farmName);
}

captureScreens([
  { name: 'reports', path, records },
  { name: 'reports-empty', path, records: {} },
  {
    name: 'reports-empty-farm',
    path,
    records: { ...records, cropPlan: records.cropPlan.slice(0, 1) },
    prepare: (page, t) => selectFarm(page, t, 'Vaalbank'),
  },
  {
    name: 'reports-extreme-failed',
    path,
    records: extremeRecords,
    prepare: async (page, t) => {
      await selectFarm(page, t, extremeRecords.farm[0]!.name);
      await page.evaluate(() => void (window.open = () => null));
      await pressButton(page, t('reports.pdf.share'));
    },
  },
  {
    name: 'settings-export-failed',
    path: '/settings',
    records,
    prepare: async (page, t) => {
      await page.evaluate(() => Reflect.deleteProperty(URL, 'createObjectURL'));
      await pressButton(page, new RegExp(`^${t('reports.allData.title')}`));
      await page.getByText(t('reports.allData.failed')).waitFor();
    },
  },
]);

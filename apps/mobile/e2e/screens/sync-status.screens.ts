import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PushRequest } from '@/api/types';
import { buildField, buildId, buildRainfall, FARM_ID, FIELD_ID } from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords } from '@/test/sample-records';
import { pushRecords } from '../support/account';
import { fillInput, getText, pressButton, setOffline } from '../support/actions';
import { API_URL } from '../support/addresses';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const extremeRecords = buildExtremeRecords();
const fieldEditorPath = `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`;

async function editFieldOffline(page: Page, t: TFunction): Promise<void> {
  await fillInput(page, t('terms.figures.hectares'), '325');
  await setOffline(page, true);
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openSyncStatus(page: Page, expectedText: string): Promise<void> {
  await page.goto('/sync-status');
  await expect(getText(page, expectedText)).toBeVisible();
}

captureScreens([
  { name: 'sync-status', path: '/sync-status', records },
  {
    name: 'sync-status-offline',
    path: fieldEditorPath,
    records,
    async prepare(page, t) {
      await editFieldOffline(page, t);
      await openSyncStatus(page, t('sync.summary.offline.title'));
    },
  },
  {
    name: 'sync-status-replaced',
    path: fieldEditorPath,
    records: extremeRecords,
    async prepare(page, t, account) {
      await editFieldOffline(page, t);
      await pushRecords(account, { field: [buildField({ hectares: 318.5 })] });
      await setOffline(page, false);
      await openSyncStatus(page, t('sync.replaced.title'));
    },
  },
  {
    name: 'sync-status-rejected',
    path: fieldEditorPath,
    records,
    async prepare(page, t) {
      await editFieldOffline(page, t);
      // The forms enforce the server's limits, so the value is raised in transit.
      await page.route(`${API_URL}/sync/push`, (route) => {
        const request: PushRequest = route.request().postDataJSON();
        const changes = request.changes.map((change) => ({ ...change, record: { ...change.record, hectares: 1e6 } }));
        return route.continue({ postData: { changes } });
      });
      await setOffline(page, false);
      await openSyncStatus(page, t('sync.rejected.title'));
    },
  },
  {
    name: 'sync-status-duplicates',
    path: '/sync-status',
    records: {
      ...extremeRecords,
      contract: extremeRecords.contract.slice(0, 2).map((contract) => ({ ...contract, reference: 'WM-2701' })),
      rainfall: [buildRainfall({ mm: 260 }), buildRainfall({ id: buildId(1), mm: 260, note: 'Cloudburst' })],
    },
  },
]);

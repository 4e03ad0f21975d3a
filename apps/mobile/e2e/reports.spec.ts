import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildBaseCase, buildField, buildRainfall } from '@/test/factories';
import { readSheet } from '@/test/read-workbook';
import { openAppWithRecords } from './support/account';
import { pressButton } from './support/actions';

test('the season report prints on A4, with a page for the summary and one for the plan', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase({ field: [buildField({ name: '<b>Oos' })] }), '/reports');

  const [report] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Share PDF')]);

  await expect(report.getByRole('heading', { level: 2 })).toHaveText('White maize · <b>Oos');
  const pdfSource = (await report.pdf({ preferCSSPageSize: true })).toString('latin1');
  const pageSizes = [...pdfSource.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(([, ...lengths]) =>
    lengths.map((length) => Math.round(Number(length))).join(' × '),
  );
  expect(pageSizes).toEqual(['595 × 842', '595 × 842']);
});

test('the data export keeps a calendar date and gives a timestamp in local time', async ({ page }) => {
  const rainfall = [buildRainfall({ date: '2026-10-03', createdAt: '2026-10-03T10:00:00.000Z' })];
  await openAppWithRecords(page, buildBaseCase({ rainfall }), '/settings');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export all my data/)]);

  const workbook = await readFile(await download.path());
  expect(readSheet(workbook, 'Rainfall')).toMatchObject([{ Date: 46_298, Created: 46_298.5 }]);
});

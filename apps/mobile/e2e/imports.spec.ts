import { expect, test } from '@playwright/test';
import { buildBaseCase, FARM_ID } from '@/test/factories';
import { openAppWithRecords, pullRecords } from './support/account';
import { getText, pressButton } from './support/actions';
import { pickFile } from './support/files';

const RAINFALL_FILE = [
  '\ufeffReënboek, Rietfontein;;',
  ';;',
  'DATUM;Reënval (mm);Nota',
  '3 Okt 2025;12,5;Sagte reën',
  '',
  '25/10/2025;8;',
  '31/11/2025;4;',
].join('\r\n');

test('a messy rainfall file is imported and synced, and adds nothing the second time', async ({ page }) => {
  const path = `/import?kind=rainfall&farmId=${FARM_ID}`;
  const account = await openAppWithRecords(page, buildBaseCase(), path);
  await pickFile(page, 'Choose a file', 'Reën.csv', RAINFALL_FILE);
  await expect(page.getByTestId('import-row')).toContainText('Row 7Date “31/11/2025”');
  await pressButton(page, 'Add 2 readings');

  await expect.poll(() => pullRecords(page, account, 'rainfall')).toHaveLength(2);
  expect(await pullRecords(page, account, 'rainfall')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ farmId: FARM_ID, date: '2025-10-03', mm: 12.5, note: 'Sagte reën' }),
      expect.objectContaining({ farmId: FARM_ID, date: '2025-10-25', mm: 8 }),
    ]),
  );

  await page.goto(path);
  await pickFile(page, 'Choose a file', 'Reën.csv', RAINFALL_FILE);
  await expect(getText(page, 'Nothing new to add')).toBeVisible();
  await expect(getText(page, 'Existing (2)')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { buildBaseCase, buildFarm, buildId } from '@/test/factories';
import { createDeferred } from '@/test/fakes/deferred';
import type { createFakeDocuments } from '@/test/fakes/fake-documents';
import { readSheet } from '@/test/read-workbook';
import { renderApp } from '@/test/render-app';
import { buildSampleRecords, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { pressButton, pressByRole, selectOption } from '@/test/user-actions';

const records = buildSampleRecords();

function readSharedSheet({ shareFile }: ReturnType<typeof createFakeDocuments>, sheetName: string) {
  return readSheet(shareFile.mock.lastCall![0].content as Uint8Array, sheetName);
}

describe('the Reports screen', () => {
  const path = '/reports';

  it('shares the PDF of the selected season and farm while offline', async () => {
    const { api, documents } = await renderApp({ records, path });
    api.setOffline(true);

    await selectOption('Season', '2025/26');
    await selectOption('Farm', 'Rietfontein');
    await pressButton('Share PDF');

    expect(documents.sharePdf).toHaveBeenCalledWith({
      baseName: 'Siloplan Season report 2025/26 Rietfontein 2027-01-09',
      html: expect.stringContaining('R1\u00a0601\u00a0600.00'),
    });
  });

  it('shares the workbook in the chosen language', async () => {
    const { documents } = await renderApp({ records, path, language: 'af' });

    await pressButton('Deel Excel-lêer');

    expect(readSharedSheet(documents, 'Opsomming')[4]).toMatchObject({ Plaas: 'Totaal', 'Verwagte wins': 4_637_500 });
  });

  it('disables the button while the document is prepared', async () => {
    const { documents } = await renderApp({ records, path });
    documents.sharePdf.mockReturnValue(createDeferred().promise);

    await pressButton('Share PDF');

    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
  });

  it('shows a failure until a retry succeeds', async () => {
    const { documents } = await renderApp({ records, path });
    documents.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not make or share the file/);

    await pressButton('Try again');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('links to an incomplete plan', async () => {
    const { getPathname } = await renderApp({ records, path });

    await pressButton(/^1 plan is incomplete/);

    expect(getPathname()).toBe(`/plan/${SUNFLOWER_PLAN_ID}`);
  });

  it('returns to all farms from a farm without plans', async () => {
    const farm = [buildFarm(), buildFarm({ id: buildId(1), name: 'Vaalbank' })];
    await renderApp({ records: buildBaseCase({ farm }), path });

    await selectOption('Farm', 'Vaalbank');
    await pressButton('Show all farms');

    expect(screen.getByText('R600 000.00')).toBeOnTheScreen();
  });

  it('links to the plan editor from an empty account', async () => {
    const { getPathname } = await renderApp({ path });

    await pressButton('Add a crop plan');

    expect(getPathname()).toBe('/plan-editor');
  });
});

describe('the Summary export', () => {
  const path = '/plans?view=summary';

  it('contains only the selected plans', async () => {
    const { documents } = await renderApp({ records, path });

    await pressByRole('checkbox', /^Sunflower/);
    await pressByRole('checkbox', /^Yellow maize/);
    await pressButton('Export');

    expect(readSharedSheet(documents, 'Summary').slice(0, 3)).toMatchObject([
      { Field: 'Damland' },
      { Field: 'Rooibult' },
      { Farm: 'Total', 'Projected profit': 3_968_200 },
    ]);
  });

  it('shows a failure in a toast', async () => {
    const { documents } = await renderApp({ records, path });
    documents.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Could not make or share the file/);
  });
});

it('exports all records from Settings', async () => {
  const { documents } = await renderApp({ records, path: '/settings' });

  await pressButton(/^Export all my data/);

  expect(readSharedSheet(documents, 'Rainfall')).toHaveLength(15);
});

import { parseText, previewText } from '@/test/import-text';
import { contractImporter } from './contract-importer';
import { fieldImporter } from './field-importer';
import { rainfallImporter } from './rainfall-importer';

describe('rainfall', () => {
  const savedRecords = [{ date: '2026-10-03', mm: 300 }];
  const previewRows = (rows: string) => previewText(rainfallImporter, `Date;mm;Note\n${rows}`, savedRecords);

  it.each([
    ['tomorrow, but not today', '2027-01-09;5\n2027-01-10;5', '3: futureDate'],
    ['501 mm', '2026-10-04;501', '2: invalidNumber'],
    ['a day above 500 mm with its saved rain', '2026-10-03;300\n2026-10-03;200\n2026-10-03;0,1', '4: overDailyLimit'],
    ['another amount for a saved day', '2026-10-03;30', '2: conflict'],
    ['a repeated row', '2026-10-04;5\n2026-10-04;5', '3: repeated'],
    ['a note of 501 characters', `2026-10-04;5;${'a'.repeat(501)}`, '2: tooLong'],
  ])('rejects %s', async (_case, rows, expectedError) => {
    expect((await previewRows(rows)).errors).toEqual([expectedError]);
  });

  it('adds a second observation to a day whose saved observation is in the file', async () => {
    expect(await previewRows('2026-10-03;7\n2026-10-03;300')).toMatchObject({
      added: [{ mm: 7 }],
      existingRowNumbers: [3],
    });
  });
});

describe('fields', () => {
  it.each([
    ['a saved name with other hectares', ' DAMLAND ;321', '2: conflict'],
    ['a name that repeats with other hectares', 'Oos;10\noos;12', '3: repeated'],
    ['zero hectares', 'Oos;0', '2: invalidNumber'],
    ['an empty name', ';10', '2: empty'],
    ['a total row', 'Oos;10\nTotaal;10', '3: totalRow'],
  ])('rejects %s', async (_case, rows, expectedError) => {
    const { errors } = await previewText(fieldImporter, `Field;Ha\n${rows}`, [{ name: 'Damland', hectares: 320 }]);
    expect(errors).toEqual([expectedError]);
  });
});

describe('contracts', () => {
  const header = 'Reference;Crop;Tonnes;Price;Delivery;Silo';
  const previewRows = (rows: string) =>
    previewText(contractImporter, `${header}\n${rows}`, [
      { reference: 'K1', crop: 'wheat', tonnes: 30, lockedPrice: 6100, deliveryMonth: '2026-12', siloId: 'reitz' },
    ]);

  it.each([
    ['a saved reference with another price', 'k1;Wheat;30;6200;2026-12', '2: conflict'],
    ['a saved reference with another silo', 'K1;Wheat;30;6100;2026-12;Bethal', '2: conflict'],
    ['a repeated reference', 'K2;Wheat;30;6100;2026-12\nk2;Wheat;40;6100;2026-12', '3: repeated'],
    ['maize without a colour', 'K2;Mielies;30;4000;2027-07', '2: unspecificCrop'],
    ['values beyond the limits', `${'K'.repeat(61)};Wheat;30;50001;2027-07`, '2: tooLong, invalidNumber'],
  ])('rejects %s', async (_case, rows, expectedError) => {
    expect((await previewRows(rows)).errors).toEqual([expectedError]);
  });

  it('matches a saved contract when an optional cell is empty', async () => {
    expect((await previewRows('K1;Koring;30;6100;Des 2026;')).existingRowNumbers).toEqual([2]);
  });

  it('ignores a grade after the crop name', async () => {
    expect((await previewRows('K2;Geelmielies (YM1);30;4000;2027-07')).added).toMatchObject([{ crop: 'maize-yellow' }]);
  });

  it('keeps an unlisted crop and silo as text', async () => {
    expect((await previewRows('K2;Droëbone;30;18500;2027-05;Die meule')).added).toMatchObject([
      { crop: 'other', cropLabel: 'Droëbone', siloId: null, siloText: 'Die meule' },
    ]);
  });

  it('asks about a season column that names another season', async () => {
    const result = await parseText(contractImporter, `Season;${header}\n2025/26;K2;Wheat;30;6100;2025-12`);
    expect(result).toEqual({ type: 'source', column: 'season', sources: [{ name: '2025/26', rowCount: 1 }] });
  });
});

describe('a farm column', () => {
  it('excludes the rows of other farms and rejects a row without a farm', async () => {
    expect(await parseText(fieldImporter, 'Plaas;Land;Ha\nRIETFONTEIN;A;1\nVaalbank;B;2\n;C;3')).toMatchObject({
      rows: [{ values: { name: 'A' } }],
      rejected: [{ rowNumber: 4, errors: [{ code: 'empty', column: 'farm' }] }],
      excludedRowCount: 1,
    });
  });

  it('asks which farm to import when none has the name of the target', async () => {
    const text = 'Farm,Field,Ha\nDoornkop,A,1\nVaalbank,B,2';
    expect(await parseText(fieldImporter, text)).toMatchObject({
      sources: [{ name: 'Doornkop' }, { name: 'Vaalbank' }],
    });
    expect((await previewText(fieldImporter, text, [], { sourceName: 'Vaalbank' })).added).toEqual([
      { name: 'B', hectares: 2 },
    ]);
  });
});

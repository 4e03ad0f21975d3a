import { describe, expect, it } from 'vitest';
import { runCommand } from '../support/test-api.js';
import { buildQuote, buildSiloBasis, setUpMarketDatabase, writeCsvFile } from './market-support.js';

const QUOTES_HEADER = 'commodity,contractMonth,price,sourceTimestamp';
const BASIS_HEADER = 'siloId,commodity,basis,effectiveDate';

const repository = setUpMarketDatabase();

describe('import-quotes', () => {
  it('stores current quotes and counts the others', async () => {
    await repository.upsertQuotes([buildQuote({ commodity: 'wheat', price: 6000 })]);
    const filePath = await writeCsvFile(
      QUOTES_HEADER,
      'WMAZ,2027-07,4150.15,2026-11-02T09:42:00Z',
      'WEAT,2027-07,5900,2026-11-01T09:42:00Z',
      'YMAZ,2026-09,3900,2026-09-01T09:42:00Z',
    );

    const output = await runCommand('import-quotes', filePath);

    expect(output).toBe('Quotes: 1 stored, 1 superseded by a newer quote, 1 expired');
    expect(await repository.listQuotes('2026-01')).toEqual([
      buildQuote({ price: 4150.15 }),
      buildQuote({ commodity: 'wheat', price: 6000 }),
    ]);
  });

  it('stores nothing and names every invalid row', async () => {
    const filePath = await writeCsvFile(
      QUOTES_HEADER,
      'WMAZ,2027-07,4150,2026-11-02 11:42',
      'YMAZ,2027-07,0,2026-11-02 11:42',
      '',
      'WEAT,2027-07,6000,2062-11-02 11:42',
      'SUNS,2027-07,,2026-11-02 11:42',
    );

    await expect(runCommand('import-quotes', filePath)).rejects.toThrow(
      [
        'Nothing was imported.',
        'Row 3, price "0": Expected a price above 0',
        `Row 5, sourceTimestamp "2062-11-02 11:42": Expected a timestamp at most 5 minutes ahead of the server's clock`,
        'Row 6, price "": Expected a number such as 4150.50 or 4 150,50',
      ].join('\n'),
    );
    expect(await repository.listQuotes('2026-01')).toEqual([]);
  });

  it('applies --date-order and --decimal-separator', async () => {
    const filePath = await writeCsvFile(QUOTES_HEADER, 'WMAZ,Jul-27,"4,150",02/11/2026 11:42');

    await runCommand('import-quotes', filePath, '--date-order=dmy', '--decimal-separator', 'point');

    expect(await repository.listQuotes('2026-01')).toEqual([
      buildQuote({ price: 4150, sourceTimestamp: '2026-11-02T09:42:00.000Z' }),
    ]);
  });

  it('lists the values of an invalid option', async () => {
    await expect(runCommand('import-quotes', 'quotes.csv', '--date-order=uk')).rejects.toThrow(/--date-order.*"dmy"/);
  });
});

describe('import-silos', () => {
  it('adds a new silo and updates a stored one', async () => {
    const filePath = await writeCsvFile('name,region', 'Welgeleë Oos,Free State', 'Reitz,Vrystaat');

    expect(await runCommand('import-silos', filePath)).toBe('Silos: 1 added, 1 updated');

    const silos = await repository.listSilos();
    expect(silos).toContainEqual({ id: 'welgelee-oos', name: 'Welgeleë Oos', region: 'Free State' });
    expect(silos).toContainEqual({ id: 'reitz', name: 'Reitz', region: 'Vrystaat' });
  });

  it('finds a renamed silo by its new name', async () => {
    await runCommand('import-silos', await writeCsvFile('id,name,region', 'reitz,Reitz Noord,Free State'));

    const output = await runCommand('import-silos', await writeCsvFile('name,region', 'Reitz Noord,Vrystaat'));

    expect(output).toBe('Silos: 0 added, 1 updated');
  });

  it.for([
    ['Nuwe Silo,Gauteng', 'Row 3: Row 2 has different values for id nuwe-silo'],
    ['???,Gauteng', 'Row 3, id "": Expected an id, or else a name, that contains a Latin letter'],
    ['Ander Silo,', 'Row 3, region ""'],
  ])('stores nothing beside the row %s', async ([row, expectedMessage]) => {
    const filePath = await writeCsvFile('name,region', 'Nuwe Silo,Free State', row);

    await expect(runCommand('import-silos', filePath)).rejects.toThrow(expectedMessage);
    expect(await repository.listSilos()).toHaveLength(130);
  });

  it('stores more rows than one upsert batch', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => `Silo ${index},Free State`);

    await runCommand('import-silos', await writeCsvFile('name,region', ...rows));

    expect(await repository.listSilos()).toHaveLength(2630);
  });
});

describe('import-basis', () => {
  it('stores a zero basis and a premium once, by silo id or name', async () => {
    const filePath = await writeCsvFile(
      BASIS_HEADER,
      'bothaville,WMAZ,0,2026-10-03',
      'DANIËLSRUS,WMAZ,-25,2026-10-03',
      'Danielsrus,WMAZ,-25,2026-10-03',
    );

    await runCommand('import-basis', filePath);
    const output = await runCommand('import-basis', filePath);

    expect(output).toBe('Basis rows: 2 stored');
    expect(await repository.listSiloBasis('2026-11-02')).toEqual([
      buildSiloBasis({ basis: 0 }),
      buildSiloBasis({ siloId: 'danielsrus', basis: -25 }),
    ]);
  });

  it.for([
    ['Botaville,WMAZ,300,2026-10-03', 'Row 3, silo "Botaville": Expected the name or id of a stored silo'],
    ['Reitz,mielies,300,2026-10-03', 'Row 3, commodity "mielies": Expected a JSE code or one of maize-white'],
    ['Reitz,WMAZ,,2026-10-03', 'Row 3, basis "": Expected a number'],
    ['Reitz,WMAZ,300.1234,2026-10-03', 'Row 3, basis "300.1234": Expected at most 2 decimals'],
    ['Reitz,WMAZ,300,2026-02-30', 'Row 3, effectiveDate "2026-02-30": Expected a date'],
    ['Bothaville,WMAZ,310,2026-10-03', 'Row 3: Row 2 has different values for bothaville maize-white 2026-10-03'],
  ])('stores nothing beside the row %s', async ([row, expectedMessage]) => {
    const filePath = await writeCsvFile(BASIS_HEADER, 'bothaville,WMAZ,300,2026-10-03', row);

    await expect(runCommand('import-basis', filePath)).rejects.toThrow(expectedMessage);
    expect(await repository.listSiloBasis('2026-11-02')).toEqual([]);
  });

  it('requires an id for a name that two silos share', async () => {
    await repository.upsertSilos([{ id: 'heidelberg-gp', name: 'Heidelberg', region: 'Gauteng' }]);
    const filePath = await writeCsvFile(BASIS_HEADER, 'Heidelberg,WMAZ,300,2026-10-03');

    await expect(runCommand('import-basis', filePath)).rejects.toThrow('one of the ids heidelberg, heidelberg-gp');
  });
});

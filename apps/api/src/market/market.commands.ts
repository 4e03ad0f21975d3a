import type { OperatorCommand } from '../operator/operator-command.js';
import { IMPORT_OPTION_NAMES, parseImportOptions } from './import/import-options.js';
import { readQuotesFile, readSiloBasisFile, readSilosFile } from './import/read-market-files.js';
import { MarketService } from './market.service.js';

export const marketCommands: OperatorCommand[] = [
  {
    name: 'import-quotes',
    argumentNames: ['file'],
    optionNames: IMPORT_OPTION_NAMES,
    description: 'Import a CSV file of commodity, contractMonth, price and sourceTimestamp',
    async run(context, [filePath], options) {
      const quotes = await readQuotesFile(filePath, parseImportOptions(options));
      const { storedCount, supersededCount, expiredCount } = await context.get(MarketService).saveQuotes(quotes);
      return `Quotes: ${storedCount} stored, ${supersededCount} superseded by a newer quote, ${expiredCount} expired`;
    },
  },
  {
    name: 'import-silos',
    argumentNames: ['file'],
    description: 'Import a CSV file of name, region and an optional id',
    async run(context, [filePath]) {
      const marketService = context.get(MarketService);
      const storedSilos = await marketService.listSilos();
      const silos = await readSilosFile(filePath, storedSilos);
      await marketService.saveSilos(silos);

      const storedIds = new Set(storedSilos.map(({ id }) => id));
      const updatedCount = silos.filter(({ id }) => storedIds.has(id)).length;
      return `Silos: ${silos.length - updatedCount} added, ${updatedCount} updated`;
    },
  },
  {
    name: 'import-basis',
    argumentNames: ['file'],
    optionNames: IMPORT_OPTION_NAMES,
    description: 'Import a CSV file of silo, commodity, basis and effectiveDate',
    async run(context, [filePath], options) {
      const marketService = context.get(MarketService);
      const basisRows = await readSiloBasisFile(filePath, await marketService.listSilos(), parseImportOptions(options));
      await marketService.saveSiloBasis(basisRows);
      return `Basis rows: ${basisRows.length} stored`;
    },
  },
];

import type { INestApplicationContext } from '@nestjs/common';
import { DAY_MS } from '../../src/common/durations.js';
import type { SiloBasis } from '../../src/market/market.schemas.js';
import { MarketService } from '../../src/market/market.service.js';
import { toSouthAfricanMonth } from '../../src/market/south-african-time.js';

/** Invented figures, in R/t. Every other silo, Reitz for example, shows the state without a basis. */
const maizeBasisBySiloId = {
  bethal: 215,
  bothaville: 300,
  bultfontein: 365,
  delareyville: 340,
  kroonstad: 265,
  lichtenburg: 280,
  viljoenskroon: 270,
  wesselsbron: 335,
};

const basisOffsets: [SiloBasis['commodity'], number][] = [
  ['maize-white', 0],
  ['maize-yellow', 0],
  ['soybeans', -60],
  ['sunflower', 45],
  ['wheat', 20],
  ['sorghum', 10],
];

/** Stores the sample basis rows, unless the database has any basis row. */
export async function seedSampleBasis(context: INestApplicationContext): Promise<void> {
  const marketService = context.get(MarketService);
  if ((await marketService.listSiloBasis()).length > 0) return;

  const effectiveDate = `${toSouthAfricanMonth(Date.now() - DAY_MS)}-01`;
  const basisRows = Object.entries(maizeBasisBySiloId).flatMap(([siloId, maizeBasis]) =>
    basisOffsets.map(([commodity, offset]) => ({ siloId, commodity, basis: maizeBasis + offset, effectiveDate })),
  );
  await marketService.saveSiloBasis(basisRows);
}

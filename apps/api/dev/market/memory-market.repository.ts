import { starterSilos } from '../../src/database/migrations/004-insert-starter-silos.js';
import { getQuoteKey, getSiloBasisKey } from '../../src/market/market-keys.js';
import type { MarketRepository } from '../../src/market/market.repository.js';
import type { Quote, Silo, SiloBasis } from '../../src/market/market.schemas.js';
import { MemoryDatabase } from '../memory/memory-database.js';

function createMarketState() {
  return {
    feedPolledAtMs: 0,
    quotes: new Map<string, Quote>(),
    silos: new Map<string, Silo>(starterSilos.map((silo) => [silo.id, silo])),
    basisRows: new Map<string, SiloBasis>(),
  };
}

function listRowsByKey<Row>(table: Map<string, Row>): Row[] {
  return [...table].sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1)).map(([, row]) => row);
}

export class MemoryMarketRepository implements MarketRepository {
  constructor(
    private readonly database = new MemoryDatabase(),
    private readonly state = createMarketState(),
  ) {}

  runInExclusiveTransaction<Result>(callback: (transaction: MarketRepository) => Promise<Result>): Promise<Result> {
    return this.database.runInTransaction((transaction) =>
      callback(new MemoryMarketRepository(transaction, this.state)),
    );
  }

  async claimFeedPoll(now: Date, minGapMs: number): Promise<boolean> {
    if (Math.abs(now.getTime() - this.state.feedPolledAtMs) <= minGapMs) return false;
    this.state.feedPolledAtMs = now.getTime();
    return true;
  }

  async listQuotes(minContractMonth: string): Promise<Quote[]> {
    return listRowsByKey(this.state.quotes).filter(({ contractMonth }) => contractMonth >= minContractMonth);
  }

  async upsertQuotes(quotes: Quote[]): Promise<void> {
    for (const quote of quotes) this.database.setRow(this.state.quotes, getQuoteKey(quote), quote);
  }

  async listSilos(): Promise<Silo[]> {
    return listRowsByKey(this.state.silos);
  }

  async upsertSilos(silos: Silo[]): Promise<void> {
    for (const silo of silos) this.database.setRow(this.state.silos, silo.id, silo);
  }

  async listSiloBasis(startDate: string): Promise<SiloBasis[]> {
    return listRowsByKey(this.state.basisRows).filter((row, index, rows) => {
      const nextRow = rows.at(index + 1);
      const isSuperseded =
        nextRow?.siloId === row.siloId && nextRow.commodity === row.commodity && nextRow.effectiveDate <= startDate;
      return !isSuperseded;
    });
  }

  async upsertSiloBasis(basisRows: SiloBasis[]): Promise<void> {
    for (const row of basisRows) this.database.setRow(this.state.basisRows, getSiloBasisKey(row), row);
  }
}

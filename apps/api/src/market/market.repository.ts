import type { Quote, Silo, SiloBasis } from './market.schemas.js';

/** Lists are sorted by their key, so equal data gives an equal ETag. Upserts replace the row with the same key. */
export abstract class MarketRepository {
  /** Runs one `callback` at a time across all processes, and rolls back its writes if it throws. */
  abstract runInExclusiveTransaction<Result>(
    callback: (transaction: MarketRepository) => Promise<Result>,
  ): Promise<Result>;

  /** Records a poll at `now` and resolves to true, unless the last recorded poll is within `minGapMs` of `now`. */
  abstract claimFeedPoll(now: Date, minGapMs: number): Promise<boolean>;

  abstract listQuotes(minContractMonth: string): Promise<Quote[]>;
  abstract upsertQuotes(quotes: Quote[]): Promise<void>;

  abstract listSilos(): Promise<Silo[]>;
  abstract upsertSilos(silos: Silo[]): Promise<void>;

  /** Lists, per silo and commodity, the row in force on `startDate` and every later row. */
  abstract listSiloBasis(startDate: string): Promise<SiloBasis[]>;
  abstract upsertSiloBasis(basisRows: SiloBasis[]): Promise<void>;
}

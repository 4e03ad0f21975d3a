import { Injectable } from '@nestjs/common';
import { DAY_MS } from '../common/durations.js';
import { isFutureTimestamp } from './incoming.schemas.js';
import { getQuoteKey } from './market-keys.js';
import { MarketRepository } from './market.repository.js';
import type { Quote, Silo, SiloBasis } from './market.schemas.js';
import { toSouthAfricanDate, toSouthAfricanMonth } from './south-african-time.js';

export interface SaveQuotesResult {
  storedCount: number;
  /** Quotes for which a newer one exists. */
  supersededCount: number;
  expiredCount: number;
}

function canReplaceQuote(incoming: Quote, current: Quote): boolean {
  // A market price outranks a sample, whatever their timestamps.
  if (Boolean(incoming.isSample) !== Boolean(current.isSample)) return !incoming.isSample;
  // Only a process with a wrong clock can have stored a future timestamp.
  if (isFutureTimestamp(current.sourceTimestamp)) return true;
  // An equal timestamp is a correction.
  return incoming.sourceTimestamp >= current.sourceTimestamp;
}

@Injectable()
export class MarketService {
  constructor(private readonly repository: MarketRepository) {}

  listQuotes(): Promise<Quote[]> {
    return this.repository.listQuotes(toSouthAfricanMonth(Date.now()));
  }

  listSilos(): Promise<Silo[]> {
    return this.repository.listSilos();
  }

  /** Omits superseded rows. Starts at yesterday, which is still today on a phone west of South Africa. */
  listSiloBasis(): Promise<SiloBasis[]> {
    return this.repository.listSiloBasis(toSouthAfricanDate(Date.now() - DAY_MS));
  }

  /** Keeps the newest quote per commodity and contract month. `quotes` are outputs of `incomingQuoteSchema`. */
  saveQuotes(quotes: Quote[]): Promise<SaveQuotesResult> {
    const currentMonth = toSouthAfricanMonth(Date.now());
    const unexpiredQuotes = quotes.filter(({ contractMonth }) => contractMonth >= currentMonth);

    return this.repository.runInExclusiveTransaction(async (transaction) => {
      const storedQuotes = await transaction.listQuotes(currentMonth);
      const storedByKey = new Map(storedQuotes.map((quote) => [getQuoteKey(quote), quote]));
      const acceptedByKey = new Map<string, Quote>();
      for (const quote of unexpiredQuotes) {
        const key = getQuoteKey(quote);
        const currentQuote = acceptedByKey.get(key) ?? storedByKey.get(key);
        if (!currentQuote || canReplaceQuote(quote, currentQuote)) acceptedByKey.set(key, quote);
      }
      await transaction.upsertQuotes([...acceptedByKey.values()]);
      return {
        storedCount: acceptedByKey.size,
        supersededCount: unexpiredQuotes.length - acceptedByKey.size,
        expiredCount: quotes.length - unexpiredQuotes.length,
      };
    });
  }

  saveSilos(silos: Silo[]): Promise<void> {
    return this.repository.runInExclusiveTransaction((transaction) => transaction.upsertSilos(silos));
  }

  saveSiloBasis(basisRows: SiloBasis[]): Promise<void> {
    return this.repository.runInExclusiveTransaction((transaction) => transaction.upsertSiloBasis(basisRows));
  }
}

import type { Quote, Silo, SiloBasis } from './market.schemas.js';

export abstract class MarketRepository {
  abstract listQuotes(): Promise<Quote[]>;
  abstract listSilos(): Promise<Silo[]>;
  abstract listSiloBasis(): Promise<SiloBasis[]>;
}

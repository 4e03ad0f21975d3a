import { Injectable, Optional } from '@nestjs/common';
import { MarketRepository } from './market.repository.js';
import type { Quote, Silo, SiloBasis } from './market.schemas.js';

@Injectable()
export class MarketService {
  constructor(@Optional() private readonly repository: MarketRepository) {}

  listQuotes(): Promise<Quote[]> {
    return this.repository.listQuotes();
  }

  listSilos(): Promise<Silo[]> {
    return this.repository.listSilos();
  }

  listSiloBasis(): Promise<SiloBasis[]> {
    return this.repository.listSiloBasis();
  }
}

import { type DynamicModule, Module } from '@nestjs/common';
import type { Environment } from '../../config/environment.js';
import { MarketModule } from '../market.module.js';
import { createHttpQuoteFeed } from './http-quote-feed.js';
import { QuoteFeedJob } from './quote-feed.job.js';
import { QuoteFeed } from './quote-feed.js';

/** Separate from `MarketModule`, so that operator commands do not start the job. */
@Module({ imports: [MarketModule] })
export class QuoteFeedModule {
  /** Without `quoteFeed` or MARKET_FEED_URL, no job runs. */
  static register(environment: Environment, quoteFeed = createHttpQuoteFeed(environment)): DynamicModule {
    const providers = quoteFeed ? [{ provide: QuoteFeed, useValue: quoteFeed }, QuoteFeedJob] : [];
    return { module: QuoteFeedModule, providers };
  }
}

import { type DynamicModule, Module, type Type } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ApiErrorFilter } from './common/api-error.filter.js';
import { createLoggerModule } from './common/logging.js';
import { RequestValidationPipe } from './common/request-validation.pipe.js';
import { createConfigModule, type Environment } from './config/environment.js';
import { HealthModule } from './health/health.module.js';
import type { QuoteFeed } from './market/feed/quote-feed.js';
import { QuoteFeedModule } from './market/feed/quote-feed.module.js';
import { MarketModule } from './market/market.module.js';
import { SyncModule } from './sync/sync.module.js';

export interface AppOptions {
  environment: Environment;
  /** A global module that exports an implementation of each repository. */
  persistenceModule: Type;
  /** Replaces the adapter that reads MARKET_FEED_URL. */
  quoteFeed?: QuoteFeed;
}

@Module({})
export class AppModule {
  static register({ environment, persistenceModule, quoteFeed }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        createConfigModule(environment),
        createLoggerModule(environment.LOG_LEVEL),
        ScheduleModule.forRoot(),
        persistenceModule,
        AuthModule,
        AccountModule,
        SyncModule,
        MarketModule,
        QuoteFeedModule.register(environment, quoteFeed),
        HealthModule,
      ],
      providers: [
        { provide: APP_FILTER, useClass: ApiErrorFilter },
        { provide: APP_PIPE, useValue: new RequestValidationPipe() },
      ],
    };
  }
}

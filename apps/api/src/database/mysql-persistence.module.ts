import { Global, Inject, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { Knex } from 'knex';
import { AuthRepository } from '../auth/auth.repository.js';
import { MysqlAuthRepository } from '../auth/mysql-auth.repository.js';
import type { Environment } from '../config/environment.js';
import { MarketRepository } from '../market/market.repository.js';
import { MysqlMarketRepository } from '../market/mysql-market.repository.js';
import { MysqlSyncRepository } from '../sync/mysql-sync.repository.js';
import { SyncRepository } from '../sync/sync.repository.js';
import { createKnex, KNEX } from './knex.js';

const providers = [
  {
    provide: KNEX,
    inject: [ConfigService],
    useFactory: (config: ConfigService<Environment, true>) => createKnex(config.get('DATABASE_URL')),
  },
  { provide: AuthRepository, useClass: MysqlAuthRepository },
  { provide: SyncRepository, useClass: MysqlSyncRepository },
  { provide: MarketRepository, useClass: MysqlMarketRepository },
];

@Global()
@Module({ providers, exports: providers })
export class MysqlPersistenceModule implements OnApplicationShutdown {
  constructor(@Inject(KNEX) private readonly knex: Knex) {}

  /** Nest calls this after the HTTP server has answered its in-flight requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.knex.destroy();
  }
}

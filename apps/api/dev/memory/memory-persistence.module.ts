import { Global, Module } from '@nestjs/common';
import { AuthRepository } from '../../src/auth/auth.repository.js';
import { MarketRepository } from '../../src/market/market.repository.js';
import { SyncRepository } from '../../src/sync/sync.repository.js';
import { MemoryMarketRepository } from '../market/memory-market.repository.js';
import { MemoryAuthRepository } from './memory-auth.repository.js';
import { MemoryDatabase } from './memory-database.js';
import { MemorySyncRepository } from './memory-sync.repository.js';

const providers = [
  { provide: MemoryDatabase, useFactory: () => new MemoryDatabase() },
  { provide: AuthRepository, useClass: MemoryAuthRepository },
  { provide: SyncRepository, useClass: MemorySyncRepository },
  { provide: MarketRepository, useFactory: () => new MemoryMarketRepository() },
];

@Global()
@Module({ providers, exports: providers })
export class MemoryPersistenceModule {}

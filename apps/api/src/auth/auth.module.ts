import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { MINUTE_MS } from '../common/durations.js';
import type { Environment } from '../config/environment.js';
import { AuthController } from './auth.controller.js';
import { BearerGuard } from './bearer.guard.js';
import { PasswordService } from './password.service.js';
import { ProviderService } from './provider.service.js';
import { SessionService } from './session.service.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Environment, true>) => [
        { ttl: MINUTE_MS, limit: config.get('AUTH_REQUESTS_PER_MINUTE', { infer: true }) },
      ],
    }),
  ],
  controllers: [AuthController],
  providers: [PasswordService, ProviderService, SessionService, { provide: APP_GUARD, useClass: BearerGuard }],
  exports: [PasswordService],
})
export class AuthModule {}

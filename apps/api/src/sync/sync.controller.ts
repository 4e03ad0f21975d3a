import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { CurrentPrincipal } from '../auth/bearer.guard.js';
import type { Principal } from '../auth/session.service.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushEnvelope,
  pushEnvelopeSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@ApiBearerAuth()
@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushChanges(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: pushEnvelopeSchema }) body: PushEnvelope,
  ): Promise<PushResponse> {
    return this.syncService.pushChanges(userId, body.changes);
  }

  @Get('pull')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullChanges(
    @CurrentPrincipal() { userId }: Principal,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.syncService.pullChanges(userId, query.since);
  }
}

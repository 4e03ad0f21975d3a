import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/bearer.guard.js';
import { SyncRepository } from '../sync/sync.repository.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly syncRepository: SyncRepository) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    // Unlike a ping, reading a table also fails on a database that was never migrated.
    await this.syncRepository.getEpoch();
    return { status: 'ok' };
  }
}

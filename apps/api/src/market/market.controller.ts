import { Controller, Get, Header } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { type Quote, quoteSchema, type Silo, type SiloBasis, siloBasisSchema, siloSchema } from './market.schemas.js';
import { MarketService } from './market.service.js';

/** Makes HTTP caches revalidate. @fastify/etag derives the ETag from the body and answers a match with 304. */
const CACHE_CONTROL = 'private, no-cache';

@ApiBearerAuth()
@Controller()
export class MarketController {
  constructor(private readonly marketService: MarketService) {}

  @Get('market/quotes')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOkResponse({ standardSchema: quoteSchema.array() })
  listQuotes(): Promise<Quote[]> {
    return this.marketService.listQuotes();
  }

  @Get('silos')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOkResponse({ standardSchema: siloSchema.array() })
  listSilos(): Promise<Silo[]> {
    return this.marketService.listSilos();
  }

  @Get('silos/basis')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOkResponse({ standardSchema: siloBasisSchema.array() })
  listSiloBasis(): Promise<SiloBasis[]> {
    return this.marketService.listSiloBasis();
  }
}

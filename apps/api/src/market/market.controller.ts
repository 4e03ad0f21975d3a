import { Controller, Get } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { type Quote, quoteSchema, type Silo, type SiloBasis, siloBasisSchema, siloSchema } from './market.schemas.js';
import { MarketService } from './market.service.js';

@ApiBearerAuth()
@Controller()
export class MarketController {
  constructor(private readonly marketService: MarketService) {}

  @Get('market/quotes')
  @ApiOkResponse({ standardSchema: quoteSchema.array() })
  listQuotes(): Promise<Quote[]> {
    return this.marketService.listQuotes();
  }

  @Get('silos')
  @ApiOkResponse({ standardSchema: siloSchema.array() })
  listSilos(): Promise<Silo[]> {
    return this.marketService.listSilos();
  }

  @Get('silos/basis')
  @ApiOkResponse({ standardSchema: siloBasisSchema.array() })
  listSiloBasis(): Promise<SiloBasis[]> {
    return this.marketService.listSiloBasis();
  }
}

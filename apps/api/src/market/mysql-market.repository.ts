import { Inject, Injectable } from '@nestjs/common';
import type { Knex } from 'knex';
import { toColumnAliases, toRow } from '../database/column-names.js';
import { KNEX } from '../database/knex.js';
import type { MarketRepository } from './market.repository.js';
import type { Quote, Silo, SiloBasis } from './market.schemas.js';

const UPSERT_BATCH_SIZE = 1000;

type QuoteRow = Omit<Quote, 'sourceTimestamp' | 'isSample'> & { sourceTimestamp: Date; isSample: 0 | 1 };

function toQuote({ sourceTimestamp, isSample, ...fields }: QuoteRow): Quote {
  return { ...fields, sourceTimestamp: sourceTimestamp.toISOString(), ...(isSample === 1 && { isSample: true }) };
}

@Injectable()
export class MysqlMarketRepository implements MarketRepository {
  constructor(@Inject(KNEX) private readonly knex: Knex) {}

  runInExclusiveTransaction<Result>(callback: (transaction: MarketRepository) => Promise<Result>): Promise<Result> {
    return this.knex.transaction(async (transaction) => {
      await transaction('market_state').select('id').forUpdate();
      return callback(new MysqlMarketRepository(transaction));
    });
  }

  async claimFeedPoll(now: Date, minGapMs: number): Promise<boolean> {
    const updatedRowCount = await this.knex('market_state')
      .whereNotBetween('feed_polled_at', [new Date(now.getTime() - minGapMs), new Date(now.getTime() + minGapMs)])
      .update({ feed_polled_at: now });
    return updatedRowCount === 1;
  }

  async listQuotes(minContractMonth: string): Promise<Quote[]> {
    const rows: QuoteRow[] = await this.knex('quotes')
      .select(toColumnAliases<Quote>(['commodity', 'contractMonth', 'price', 'sourceTimestamp', 'isSample']))
      .where('contract_month', '>=', minContractMonth)
      .orderBy(['commodity', 'contract_month']);
    return rows.map(toQuote);
  }

  upsertQuotes(quotes: Quote[]): Promise<void> {
    const rows = quotes.map(({ sourceTimestamp, isSample = false, ...fields }) =>
      toRow({ ...fields, sourceTimestamp: new Date(sourceTimestamp), isSample }),
    );
    return this.upsertRows('quotes', rows);
  }

  async listSilos(): Promise<Silo[]> {
    return this.knex('silos').select('id', 'name', 'region').orderBy('id');
  }

  upsertSilos(silos: Silo[]): Promise<void> {
    return this.upsertRows('silos', silos);
  }

  async listSiloBasis(startDate: string): Promise<SiloBasis[]> {
    const datesInForce = this.knex('silo_basis')
      .select('silo_id', 'commodity')
      .max('effective_date as date_in_force')
      .where('effective_date', '<=', startDate)
      .groupBy('silo_id', 'commodity')
      .as('dates_in_force');
    return this.knex('silo_basis')
      .select(toColumnAliases<SiloBasis>(['siloId', 'commodity', 'basis', 'effectiveDate']))
      .leftJoin(datesInForce, (join) => join.using(['silo_id', 'commodity']))
      .whereRaw('date_in_force is null or effective_date >= date_in_force')
      .orderBy(['silo_id', 'commodity', 'effective_date']);
  }

  upsertSiloBasis(basisRows: SiloBasis[]): Promise<void> {
    return this.upsertRows('silo_basis', basisRows.map(toRow));
  }

  private async upsertRows(tableName: string, rows: object[]): Promise<void> {
    for (let startIndex = 0; startIndex < rows.length; startIndex += UPSERT_BATCH_SIZE) {
      const batch = rows.slice(startIndex, startIndex + UPSERT_BATCH_SIZE);
      await this.knex(tableName).insert(batch).onConflict().merge();
    }
  }
}

import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { SchedulerRegistry } from '@nestjs/schedule';
import { toFieldErrors } from '../../common/api-error.js';
import type { Environment } from '../../config/environment.js';
import { incomingQuoteSchema } from '../incoming.schemas.js';
import { MarketRepository } from '../market.repository.js';
import type { Quote } from '../market.schemas.js';
import { MarketService } from '../market.service.js';
import { QuoteFeed } from './quote-feed.js';

/** Below 1, so that timer jitter cannot make a process lose the claim to its own previous poll. */
const MIN_POLL_GAP_RATIO = 0.9;
const MAX_LOGGED_ROW_COUNT = 20;

/** Polls the feed at start and then once an interval. Of several API processes, only one polls in each interval. */
@Injectable()
export class QuoteFeedJob implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(QuoteFeedJob.name);
  private readonly intervalMs: number;
  private readonly timeoutMs: number;
  private activePoll?: { controller: AbortController; completion: Promise<void> };

  constructor(
    private readonly feed: QuoteFeed,
    private readonly marketService: MarketService,
    private readonly repository: MarketRepository,
    private readonly scheduler: SchedulerRegistry,
    config: ConfigService<Environment, true>,
  ) {
    this.intervalMs = config.get('MARKET_FEED_INTERVAL_MS');
    this.timeoutMs = config.get('MARKET_FEED_TIMEOUT_MS');
  }

  onApplicationBootstrap(): void {
    const interval = setInterval(() => void this.pollFeed(), this.intervalMs);
    this.scheduler.addInterval(QuoteFeedJob.name, interval);
    // Not awaited: a slow feed must not delay the start of the API.
    void this.pollFeed();
  }

  async onModuleDestroy(): Promise<void> {
    this.activePoll?.controller.abort(new Error('The API is shutting down'));
    await this.activePoll?.completion;
  }

  /** Starts a poll, or joins the one in progress. Never rejects. */
  pollFeed(): Promise<void> {
    if (!this.activePoll) {
      const controller = new AbortController();
      const completion = this.runPoll(controller)
        .catch((error: unknown) => this.logger.error({ err: error }, 'Feed poll failed; the stored quotes are kept'))
        .finally(() => (this.activePoll = undefined));
      this.activePoll = { controller, completion };
    }
    return this.activePoll.completion;
  }

  private async runPoll(controller: AbortController): Promise<void> {
    if (!(await this.repository.claimFeedPoll(new Date(), this.intervalMs * MIN_POLL_GAP_RATIO))) return;

    const rows = await this.fetchRows(controller);
    const quotes = this.parseRows(rows);
    if (quotes.length === 0) {
      this.logger.warn({ rowCount: rows.length }, 'The feed returned no valid quote; the stored quotes are kept');
      return;
    }
    this.logger.log(await this.marketService.saveQuotes(quotes), 'Feed poll completed');
  }

  private async fetchRows(controller: AbortController): Promise<unknown[]> {
    const timeoutError = new Error(`The feed exceeded MARKET_FEED_TIMEOUT_MS (${this.timeoutMs})`);
    const timeout = setTimeout(() => controller.abort(timeoutError), this.timeoutMs);
    try {
      return await this.feed.fetchQuotes(controller.signal);
    } finally {
      clearTimeout(timeout);
    }
  }

  private parseRows(rows: unknown[]): Quote[] {
    const results = rows.map((row) => incomingQuoteSchema.safeParse(row));
    const invalidRows = results.flatMap(({ error }, rowIndex) =>
      error ? { rowIndex, row: rows[rowIndex], errors: toFieldErrors(error.issues) } : [],
    );
    if (invalidRows.length > 0) {
      this.logger.warn(
        { invalidRowCount: invalidRows.length, invalidRows: invalidRows.slice(0, MAX_LOGGED_ROW_COUNT) },
        'Skipped invalid feed rows',
      );
    }
    return results.flatMap(({ data }) => data ?? []);
  }
}

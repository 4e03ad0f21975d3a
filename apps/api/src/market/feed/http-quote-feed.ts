import type { Environment } from '../../config/environment.js';
import { readLimitedBytes } from '../read-limited-bytes.js';
import type { QuoteFeed } from './quote-feed.js';

const MAX_RESPONSE_MEGABYTES = 1;

/** Reads a JSON array of quotes from `url`. */
class HttpQuoteFeed implements QuoteFeed {
  constructor(
    private readonly url: string,
    private readonly token?: string,
  ) {}

  async fetchQuotes(signal: AbortSignal): Promise<unknown[]> {
    const headers = { Accept: 'application/json', ...(this.token && { Authorization: `Bearer ${this.token}` }) };
    const response = await fetch(this.url, { headers, signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      throw new Error(`The feed responded with status ${response.status}`);
    }

    const bytes = await readLimitedBytes(response.body, MAX_RESPONSE_MEGABYTES, 'The feed response');
    const body: unknown = JSON.parse(new TextDecoder().decode(bytes));
    if (!Array.isArray(body)) throw new Error('Expected the feed response to be a JSON array');
    return body;
  }
}

/** Returns undefined when MARKET_FEED_URL is unset. */
export function createHttpQuoteFeed({ MARKET_FEED_URL, MARKET_FEED_TOKEN }: Environment): QuoteFeed | undefined {
  return MARKET_FEED_URL ? new HttpQuoteFeed(MARKET_FEED_URL, MARKET_FEED_TOKEN) : undefined;
}

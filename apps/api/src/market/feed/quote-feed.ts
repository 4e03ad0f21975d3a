/** Adapter for one source of quotes. */
export abstract class QuoteFeed {
  /**
   * Resolves to rows in the input shape of `incomingQuoteSchema`; the caller validates each one.
   * Must reject when `signal` aborts, which it does on timeout and on shutdown.
   */
  abstract fetchQuotes(signal: AbortSignal): Promise<unknown[]>;
}

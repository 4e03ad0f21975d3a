import { z } from 'zod';

// fetch rejects URL credentials and invalid header values with a message that quotes the secret, which would be logged.
export const feedEnvironmentShape = {
  MARKET_FEED_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL', abort: true })
    .refine((url) => !new URL(url).username && !new URL(url).password, 'Expected a URL without credentials')
    .optional(),
  MARKET_FEED_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'Expected printable ASCII without spaces')
    .optional(),
  MARKET_FEED_INTERVAL_MS: z.coerce.number().int().min(1000).max(86_400_000).default(60_000),
  MARKET_FEED_TIMEOUT_MS: z.coerce.number().int().min(100).max(120_000).default(10_000),
};

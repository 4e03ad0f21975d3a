import { ConfigModule } from '@nestjs/config';
import { z } from 'zod';
import { feedEnvironmentShape } from '../market/feed/feed-environment.js';

const DATABASE_URL_MESSAGE = 'Expected mysql://user:password@host:port/database';

const addressListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or a CIDR range').array());

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .url({ protocol: /^mysql$/, error: DATABASE_URL_MESSAGE, abort: true })
      .refine((url) => new URL(url).pathname.length > 1, DATABASE_URL_MESSAGE),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXIES: addressListSchema.optional(),
    AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(60),
    OIDC_ISSUER: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }).optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_PROVIDER_NAME: z.string().max(40).optional(),
    ...feedEnvironmentShape,
  })
  .refine(({ OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_PROVIDER_NAME }) => {
    const values = [OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_PROVIDER_NAME];
    return values.every(Boolean) || !values.some(Boolean);
  }, 'Expected all or none of OIDC_ISSUER, OIDC_CLIENT_ID and OIDC_PROVIDER_NAME');

export type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`. An empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Serves `environment` through `ConfigService<Environment, true>`. */
export function createConfigModule(environment: Environment) {
  return ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, skipProcessEnv: true, load: [() => environment] });
}

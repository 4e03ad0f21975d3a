import { networkInterfaces } from 'node:os';
import type { INestApplication } from '@nestjs/common';
import type { AppOptions } from '../src/app.module.js';
import { type Environment, parseEnvironment } from '../src/config/environment.js';
import { createApplication, createHttpAdapter } from '../src/create-application.js';
import { DEMO_EMAIL, DEMO_PASSWORD, seedDemoAccount } from './demo/seed-demo-account.js';
import { sampleQuoteFeed } from './market/sample-quote-feed.js';
import { seedSampleBasis } from './market/seed-sample-basis.js';

const PROVIDER_PATH = '/dev-provider';

export function parseDevEnvironment(): Environment {
  return parseEnvironment({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/siloplan_dev',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
}

/** Returns the host at which a phone on the same network reaches a server that listens on `listenHost`. */
function getReachableHost(listenHost: string): string {
  if (listenHost !== '0.0.0.0') return listenHost;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

/** Starts the application with CORS for the browser preview, the local identity provider and the demo account. */
export async function startDevServer({ environment, persistenceModule }: AppOptions): Promise<INestApplication> {
  const url = `http://${getReachableHost(environment.HOST)}:${environment.PORT}`;
  const issuer = url + PROVIDER_PATH;

  // Imported late: on Node 20 oidc-provider prints a warning on import, which would obscure a startup error.
  const { createIdentityProvider, DEV_CLIENT_ID } = await import('./identity-provider/create-identity-provider.js');
  const httpAdapter = createHttpAdapter(environment);
  httpAdapter.use(PROVIDER_PATH, createIdentityProvider(issuer).callback());
  httpAdapter.enableCors({ methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['ETag'], maxAge: 600 });

  const localProvider = { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: DEV_CLIENT_ID, OIDC_PROVIDER_NAME: 'Local provider' };
  const quoteFeed = environment.MARKET_FEED_URL ? undefined : sampleQuoteFeed;
  const app = await createApplication(
    { environment: { ...localProvider, ...environment }, persistenceModule, quoteFeed },
    httpAdapter,
  );
  await seedDemoAccount(app);
  await seedSampleBasis(app);
  await app.listen(environment.PORT, environment.HOST);

  console.log(`API listening on ${url}\nDemo login: ${DEMO_EMAIL} / ${DEMO_PASSWORD}`);
  return app;
}

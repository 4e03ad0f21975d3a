import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type AppOptions } from './app.module.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** On a pull page, gzip level 3 takes half the time of the default, 6, for 7% more bytes. */
const COMPRESSION_OPTIONS = { level: 3 };

/** Above the 60 s idle timeout of common proxies, so the API never closes a connection that one is about to reuse. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Builds the HTTP application. Middleware already on `httpAdapter` runs before the application's own. */
export async function createApplication(
  options: AppOptions,
  httpAdapter = new ExpressAdapter(),
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), httpAdapter, {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.set('trust proxy', options.environment.TRUSTED_PROXY_COUNT);
  app.use(helmet(), compression(COMPRESSION_OPTIONS));
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  return app;
}

import fastifyCompress, { type FastifyCompressOptions } from '@fastify/compress';
import fastifyEtag from '@fastify/etag';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type AppOptions } from './app.module.js';
import { sendApiError } from './common/api-error.filter.js';
import { ApiError } from './common/api-error.js';
import type { Environment } from './config/environment.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  globalDecompression: false,
  // In bytes. Compressing a pull page blocks about as long as serialising it, and is faster than the thread pool.
  syncThreshold: 2 * 1024 * 1024,
  // On a pull page, gzip level 3 takes half the time of the default, 6, for 7% more bytes.
  zlibOptions: { level: 3 },
};

/** Node's default. Fastify's is unlimited, so a request that never completes would hold its connection forever. */
const REQUEST_TIMEOUT_MS = 300_000;

export function createHttpAdapter(environment: Environment): FastifyAdapter {
  const serverOptions: FastifyServerOptions = {
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: environment.TRUSTED_PROXIES,
    // Fastify's own answers to a malformed URL and during shutdown would lack the body of `apiErrorSchema`.
    frameworkErrors: (error, _request, reply) => sendApiError(reply, new ApiError('validation_failed', error.message)),
    return503OnClosing: false,
  };
  return new FastifyAdapter(serverOptions);
}

/** Builds the HTTP application. Middleware already on `httpAdapter` runs before the application's own. */
export async function createApplication(
  options: AppOptions,
  httpAdapter = createHttpAdapter(options.environment),
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.register(options), httpAdapter, {
    abortOnError: false,
    // Fastify parses JSON itself. Nest's parsers would also accept form bodies.
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.use(helmet());
  await app.register(fastifyEtag, { weak: true });
  await app.register(fastifyCompress, COMPRESSION_OPTIONS);
  return app;
}

import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../src/app.module.js';
import { apiErrorSchema } from '../src/common/api-error.js';
import { parseEnvironment } from '../src/config/environment.js';
import { createHttpAdapter } from '../src/create-application.js';
import { MysqlPersistenceModule } from '../src/database/mysql-persistence.module.js';
import { pushEnvelopeSchema, pushRequestSchema } from '../src/sync/sync.schemas.js';

/** Publishes the typed push body instead of the envelope that the controller parses. Other schemas convert as usual. */
function convertPushEnvelope(schema: unknown) {
  if (schema !== pushEnvelopeSchema) return undefined;
  const { definitions, ...reference } = z.toJSONSchema(pushRequestSchema, { target: 'openapi-3.0', io: 'input' });
  return { schema: reference, components: definitions as Record<string, object> };
}

// Preview mode instantiates no provider, so nothing connects to DATABASE_URL.
const environment = parseEnvironment({ DATABASE_URL: 'mysql://localhost/unused' });
const appModule = AppModule.register({ environment, persistenceModule: MysqlPersistenceModule });
const app = await NestFactory.create(appModule, createHttpAdapter(environment), { preview: true, logger: ['error'] });

const baseDocument = new DocumentBuilder()
  .setTitle('Siloplan API')
  .setDescription('Accounts, record sync and market data for the Siloplan app.')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addGlobalResponse({ status: 'default', description: 'An error with a stable code.', standardSchema: apiErrorSchema })
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
  standardSchemaConverter: convertPushEnvelope,
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);

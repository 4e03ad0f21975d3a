import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import type { Knex } from 'knex';
import supertest from 'supertest';
import type { AppOptions } from '../../src/app.module.js';
import type { Session } from '../../src/auth/auth.schemas.js';
import { type Environment, parseEnvironment } from '../../src/config/environment.js';
import { createApplication } from '../../src/create-application.js';
import { KNEX } from '../../src/database/knex.js';
import { MysqlPersistenceModule } from '../../src/database/mysql-persistence.module.js';
import { runOperatorCommand } from '../../src/operator/run-operator-command.js';
import { TEST_DATABASE_URL } from './test-database.js';

export const PASSWORD = 'correct-password';

export interface TestUser extends Session {
  email: string;
  /** Sends the user's access token with every request. */
  http: supertest.Agent;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export class ApiClient {
  /** Sends no access token. */
  readonly http: supertest.Agent;

  constructor(readonly url: string) {
    this.http = supertest.agent(url);
  }

  createAgent(accessToken: string): supertest.Agent {
    return supertest.agent(this.url).auth(accessToken, { type: 'bearer' });
  }

  async signUp(email = createUniqueEmail(), password = PASSWORD): Promise<TestUser> {
    const { body } = await this.http.post('/auth/signup').send({ email, password }).expect(201);
    return { ...body, email, http: this.createAgent(body.accessToken) };
  }

  async signIn(email: string, password = PASSWORD): Promise<TestUser> {
    const { body } = await this.postLogin(email, password).expect(200);
    return { ...body, email, http: this.createAgent(body.accessToken) };
  }

  postLogin(email: string, password = PASSWORD): supertest.Test {
    return this.http.post('/auth/login').send({ email, password });
  }

  postRefresh(refreshToken: string): supertest.Test {
    return this.http.post('/auth/refresh').send({ refreshToken });
  }
}

export class TestApi extends ApiClient {
  constructor(
    url: string,
    readonly app: INestApplication,
  ) {
    super(url);
  }

  get knex(): Knex {
    return this.app.get(KNEX);
  }

  close(): Promise<void> {
    return this.app.close();
  }
}

type TestApiOptions = Partial<Omit<AppOptions, 'environment'>> & { environment?: Partial<Environment> };

/** Starts the real application in this process, on a free port and the test database. */
export async function startTestApi({ environment, ...options }: TestApiOptions = {}): Promise<TestApi> {
  const defaults = { DATABASE_URL: TEST_DATABASE_URL, LOG_LEVEL: 'silent', AUTH_REQUESTS_PER_MINUTE: '10000' };
  const app = await createApplication({
    environment: { ...parseEnvironment(defaults), ...environment },
    persistenceModule: MysqlPersistenceModule,
    ...options,
  });
  await app.listen(0, '127.0.0.1');
  return new TestApi(await app.getUrl(), app);
}

/** Runs an operator command on the test database, and returns its output. */
export function runCommand(...argv: string[]): Promise<string> {
  return runOperatorCommand(argv, { DATABASE_URL: TEST_DATABASE_URL });
}

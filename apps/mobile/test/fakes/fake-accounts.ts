import { randomUUID } from 'node:crypto';
import type {
  AuthProvider,
  ChangePasswordRequest,
  CreateRecoveryCodeRequest,
  Credentials,
  ProviderCredentials,
  RecoveryCredentials,
  RefreshRequest,
  SessionTokens,
} from '@/api/types';
import { OWNER_ID } from '@/test/factories';
import { buildErrorReply, parseBody, type FakeRequest, type PublicRoutes, type UserRoutes } from './fake-http';

/** The account that every fake API starts with. It owns the records that the factories build. */
export const OWNER_CREDENTIALS: Credentials = { email: 'farmer@example.com', password: 'correct-horse' };
export const FAKE_RECOVERY_CODE = 'ABCD-EFGH-JKMN-PQRS';

interface FakeUser {
  id: string;
  email: string | null;
  /** Null for a user of a sign-in provider. */
  password: string | null;
  recoveryCode: string | null;
}

export interface FakeAccounts {
  /** Adds a user, or replaces the one with the same `id`. Returns the id. */
  addUser(user: Partial<FakeUser>): string;
  hasUser(userId: string): boolean;
  issueTokens(userId?: string): SessionTokens;
  expireAccessTokens(): void;
  revokeSessions(): void;
  /** Any ID token of a listed provider signs in as `OWNER_ID`. */
  setProviders(providers: AuthProvider[]): void;
}

export function createFakeAccounts() {
  const users = new Map<string, FakeUser>();
  let sessions: SessionTokens[] = [];
  let providers: AuthProvider[] = [];

  const accounts: FakeAccounts = {
    addUser({ id = randomUUID(), email = null, password = null, recoveryCode = null }) {
      users.set(id, { id, email: email && email.trim().toLowerCase(), password, recoveryCode });
      return id;
    },
    hasUser: (userId) => users.has(userId),
    issueTokens(userId = OWNER_ID) {
      const tokens = { userId, accessToken: randomUUID(), refreshToken: randomUUID() };
      sessions.push({ ...tokens });
      return tokens;
    },
    expireAccessTokens() {
      sessions = sessions.map((session) => ({ ...session, accessToken: randomUUID() }));
    },
    revokeSessions() {
      sessions = [];
    },
    setProviders(nextProviders) {
      providers = nextProviders;
    },
  };
  accounts.addUser({ id: OWNER_ID, ...OWNER_CREDENTIALS });

  const findUser = (email: string) => [...users.values()].find((user) => user.email === email.trim().toLowerCase());
  const buildSessionReply = (userId: string) => ({ status: 200, body: accounts.issueTokens(userId) });

  function findAuthenticatedUserId({ headers }: FakeRequest): string | undefined {
    return sessions.find(({ accessToken }) => headers.get('Authorization') === `Bearer ${accessToken}`)?.userId;
  }

  const publicRoutes: PublicRoutes = {
    'POST /auth/signup': (request) => {
      const credentials = parseBody<Credentials>(request);
      if (findUser(credentials.email)) return buildErrorReply(409, 'email_taken');
      return buildSessionReply(accounts.addUser(credentials));
    },
    'POST /auth/login': (request) => {
      const { email, password } = parseBody<Credentials>(request);
      const user = findUser(email);
      return user?.password === password ? buildSessionReply(user.id) : buildErrorReply(401, 'invalid_credentials');
    },
    'POST /auth/recover': (request) => {
      const { email, recoveryCode, newPassword } = parseBody<RecoveryCredentials>(request);
      const user = findUser(email);
      if (user?.recoveryCode !== recoveryCode) return buildErrorReply(401, 'invalid_recovery_code');
      return buildSessionReply(accounts.addUser({ ...user, password: newPassword, recoveryCode: null }));
    },
    'GET /auth/providers': () => ({ status: 200, body: providers }),
    'POST /auth/provider': (request) => {
      const { providerId } = parseBody<ProviderCredentials>(request);
      const isListed = providers.some(({ id }) => id === providerId);
      return isListed ? buildSessionReply(OWNER_ID) : buildErrorReply(400, 'unknown_provider');
    },
    'POST /auth/refresh': (request) => {
      const session = sessions.find(
        ({ refreshToken }) => refreshToken === parseBody<RefreshRequest>(request).refreshToken,
      );
      if (!session) return buildErrorReply(401, 'session_expired');
      return { status: 200, body: { accessToken: session.accessToken } };
    },
    'POST /auth/logout': (request) => {
      sessions = sessions.filter(
        ({ refreshToken }) => refreshToken !== parseBody<RefreshRequest>(request).refreshToken,
      );
      return { status: 204 };
    },
  };

  const userRoutes: UserRoutes = {
    'GET /account': (_request, userId) => {
      const { email, password, recoveryCode } = users.get(userId) ?? {};
      return { status: 200, body: { email, hasPassword: Boolean(password), hasRecoveryCode: Boolean(recoveryCode) } };
    },
    'POST /account/password': (request, userId) => {
      const { currentPassword, newPassword } = parseBody<ChangePasswordRequest>(request);
      const user = users.get(userId);
      if (user?.password !== currentPassword) return buildErrorReply(403, 'wrong_password');
      user.password = newPassword;
      return { status: 204 };
    },
    'POST /account/recovery-code': (request, userId) => {
      const { currentPassword } = parseBody<CreateRecoveryCodeRequest>(request);
      const user = users.get(userId);
      if (user?.password !== currentPassword) return buildErrorReply(403, 'wrong_password');
      user.recoveryCode = FAKE_RECOVERY_CODE;
      return { status: 201, body: { recoveryCode: FAKE_RECOVERY_CODE } };
    },
    'DELETE /account': (_request, userId) => {
      users.delete(userId);
      sessions = sessions.filter((session) => session.userId !== userId);
      return { status: 204 };
    },
  };

  return { accounts, findAuthenticatedUserId, publicRoutes, userRoutes };
}

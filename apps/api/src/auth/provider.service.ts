import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiError } from '../common/api-error.js';
import { getDateAfter, HOUR_MS } from '../common/durations.js';
import type { Environment } from '../config/environment.js';
import { AuthRepository } from './auth.repository.js';
import type { AuthProvider, ProviderSignInRequest, Session } from './auth.schemas.js';
import { createInvalidTokenError, IdTokenVerifier } from './id-token-verifier.js';
import { hashToken } from './secrets.js';
import { SessionService } from './session.service.js';
import { buildUser, createEmailTakenError } from './user.js';

/** Must exceed the verifier's maxTokenAge. */
const USED_NONCE_LIFETIME_MS = HOUR_MS;

@Injectable()
export class ProviderService {
  private readonly verifiers: IdTokenVerifier[];

  constructor(
    config: ConfigService<Environment, true>,
    private readonly repository: AuthRepository,
    private readonly sessionService: SessionService,
  ) {
    const name = config.get('OIDC_PROVIDER_NAME', { infer: true });
    const issuer = config.get('OIDC_ISSUER', { infer: true });
    const clientId = config.get('OIDC_CLIENT_ID', { infer: true });
    this.verifiers = name && issuer && clientId ? [new IdTokenVerifier({ id: 'oidc', name, issuer, clientId })] : [];
  }

  listProviders(): AuthProvider[] {
    return this.verifiers.map(({ provider }) => provider);
  }

  async signIn({ providerId, idToken, nonce }: ProviderSignInRequest): Promise<Session> {
    const verifier = this.verifiers.find(({ provider }) => provider.id === providerId);
    if (!verifier) throw new ApiError('unknown_provider', 'providerId is not listed by GET /auth/providers');

    // The token holds only the nonce's hash, so a leaked token is useless. Storing the hash stops a replayed request.
    const nonceHash = hashToken(nonce);
    const claims = await verifier.verifyToken(idToken, nonceHash);
    const isFirstUse = await this.repository.insertUsedNonce(nonceHash, getDateAfter(USED_NONCE_LIFETIME_MS));
    if (!isFirstUse) throw createInvalidTokenError('nonce has been used');

    // The insert is refused for a known identity, which the lookup finds, or for another account's email.
    const identity = { providerIssuer: verifier.provider.issuer, providerSubject: claims.sub };
    await this.repository.insertUser(buildUser({ ...identity, email: claims.email }));
    return this.repository.runInUserTransaction(identity, async (transaction, user) => {
      if (!user) throw createEmailTakenError();
      return this.sessionService.createSession(transaction, user.id);
    });
  }
}

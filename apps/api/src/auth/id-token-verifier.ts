import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { createRequiredTextSchema } from '../common/value.schemas.js';
import { type AuthProvider, emailSchema } from './auth.schemas.js';

const DISCOVERY_TIMEOUT_MS = 5000;

const discoverySchema = z.object({ jwks_uri: z.url() });

const claimsSchema = z.object({
  sub: createRequiredTextSchema(255),
  nonce: z.string(),
  azp: z.string().optional(),
  email: emailSchema.nullable().catch(null),
});

export type IdTokenClaims = z.infer<typeof claimsSchema>;

export function createInvalidTokenError(reason: string): ApiError {
  return new ApiError('invalid_provider_token', `idToken is invalid: ${reason}`);
}

/** Verifies the ID tokens of one OpenID Connect provider against its published keys. */
export class IdTokenVerifier {
  private keySet?: JWTVerifyGetKey;

  constructor(readonly provider: AuthProvider) {}

  async verifyToken(idToken: string, expectedNonce: string): Promise<IdTokenClaims> {
    const { issuer, clientId } = this.provider;
    const { payload } = await jwtVerify(idToken, this.getSigningKey, {
      issuer,
      audience: clientId,
      algorithms: ['RS256', 'PS256', 'ES256', 'EdDSA'],
      requiredClaims: ['exp'],
      maxTokenAge: '10 minutes',
      clockTolerance: '1 minute',
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    });

    const { data: claims } = claimsSchema.safeParse(payload);
    if (!claims) throw createInvalidTokenError('expected string "sub" and "nonce" claims');
    if (claims.nonce !== expectedNonce) throw createInvalidTokenError('the "nonce" claim is not SHA-256(nonce)');
    if (claims.azp && claims.azp !== clientId) throw createInvalidTokenError('the "azp" claim names another client');
    return claims;
  }

  private readonly getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      this.keySet ??= await this.discoverKeySet();
      return await this.keySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('provider_unavailable', `Cannot load the keys of ${this.provider.issuer}: ${String(error)}`);
    }
  };

  private async discoverKeySet(): Promise<JWTVerifyGetKey> {
    const discoveryUrl = `${this.provider.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`Discovery returned status ${response.status}`);
    return createRemoteJWKSet(new URL(discoverySchema.parse(await response.json()).jwks_uri));
  }
}

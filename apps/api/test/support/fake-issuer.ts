import { createHash, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { listenOnLoopback } from './listen.js';

const CLIENT_ID = 'siloplan-test';

/** Serves OpenID Connect discovery and keys, and signs ID tokens with arbitrary claims. */
export async function startFakeIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const keySet = { keys: [await exportJWK(publicKey)] };
  const state = { isAvailable: true };
  const server = createServer((request, response) => {
    response.statusCode = state.isAvailable ? 200 : 503;
    response.end(JSON.stringify(request.url === '/jwks' ? keySet : { issuer: url, jwks_uri: `${url}/jwks` }));
  });
  const url: string = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  /** Builds a valid body for POST /auth/provider, except where `claims` or `signingKey` differ. */
  async function buildSignInRequest(claims: JWTPayload = {}, signingKey = privateKey) {
    const nonce = randomUUID();
    const issuedAt = Math.floor(Date.now() / 1000);
    const payload = {
      iss: url,
      aud: CLIENT_ID,
      sub: randomUUID(),
      iat: issuedAt,
      exp: issuedAt + 3600,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    };
    const idToken = await new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(signingKey);
    return { providerId: 'oidc', idToken, nonce };
  }

  const environment = { OIDC_ISSUER: url, OIDC_CLIENT_ID: CLIENT_ID, OIDC_PROVIDER_NAME: 'Test ID' };
  return { url, server, state, environment, buildSignInRequest };
}

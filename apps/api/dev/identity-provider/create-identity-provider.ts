import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import Provider, { interactionPolicy } from 'oidc-provider';
import { LOGIN_PAGE_HTML } from './login-page.js';

export const DEV_CLIENT_ID = 'siloplan-dev';

const CALLBACK_PATH = 'provider-callback';
const LIFETIME_SECONDS = 600;

/** Expo takes the next port when 8081 is in use. */
const EXPO_PORTS = [8081, 8082, 8083, 8084, 8085];

function listRedirectUris(hostname: string): string[] {
  return [
    `siloplan://${CALLBACK_PATH}`,
    ...EXPO_PORTS.map((port) => `exp://${hostname}:${port}/--/${CALLBACK_PATH}`),
    // A native client's loopback URIs match on any port (RFC 8252), which covers the browser preview.
    `http://localhost/${CALLBACK_PATH}`,
    `http://127.0.0.1/${CALLBACK_PATH}`,
  ];
}

/** Shows the login page for every request, so that one browser can switch between accounts. */
function createInteractionPolicy() {
  const policy = interactionPolicy.base();
  const loginCheck = new interactionPolicy.Check('always', 'Login is required', ({ oidc }) => !oidc.result?.login);
  policy.get('login')?.checks.add(loginCheck);
  return policy;
}

/** Creates an OpenID Connect provider that signs in any email. Mount its `callback()` at the path of `issuer`. */
export function createIdentityProvider(issuer: string): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: DEV_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: listRedirectUris(new URL(issuer).hostname),
      },
    ],
    claims: { openid: ['sub'], email: ['email'], profile: ['name'] },
    clientBasedCORS: () => true,
    // Puts the email claim in the ID token, as hosted providers do.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({ accountId: email, claims: () => ({ sub: email, email }) }),
    interactions: { policy: createInteractionPolicy(), url: (_context, { uid }) => `${issuer}/login/${uid}` },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    renderError: (context, error) => {
      context.body = error;
    },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, LIFETIME_SECONDS]),
    ),
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/login/')) return next();

    const email = new URLSearchParams(await text(context.req)).get('email');
    if (!email) {
      context.body = LOGIN_PAGE_HTML;
      return;
    }
    const grant = new provider.Grant({ accountId: email, clientId: DEV_CLIENT_ID });
    grant.addOIDCScope('openid email profile');
    const result = { login: { accountId: email }, consent: { grantId: await grant.save() } };
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });
  return provider;
}

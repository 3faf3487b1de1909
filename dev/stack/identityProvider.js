const { generateKeyPairSync, randomUUID } = require('node:crypto');
const express = require('express');
const { startHttpServer } = require('./httpServer');
const { sendPage } = require('./gateway');

const CLIENT_ID = 'roundcall';
const LIFETIME_SECONDS = 600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

function createSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

async function createProvider({ issuer, clientSecret, redirectUri }) {
  const { default: Provider } = await import('oidc-provider');
  return new Provider(issuer, {
    clients: [{ client_id: CLIENT_ID, client_secret: clientSecret, redirect_uris: [redirectUri] }],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    jwks: { keys: [createSigningKey()] },
    ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, LIFETIME_SECONDS])),
  });
}

/** Starts an OpenID Connect provider that signs in any email address, without a password. */
async function startIdentityProvider({ redirectUri }) {
  const { server, url: issuer, stop } = await startHttpServer();
  const clientSecret = randomUUID();
  const provider = await createProvider({ issuer, clientSecret, redirectUri });

  async function finishSignIn(request, response) {
    const { params } = await provider.interactionDetails(request, response);
    const accountId = request.body.email;
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope(params.scope);
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  const application = express()
    .get('/interaction/:id', (_request, response) => sendPage(response, 'identityProvider.html'))
    .post('/interaction/:id', express.urlencoded(), finishSignIn)
    .use(provider.callback());
  server.on('request', application);

  return { issuer, clientId: CLIENT_ID, clientSecret, stop };
}

module.exports = { startIdentityProvider };

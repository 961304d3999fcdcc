import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { SignJWT } from 'jose';

import { DAY_MS } from '../../src/domain/time/localTime';
import { registerCleanup } from './cleanup';

const TOKENS_PATH =
  '/androidpublisher/v3/applications/com.yonday.app/purchases/subscriptionsv2/tokens/';
const ACCESS_TOKEN = 'access-token';
const PUSH = {
  audience: 'https://functions.example/googlePlayNotifications',
  serviceAccountEmail: 'push@example.com',
};
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** An active monthly subscription, as `purchases.subscriptionsv2.get` returns it. */
export function buildPlaySubscription({
  productId = 'yonday_premium_monthly',
  expiresAtMs = Date.now() + 29 * DAY_MS,
  ...fields
} = {}) {
  return {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    startTime: '2026-12-01T10:00:00Z',
    lineItems: [{ productId, expiryTime: new Date(expiresAtMs).toISOString() }],
    ...fields,
  };
}

/** The Authorization header of a Pub/Sub push request. */
export async function createPushAuthorization(claims = {}, privateKey = googleKeys.privateKey) {
  const idToken = await new SignJWT({
    iss: 'https://accounts.google.com',
    aud: PUSH.audience,
    email: PUSH.serviceAccountEmail,
    email_verified: true,
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
  return `Bearer ${idToken}`;
}

export function buildPushBody(notification) {
  const json = JSON.stringify({ packageName: 'com.yonday.app', ...notification });
  return { message: { data: Buffer.from(json).toString('base64') } };
}

/** The Google Play Developer API on the loopback interface. `subscriptions` is keyed by token. */
export async function startGooglePlayServer() {
  const play = { subscriptions: new Map(), isFailing: false };
  const server = createServer((request, response) => {
    const subscription = play.subscriptions.get(request.url.replace(TOKENS_PATH, ''));
    if (play.isFailing) response.statusCode = 503;
    else if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) response.statusCode = 401;
    else if (!subscription) response.statusCode = 400;
    response.setHeader('connection', 'close').end(JSON.stringify(subscription ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => once(server.close(), 'close'));

  play.config = {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    packageName: 'com.yonday.app',
    allowsTestPurchases: false,
    getAccessToken: async () => ACCESS_TOKEN,
    getNowMs: () => Date.now(),
    push: { ...PUSH, getKey: () => googleKeys.publicKey },
  };
  return play;
}

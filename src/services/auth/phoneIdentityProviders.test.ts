import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createPhoneIdentityProviders } from './phoneIdentityProviders';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const REDIRECT_URI = 'https://functions.example/authRedirect';
const providers = createPhoneIdentityProviders(
  { apple: 'apple-client', google: 'google-client' },
  REDIRECT_URI,
);

function buildIdToken(claims) {
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

/** Answers as a provider does, apart from `overrides`. Returns the request's parameters. */
function mockProviderResponse(overrides = {}) {
  const request = {};
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    Object.assign(request, Object.fromEntries(new URL(url).searchParams));
    const idToken = buildIdToken({ nonce: request.nonce, email: 'zoë@example.com' });
    const fields = { state: request.state, id_token: idToken, code: 'code', ...overrides };
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams(fields)}` };
  });
  return request;
}

test.each([
  ['apple', 'code id_token'],
  ['google', 'id_token'],
])('asks %s to post the result to the redirect function', async (provider, responseType) => {
  const request = mockProviderResponse();

  await providers.authorize(provider);

  expect(request).toMatchObject({
    client_id: `${provider}-client`,
    redirect_uri: REDIRECT_URI,
    response_type: responseType,
    response_mode: 'form_post',
  });
});

test('sends the hash of the nonce that it returns', async () => {
  const request = mockProviderResponse();

  const { rawNonce } = await providers.authorize('apple');

  expect(request.nonce).toBe(createHash('sha256').update(rawNonce).digest('hex'));
});

test.each([
  ['a different state', { state: 'other' }],
  ['a different nonce', { id_token: buildIdToken({ nonce: 'other' }) }],
  ['a malformed token', { id_token: 'not-a-token' }],
  ['no token', { id_token: '' }],
  ['an error', { error: 'invalid_request' }],
])('refuses a response with %s', async (_name, overrides) => {
  mockProviderResponse(overrides);

  await expect(providers.authorize('google')).rejects.toMatchObject({ code: 'providerRefused' });
});

test('reports a declined request as cancelled', async () => {
  mockProviderResponse({ error: 'user_cancelled_authorize' });

  await expect(providers.authorize('apple')).rejects.toMatchObject({ code: 'cancelled' });
});

test('reports a closed browser as cancelled', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(providers.authorize('apple')).rejects.toMatchObject({ code: 'cancelled' });
});

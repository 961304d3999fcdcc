import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';

import { registerCleanup } from '../../../tests/support/cleanup';
import { revokeAppleAuthorization } from './appleSignIn';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A local stand-in for Apple's token endpoints. */
async function startAppleServer({ failingPath } = {}) {
  const requests = {};
  const server = createServer(async (request, response) => {
    requests[request.url] = Object.fromEntries(new URLSearchParams(await text(request)));
    if (request.url === failingPath) response.writeHead(400).end('{"error":"invalid_grant"}');
    else response.end('{"refresh_token":"refresh-token"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close());

  const client = {
    origin: `http://127.0.0.1:${server.address().port}`,
    teamId: 'TEAM',
    serviceId: 'com.yonday.signin',
    keyId: 'KEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    redirectUri: 'https://functions.example/authRedirect',
  };
  return { client, requests };
}

test('revokes the refresh token for which it exchanged the code', async () => {
  const { client, requests } = await startAppleServer();

  await revokeAppleAuthorization(client, 'apple-code');

  expect(requests).toMatchObject({
    '/auth/token': {
      client_id: 'com.yonday.signin',
      grant_type: 'authorization_code',
      code: 'apple-code',
      redirect_uri: client.redirectUri,
    },
    '/auth/revoke': { token: 'refresh-token', token_type_hint: 'refresh_token' },
  });
});

test("signs the client secret with the team's key", async () => {
  const { client, requests } = await startAppleServer();

  await revokeAppleAuthorization(client, 'apple-code');

  expect(await jwtVerify(requests['/auth/revoke'].client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'com.yonday.signin', aud: 'https://appleid.apple.com' },
  });
});

test.each(['/auth/token', '/auth/revoke'])('rejects if %s refuses', async (failingPath) => {
  const { client } = await startAppleServer({ failingPath });

  await expect(revokeAppleAuthorization(client, 'apple-code')).rejects.toThrow('invalid_grant');
});

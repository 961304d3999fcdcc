import { createPrivateKey } from 'node:crypto';

import type { CallableOptions } from 'firebase-functions/https';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { SignJWT } from 'jose';

import { AUTH_REDIRECT_FUNCTION } from '../../../src/domain/account';
import { getFunctionsUrl } from '../../../src/domain/functionsUrl';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 15_000;

export interface AppleSignIn {
  /** The secrets that a function must bind in order to call `revoke`. */
  secrets: NonNullable<CallableOptions['secrets']>;
  revoke(authorizationCode: string): Promise<void>;
}

export interface AppleClient {
  origin: string;
  teamId: string;
  serviceId: string;
  keyId: string;
  /** The contents of the .p8 file. */
  privateKey: string;
  /** The redirect URI of the request that produced the authorization code. */
  redirectUri: string;
}

function createClientSecret({ teamId, serviceId, keyId, privateKey }: AppleClient) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(serviceId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
}

async function postForm(client: AppleClient, path: string, fields: Record<string, string>) {
  const response = await fetch(`${client.origin}${path}`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: client.serviceId,
      client_secret: await createClientSecret(client),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Exchanges `authorizationCode` for a refresh token, and revokes that token. */
export async function revokeAppleAuthorization(
  client: AppleClient,
  authorizationCode: string,
): Promise<void> {
  const response = await postForm(client, '/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
    redirect_uri: client.redirectUri,
  });
  const { refresh_token: token } = await response.json();
  await postForm(client, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}

/** Declares the deployment parameters, whose values can be read only at run time. */
export function createAppleSignIn(): AppleSignIn {
  const teamId = defineString('APPLE_TEAM_ID');
  const serviceId = defineString('APPLE_SERVICE_ID');
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID');
  const privateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');

  const getClient = (): AppleClient => ({
    origin: APPLE_ORIGIN,
    teamId: teamId.value(),
    serviceId: serviceId.value(),
    keyId: keyId.value(),
    privateKey: privateKey.value(),
    redirectUri: `${getFunctionsUrl(projectID.value())}/${AUTH_REDIRECT_FUNCTION}`,
  });

  return { secrets: [privateKey], revoke: (code) => revokeAppleAuthorization(getClient(), code) };
}

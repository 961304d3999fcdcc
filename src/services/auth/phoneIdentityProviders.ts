import { toByteArray } from 'base64-js';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { AUTH_RETURN_URL } from '../../domain/account';
import { AuthError, type IdentityProviderName } from './AuthService';
import type { IdentityProviders } from './IdentityProviders';

const PROVIDERS = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    scopes: ['email'],
    extraParams: {},
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email'],
    extraParams: { prompt: 'select_account' },
  },
};

/** The `error` values with which Apple and Google report that the user declined. */
const CANCELLATION_ERRORS = ['user_cancelled_authorize', 'access_denied'];

/** Returns undefined for a malformed token. Firebase verifies the signature. */
function readNonce(idToken: string): unknown {
  const payload = idToken.split('.')[1] ?? '';
  try {
    const bytes = toByteArray(payload.padEnd(Math.ceil(payload.length / 4) * 4, '='));
    return JSON.parse(new TextDecoder().decode(bytes)).nonce;
  } catch {
    return undefined;
  }
}

/** Resolves to the response's parameters, after expo-auth-session has checked its `state`. */
async function promptUser(request: AuthRequest, authorizationEndpoint: string) {
  // `request.promptAsync` would wait for the https redirect URI instead of the app's own URL.
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const session = await openAuthSessionAsync(url, AUTH_RETURN_URL);
  if (session.type !== 'success') {
    throw new AuthError('cancelled', `The auth session ended with type ${session.type}`);
  }
  const result = request.parseReturnUrl(session.url);
  if (result.type === 'success') return result.params;

  const errorCode = (result.type === 'error' && result.error?.code) || result.type;
  throw new AuthError(
    CANCELLATION_ERRORS.includes(errorCode) ? 'cancelled' : 'providerRefused',
    `The authorization request failed with error ${errorCode}`,
  );
}

export function createPhoneIdentityProviders(
  clientIds: Record<IdentityProviderName, string>,
  redirectUri: string,
): IdentityProviders {
  return {
    async authorize(provider) {
      const { authorizationEndpoint, responseType, scopes, extraParams } = PROVIDERS[provider];
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        clientId: clientIds[provider],
        redirectUri,
        responseType,
        scopes,
        state: randomUUID(),
        usePKCE: false,
        extraParams: { ...extraParams, nonce, response_mode: 'form_post' },
      });

      const { id_token: idToken, code } = await promptUser(request, authorizationEndpoint);
      if (!idToken || readNonce(idToken) !== nonce) {
        throw new AuthError('providerRefused', 'id_token is missing or has a different nonce');
      }
      return { idToken, rawNonce, appleAuthorizationCode: code };
    },
  };
}

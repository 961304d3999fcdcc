import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  type AuthCredential,
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  updateCurrentUser,
  type User,
  type UserCredential,
} from 'firebase/auth';

import { createTaskQueue } from '../../domain/taskQueue';
import {
  AuthError,
  type AuthErrorCode,
  type AuthService,
  type AuthUser,
  type SignInRequest,
} from './AuthService';
import type { IdentityProviders } from './IdentityProviders';

const APPLE_PROVIDER_ID = 'apple.com';

const ERROR_CODES: Record<string, AuthErrorCode> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'invalidCredentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'invalidCredentials',
  [AuthErrorCodes.USER_DELETED]: 'invalidCredentials',
  [AuthErrorCodes.INVALID_EMAIL]: 'invalidEmail',
  [AuthErrorCodes.EMAIL_EXISTS]: 'emailInUse',
  [AuthErrorCodes.NEED_CONFIRMATION]: 'emailInUse',
  [AuthErrorCodes.WEAK_PASSWORD]: 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  [AuthErrorCodes.USER_DISABLED]: 'userDisabled',
  [AuthErrorCodes.USER_MISMATCH]: 'userMismatch',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'tooManyRequests',
  [AuthErrorCodes.OPERATION_NOT_ALLOWED]: 'providerRefused',
  'auth/missing-or-invalid-nonce': 'providerRefused',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'unavailable',
  [AuthErrorCodes.TIMEOUT]: 'unavailable',
};

function throwAuthError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new AuthError(ERROR_CODES[error.code] ?? 'unknown', error.message);
}

function assertNotAborted(signal?: AbortSignal) {
  if (signal?.aborted) throw new AuthError('cancelled', 'The sign-in signal was aborted');
}

function toAuthUser({ uid, email, providerData }: User): AuthUser {
  const providerIds = providerData.map(({ providerId }) => providerId);
  // Apple comes first among linked providers, because deleting the account needs a code from it.
  if (providerIds.includes(APPLE_PROVIDER_ID)) return { uid, email, provider: 'apple' };
  const hasPassword = providerIds.includes(EmailAuthProvider.PROVIDER_ID);
  return { uid, email, provider: hasPassword ? 'password' : 'google' };
}

/**
 * The SDK cannot abort a sign-in. Attempts therefore run on `stagingAuth`, an instance that nothing
 * persists or observes, and the user is copied to `auth` only if the attempt was not cancelled.
 */
export function createFirebaseAuth(
  auth: Auth,
  stagingAuth: Auth,
  identityProviders: IdentityProviders,
): AuthService {
  // `getUser` waits in this queue, so that it never reports the user of a cancelled attempt.
  const enqueue = createTaskQueue();

  async function getCredential(
    request: SignInRequest,
  ): Promise<{ credential: AuthCredential; appleAuthorizationCode?: string }> {
    if (request.provider === 'password') {
      return { credential: EmailAuthProvider.credential(request.email, request.password) };
    }
    const { idToken, rawNonce, appleAuthorizationCode } = await identityProviders.authorize(
      request.provider,
    );
    const credential =
      request.provider === 'apple'
        ? new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce })
        : GoogleAuthProvider.credential(idToken);
    return { credential, appleAuthorizationCode };
  }

  async function completeSignIn(attempt: Promise<UserCredential>, signal?: AbortSignal) {
    const { user } = await attempt.catch(throwAuthError);
    await signOut(stagingAuth);
    await auth.authStateReady();
    await enqueue(async () => {
      assertNotAborted(signal);
      await updateCurrentUser(auth, user);
      // The signal can be aborted while the login is being persisted.
      if (signal?.aborted) await signOut(auth);
      assertNotAborted(signal);
    });
  }

  return {
    async getUser() {
      await auth.authStateReady();
      return enqueue(async () => auth.currentUser && toAuthUser(auth.currentUser));
    },

    subscribe: (listener) => onAuthStateChanged(auth, () => listener()),

    async signIn(request, signal) {
      const { credential } = await getCredential(request);
      assertNotAborted(signal);
      await completeSignIn(signInWithCredential(stagingAuth, credential), signal);
    },

    signUp: ({ email, password }, signal) =>
      completeSignIn(createUserWithEmailAndPassword(stagingAuth, email, password), signal),

    async sendPasswordReset(email, languageTag) {
      auth.languageCode = languageTag;
      await sendPasswordResetEmail(auth, email).catch((error) => {
        if (error.code !== AuthErrorCodes.USER_DELETED) throwAuthError(error);
      });
    },

    async reauthenticate(request) {
      const user = auth.currentUser;
      if (!user) throw new AuthError('userMismatch', 'There is no signed-in user');
      const { credential, appleAuthorizationCode } = await getCredential(request);
      await reauthenticateWithCredential(user, credential).catch(throwAuthError);
      return appleAuthorizationCode ? { appleAuthorizationCode } : {};
    },

    signOut: () => signOut(auth),
  };
}

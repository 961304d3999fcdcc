import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import type { DeleteAccountRequest } from '../../../src/domain/account';
import { SECOND_MS } from '../../../src/domain/time/localTime';
import { getDeletionMarker } from '../common/deletedAccounts';
import type { FunctionDependencies } from '../common/dependencies';
import type { AppleSignIn } from './appleSignIn';
import { removeAccount } from './removeAccount';

const MAX_SIGN_IN_AGE_SECONDS = 300;

type Dependencies = FunctionDependencies & { appleSignIn: AppleSignIn };

function assertRecentSignIn(token: DecodedIdToken, nowMs: number) {
  const ageSeconds = Math.floor(nowMs / SECOND_MS) - token.auth_time;
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time is ${ageSeconds} s old; the maximum is ${MAX_SIGN_IN_AGE_SECONDS} s`,
    );
  }
}

async function revokeAppleSignIn(
  { auth, appleSignIn }: Dependencies,
  uid: string,
  authorizationCode: string | undefined,
) {
  const { providerData } = await auth.getUser(uid);
  if (!providerData.some(({ providerId }) => providerId === 'apple.com')) return;
  if (!authorizationCode) {
    throw new HttpsError(
      'failed-precondition',
      'appleAuthorizationCode is required for an account that signs in with Apple',
    );
  }
  await appleSignIn.revoke(authorizationCode);
}

/** Idempotent. Once the marker exists, the deletion is authorised and can only go forward. */
export async function deleteAccount(
  dependencies: Dependencies,
  { appleAuthorizationCode }: DeleteAccountRequest,
  token: DecodedIdToken,
): Promise<void> {
  const marker = getDeletionMarker(dependencies.firestore, token.uid);
  if (!(await marker.get()).exists) {
    assertRecentSignIn(token, dependencies.clock.getNowMs());
    await revokeAppleSignIn(dependencies, token.uid, appleAuthorizationCode);
    await marker.set({ isComplete: false });
  }
  await removeAccount(dependencies, token.uid);
}

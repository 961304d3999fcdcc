import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { AUTH_REDIRECT_FUNCTION, deleteAccountRequestSchema } from '../../../src/domain/account';
import { parseRequest, requireAuth } from '../common/callable';
import type { FunctionDependencies } from '../common/dependencies';
import type { AppleSignIn } from './appleSignIn';
import { redirectToApp } from './authRedirect';
import { deleteAccount } from './deleteAccount';
import { finishInterruptedDeletions } from './removeAccount';

const DELETION_TIMEOUT_SECONDS = 540;

export function createAccountFunctions(
  dependencies: FunctionDependencies,
  appleSignIn: AppleSignIn,
) {
  return {
    [AUTH_REDIRECT_FUNCTION]: onRequest(redirectToApp),

    // Not `createSignedInCallable`, which would refuse to repeat an interrupted deletion.
    deleteAccount: onCall(
      { timeoutSeconds: DELETION_TIMEOUT_SECONDS, secrets: appleSignIn.secrets },
      async (request) => {
        const { token } = requireAuth(request);
        const data = parseRequest(deleteAccountRequestSchema, request.data);
        await deleteAccount({ ...dependencies, appleSignIn }, data, token);
      },
    ),

    finishAccountDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => finishInterruptedDeletions(dependencies),
    ),
  };
}

import { logger } from 'firebase-functions/logger';

import type { AppleSignIn } from '../../functions/src/account/appleSignIn';

export const fakeAppleSignIn: AppleSignIn = {
  secrets: [],
  revoke: async (authorizationCode) => logger.info(`Revoked Apple code ${authorizationCode}`),
};

import type { AppleSignIn } from '../../functions/src/account/appleSignIn';

export const fakeAppleSignIn: AppleSignIn = {
  secrets: [],
  revoke: async (authorizationCode) => console.info(`Revoked Apple code ${authorizationCode}`),
};

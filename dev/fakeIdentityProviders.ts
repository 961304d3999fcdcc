import { AuthError } from '../src/services/auth/AuthService';
import type { IdentityProviders } from '../src/services/auth/IdentityProviders';

export interface FakeIdentityProviders extends IdentityProviders {
  outcome: 'authorized' | 'cancelled' | 'providerRefused';
  /** The account that the user picks on the provider's page. */
  subject: string;
}

/** Stands in for Apple's and Google's pages. The Auth emulator accepts JSON as an ID token. */
export function createFakeIdentityProviders(): FakeIdentityProviders {
  const providers: FakeIdentityProviders = {
    outcome: 'authorized',
    subject: 'user',
    async authorize(provider) {
      const { outcome, subject } = providers;
      if (outcome !== 'authorized') throw new AuthError(outcome, `${provider}: ${outcome}`);
      const email = `${provider}-${subject}@example.com`;
      return {
        idToken: JSON.stringify({ sub: subject, email, email_verified: true }),
        rawNonce: 'fake-nonce',
        appleAuthorizationCode: provider === 'apple' ? `code-${subject}` : undefined,
      };
    },
  };
  return providers;
}

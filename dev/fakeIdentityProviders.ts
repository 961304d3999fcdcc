import { AuthError } from '../src/services/auth/AuthService';
import type { IdentityProviders } from '../src/services/auth/IdentityProviders';

export type ProviderOutcome = 'authorized' | 'cancelled' | 'providerRefused';

export interface FakeIdentityProviders extends IdentityProviders {
  /** The account that the user picks on the provider's page. */
  subject: string;
}

/** Stands in for Apple's and Google's pages. The Auth emulator accepts JSON as an ID token. */
export function createFakeIdentityProviders(
  getOutcome: () => ProviderOutcome = () => 'authorized',
): FakeIdentityProviders {
  const providers: FakeIdentityProviders = {
    subject: 'user',
    async authorize(provider) {
      const outcome = getOutcome();
      if (outcome !== 'authorized') throw new AuthError(outcome, `${provider}: ${outcome}`);
      const { subject } = providers;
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

import type { IdentityProviderName } from './AuthService';

interface Authorization {
  idToken: string;
  /** The ID token's `nonce` claim is the SHA-256 hash of this value. */
  rawNonce: string;
  /** Only from Apple. */
  appleAuthorizationCode?: string;
}

export interface IdentityProviders {
  /** Shows the provider's sign-in page. Rejects with an AuthError. */
  authorize(provider: IdentityProviderName): Promise<Authorization>;
}

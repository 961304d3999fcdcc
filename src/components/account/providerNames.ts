import type { IdentityProviderName } from '../../services/auth/AuthService';

/** Brand names, which are the same in every language. */
export const PROVIDER_NAMES: Record<IdentityProviderName, string> = {
  apple: 'Apple',
  google: 'Google',
};

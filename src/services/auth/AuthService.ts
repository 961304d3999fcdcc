export type IdentityProviderName = 'apple' | 'google';
type ProviderName = 'password' | IdentityProviderName;

export interface AuthUser {
  uid: string;
  email: string | null;
  /** The provider through which the user confirms their identity. */
  provider: ProviderName;
}

export interface EmailLogin {
  email: string;
  password: string;
}

export type SignInRequest =
  ({ provider: 'password' } & EmailLogin) | { provider: IdentityProviderName };

export type AuthErrorCode =
  | 'cancelled'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'userDisabled'
  | 'userMismatch'
  | 'tooManyRequests'
  | 'providerRefused'
  | 'unavailable'
  | 'unknown';

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Each method rejects with an AuthError. An attempt whose `signal` is aborted signs nobody in. */
export interface AuthService {
  /** Resolves once the persisted login has been read. */
  getUser(): Promise<AuthUser | null>;
  /** Calls `listener` when the user may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  signIn(request: SignInRequest, signal?: AbortSignal): Promise<void>;
  signUp(login: EmailLogin, signal?: AbortSignal): Promise<void>;
  /** Resolves for an unknown address too, so that it does not reveal who has an account. */
  sendPasswordReset(email: string, languageTag: string): Promise<void>;
  /** Renews the sign-in time. For Apple, resolves to a code with which a server can revoke it. */
  reauthenticate(request: SignInRequest): Promise<{ appleAuthorizationCode?: string }>;
  signOut(): Promise<void>;
}

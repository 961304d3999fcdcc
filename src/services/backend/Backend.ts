export const BACKEND_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'unauthenticated',
  'permission-denied',
  'invalid-argument',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
  'internal',
] as const;

export type BackendErrorCode = (typeof BACKEND_ERROR_CODES)[number];

export class BackendError extends Error {
  constructor(
    readonly code: BackendErrorCode,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

/** True if a function refused the request with this `details.reason`. */
export function hasRefusalReason(error: unknown, reason: 'accountDeleted' | 'photoQuota'): boolean {
  const details = error instanceof BackendError ? error.details : undefined;
  return (details as { reason?: unknown } | undefined)?.reason === reason;
}

export interface Backend {
  /** Calls a Cloud Function with the signed-in user's ID token. Rejects with a BackendError. */
  call(functionName: string, request: unknown): Promise<unknown>;
  /** Reports `users/{uid}.revision` now and whenever it changes. */
  subscribeToRevision(uid: string, listener: (revision: number) => void): () => void;
  /** The public URL of an HTTP function. */
  getFunctionUrl(functionName: string): string;
}

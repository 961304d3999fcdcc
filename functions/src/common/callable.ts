import {
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { assertAccountActive } from './deletedAccounts';
import type { FunctionDependencies } from './dependencies';

export interface SignedInCaller {
  /** From the verified ID token. */
  uid: string;
}

export interface PublicCaller {
  /** Null if the request has no ID token. */
  uid: string | null;
  ipAddress: string;
}

export function parseRequest<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

export function requireAuth({ auth }: CallableRequest): NonNullable<CallableRequest['auth']> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  return auth;
}

/** Google's front end appends the client's address; earlier entries come from the client. */
function getIpAddress(request: CallableRequest['rawRequest']): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

/** Refuses a missing token, a deleted account, and data that fails `schema`. */
export function createSignedInCallable<Data, Result>(
  { firestore }: FunctionDependencies,
  schema: z.ZodType<Data>,
  handler: (data: Data, caller: SignedInCaller) => Promise<Result>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    const { uid } = requireAuth(request);
    await assertAccountActive(firestore, uid);
    return handler(parseRequest(schema, request.data), { uid });
  });
}

/** Accepts a missing token. Refuses a deleted account, and data that fails `schema`. */
export function createPublicCallable<Data, Result>(
  { firestore }: FunctionDependencies,
  schema: z.ZodType<Data>,
  handler: (data: Data, caller: PublicCaller) => Promise<Result>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    const uid = request.auth?.uid ?? null;
    if (uid !== null) await assertAccountActive(firestore, uid);
    const ipAddress = getIpAddress(request.rawRequest);
    return handler(parseRequest(schema, request.data), { uid, ipAddress });
  });
}

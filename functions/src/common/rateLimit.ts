import { createHash } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import type { FunctionDependencies } from './dependencies';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request for `key` in a fixed window, and throws past `maxCount`. */
export async function enforceRateLimit(
  { firestore, clock }: FunctionDependencies,
  { name, maxCount, windowMs }: RateLimit,
  key: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  // `key` is a uid or an IP address, so only its hash is stored.
  const keyHash = createHash('sha256').update(key).digest('hex');
  const counter = firestore.collection('rateLimits').doc(`${keyHash}-${name}`);

  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(counter)).data();
    const { count, expiresAt } =
      stored && stored.expiresAt.toMillis() > nowMs
        ? stored
        : { count: 0, expiresAt: new Date(nowMs + windowMs) };
    if (count >= maxCount) {
      throw new HttpsError(
        'resource-exhausted',
        `Rate limit ${name} allows ${maxCount} requests in ${windowMs} ms`,
        { reason: 'rateLimited' },
      );
    }
    transaction.set(counter, { count: count + 1, expiresAt });
  });
}

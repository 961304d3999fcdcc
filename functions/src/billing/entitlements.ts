import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import {
  NO_SUBSCRIPTION,
  type Subscription,
  subscriptionSchema,
} from '../../../src/domain/entitlement';
import type { FunctionDependencies } from '../common/dependencies';

export function getEntitlementReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('entitlements').doc(uid);
}

/** Checks `expiresAt` too, because the store's expiry notification can be late or lost. */
export async function readEntitlement(
  { firestore, clock }: FunctionDependencies,
  uid: string,
): Promise<Subscription> {
  const snapshot = await getEntitlementReference(firestore, uid).get();
  if (!snapshot.exists) return NO_SUBSCRIPTION;
  const stored = subscriptionSchema.parse(snapshot.data());
  const hasExpired = stored.expiresAt !== null && Date.parse(stored.expiresAt) <= clock.getNowMs();
  return { ...stored, premium: stored.premium && !hasExpired };
}

export async function hasPremium(dependencies: FunctionDependencies, uid: string) {
  return (await readEntitlement(dependencies, uid)).premium;
}

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export const DELETED_ACCOUNTS_COLLECTION = 'deletedAccounts';

/** Exists from the start of an account's deletion until after its last ID token has expired. */
export function getDeletionMarker(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection(DELETED_ACCOUNTS_COLLECTION).doc(uid);
}

/**
 * Throws if the account is deleted or being deleted. Pass the `transaction` that writes the
 * account's data, so that the write cannot commit after a concurrent deletion has started.
 */
export async function assertAccountActive(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const marker = getDeletionMarker(firestore, uid);
  const snapshot = await (transaction ? transaction.get(marker) : marker.get());
  if (snapshot.exists) {
    throw new HttpsError('permission-denied', `Account ${uid} has been deleted`, {
      reason: 'accountDeleted',
    });
  }
}

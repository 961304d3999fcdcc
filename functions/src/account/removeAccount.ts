import { DAY_MS } from '../../../src/domain/time/localTime';
import { DELETED_ACCOUNTS_COLLECTION, getDeletionMarker } from '../common/deletedAccounts';
import type { FunctionDependencies } from '../common/dependencies';

/** Collections whose document id is the uid. */
const COLLECTIONS_BY_UID = ['users', 'entitlements'];
/** Collections whose documents have an `ownerId` field. */
const COLLECTIONS_BY_OWNER_ID = ['shareLinks', 'issueReports', 'purchases'];

/** An ID token stays valid for up to an hour after its account is deleted. */
const MARKER_RETENTION_MS = DAY_MS;

/** Removes the account's documents, then its user. Each step can be repeated. */
export async function removeAccount(
  { firestore, auth, clock }: FunctionDependencies,
  uid: string,
): Promise<void> {
  for (const name of COLLECTIONS_BY_OWNER_ID) {
    const { docs } = await firestore.collection(name).where('ownerId', '==', uid).select().get();
    for (const { ref } of docs) await firestore.recursiveDelete(ref);
  }
  for (const name of COLLECTIONS_BY_UID) {
    await firestore.recursiveDelete(firestore.collection(name).doc(uid));
  }
  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await getDeletionMarker(firestore, uid).set({
    isComplete: true,
    expiresAt: new Date(clock.getNowMs() + MARKER_RETENTION_MS),
  });
}

/** Completes the deletions that failed midway. A failure affects only its own account. */
export async function finishInterruptedDeletions(
  dependencies: FunctionDependencies,
): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection(DELETED_ACCOUNTS_COLLECTION)
    .where('isComplete', '==', false)
    .get();
  const errors: unknown[] = [];
  for (const { id } of docs)
    await removeAccount(dependencies, id).catch((error) => errors.push(error));
  if (errors.length > 0) {
    throw new AggregateError(errors, `The deletion failed for ${errors.length} accounts`);
  }
}

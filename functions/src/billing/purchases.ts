import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { NO_SUBSCRIPTION, pickBestSubscription } from '../../../src/domain/entitlement';
import { assertAccountActive, getDeletionMarker } from '../common/deletedAccounts';
import type { FunctionDependencies } from '../common/dependencies';
import { getEntitlementReference } from './entitlements';
import {
  mergePurchaseStates,
  type PurchaseState,
  toSubscription,
  type VerifiedPurchase,
} from './purchaseState';

interface PurchaseDocument {
  /** The one account that the purchase backs; null until a signed-in device presents it. */
  ownerId: string | null;
  state: PurchaseState;
  /** `reportedAtMs` of the newest proof that an owner has presented. */
  proofAtMs: number;
  isReplaced: boolean;
}

/** The purchase documents that a transaction changes, by id. */
type PurchaseChanges = Map<string, PurchaseDocument>;

function getPurchases(firestore: Firestore) {
  return firestore.collection('purchases') as CollectionReference<PurchaseDocument>;
}

/** Merges a store's report with the stored purchase, and marks the purchase that it replaces. */
async function mergeReport(
  firestore: Firestore,
  transaction: Transaction,
  { id, state, replacedId }: VerifiedPurchase,
): Promise<{ purchase: PurchaseDocument; changes: PurchaseChanges }> {
  const readPurchase = async (purchaseId: string) =>
    (await transaction.get(getPurchases(firestore).doc(purchaseId))).data();
  const stored = await readPurchase(id);
  const replaced = replacedId ? await readPurchase(replacedId) : undefined;

  const purchase = stored
    ? { ...stored, state: mergePurchaseStates(stored.state, state) }
    : { ownerId: replaced?.ownerId ?? null, state, proofAtMs: 0, isReplaced: false };
  const changes: PurchaseChanges = new Map([[id, purchase]]);
  if (replacedId && replaced) changes.set(replacedId, { ...replaced, isReplaced: true });
  return { purchase, changes };
}

/** The only writer of `entitlements/{uid}`, which it derives from the account's purchases. */
async function writeChanges(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  changes: PurchaseChanges,
  previousOwnerId: string | null,
): Promise<void> {
  const purchases = getPurchases(firestore);
  const ownerIds = new Set([previousOwnerId, ...[...changes.values()].map((item) => item.ownerId)]);

  async function deriveEntitlement(uid: string) {
    const isDeleted = (await transaction.get(getDeletionMarker(firestore, uid))).exists;
    const { docs } = await transaction.get(purchases.where('ownerId', '==', uid));
    const unchanged = docs.filter(({ id }) => !changes.has(id)).map((item) => item.data());
    const subscriptions = [...unchanged, ...changes.values()]
      .filter(({ ownerId, isReplaced }) => ownerId === uid && !isReplaced)
      .map(({ state }) => toSubscription(state, clock.getNowMs()));
    return { uid, isDeleted, subscription: pickBestSubscription(subscriptions) ?? NO_SUBSCRIPTION };
  }

  // Firestore requires every read of a transaction to precede its writes.
  const entitlements = await Promise.all(
    [...ownerIds].filter((uid) => uid !== null).map(deriveEntitlement),
  );
  const deletedUids = entitlements.filter(({ isDeleted }) => isDeleted).map(({ uid }) => uid);
  for (const [id, purchase] of changes) {
    const isOwnerDeleted = deletedUids.some((uid) => uid === purchase.ownerId);
    transaction.set(purchases.doc(id), isOwnerDeleted ? { ...purchase, ownerId: null } : purchase);
  }
  for (const { uid, isDeleted, subscription } of entitlements) {
    if (!isDeleted) transaction.set(getEntitlementReference(firestore, uid), subscription);
  }
}

/** Stores a notification's report. One with no owner is kept, so that a refund is not forgotten. */
export function recordPurchase(dependencies: FunctionDependencies, verified: VerifiedPurchase) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { changes } = await mergeReport(dependencies.firestore, transaction, verified);
    await writeChanges(dependencies, transaction, changes, null);
  });
}

/**
 * Makes `uid` the purchase's owner. Taking it from another account needs `transfer` and a proof
 * newer than that account's, so that a replayed proof cannot.
 */
export function linkPurchase(
  dependencies: FunctionDependencies,
  verified: VerifiedPurchase,
  { uid, transfer }: { uid: string; transfer: boolean },
) {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    await assertAccountActive(firestore, uid, transaction);
    const { purchase, changes } = await mergeReport(firestore, transaction, verified);
    const hasOtherOwner = purchase.ownerId !== null && purchase.ownerId !== uid;
    const canTransfer = transfer && verified.state.reportedAtMs > purchase.proofAtMs;
    if (hasOtherOwner && !canTransfer) {
      throw new HttpsError('already-exists', `Purchase ${verified.id} backs another account`);
    }

    const proofAtMs = Math.max(purchase.proofAtMs, verified.state.reportedAtMs);
    changes.set(verified.id, { ...purchase, ownerId: uid, proofAtMs });
    await writeChanges(dependencies, transaction, changes, purchase.ownerId);
  });
}

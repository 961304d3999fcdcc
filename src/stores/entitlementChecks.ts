import { subscriptionSchema, type VerifyPurchaseRequest } from '../domain/entitlement';
import { BackendError } from '../services/backend/Backend';
import { accountEntitlementCache, storeEntitlementCache } from './entitlementCache';
import type { CoreStores, Stores } from './Stores';

/** Caches the store's answer. Rejects, and leaves the cache, if the store is unreachable. */
export async function checkStoreEntitlement({ services, records, device, clock }: CoreStores) {
  const [{ source: _source, ...subscription }, proof] = await Promise.all([
    services.billing.getEntitlement(),
    services.billing.getPurchaseProof(),
  ]);
  // Offline, both stores answer from their own cache, which lacks the latest renewal.
  if (!subscription.premium && !device.getState().isOnline) {
    throw new Error('The store cannot confirm premium=false while the device is offline');
  }
  await storeEntitlementCache.update(records, (previous) => ({
    subscription: { ...subscription, checkedAtMs: clock.getNowMs() },
    // Google Play stops listing an expired purchase, which an account may still need to link.
    proof: proof ?? previous?.proof ?? null,
  }));
}

/** Links this device's purchase to the signed-in account, and caches the account's entitlement. */
export async function checkAccountEntitlement(
  { services: { backend }, records, account, clock }: CoreStores & Pick<Stores, 'account'>,
  transfer: boolean,
) {
  if (!account.getState().isLoaded) await account.getState().refresh();
  const uid = account.getState().user?.uid;
  await accountEntitlementCache.update(records, (cache) => (cache?.uid === uid ? cache : null));
  if (uid === undefined) return;

  const previous = accountEntitlementCache.read(records.getState());
  const storeCache = storeEntitlementCache.read(records.getState());
  const verifiedKey = storeCache?.proof
    ? `${storeCache.proof.token}:${storeCache.subscription.expiresAt}`
    : null;
  let isLinkedElsewhere = previous?.isLinkedElsewhere ?? false;

  // An active purchase that the account lacks is sent again: its other account may be gone.
  const isUnlinked = storeCache?.subscription.premium && !previous?.subscription.premium;
  let response: unknown;
  if (storeCache?.proof && (transfer || isUnlinked || verifiedKey !== previous?.verifiedKey)) {
    const request: VerifyPurchaseRequest = { proof: storeCache.proof, transfer };
    try {
      response = await backend.call('verifyPurchase', request);
      isLinkedElsewhere = false;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      isLinkedElsewhere = error.code === 'already-exists';
    }
  }
  response ??= await backend.call('getEntitlement', {});

  const subscription = { ...subscriptionSchema.parse(response), checkedAtMs: clock.getNowMs() };
  await accountEntitlementCache.update(records, () =>
    account.getState().user?.uid === uid
      ? { uid, subscription, verifiedKey, isLinkedElsewhere }
      : null,
  );
}

/** A refused purchase does not affect a subscription that the account has from elsewhere. */
function isRefusal(error: unknown): error is BackendError {
  return (
    error instanceof BackendError && ['already-exists', 'invalid-argument'].includes(error.code)
  );
}

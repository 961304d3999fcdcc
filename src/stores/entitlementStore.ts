import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Entitlement,
  NO_SUBSCRIPTION,
  pickBestSubscription,
  toEntitlement,
} from '../domain/entitlement';
import { createTaskQueue } from '../domain/taskQueue';
import type { PurchaseResult } from '../services/billing/BillingService';
import { accountEntitlementCache, storeEntitlementCache } from './entitlementCache';
import { checkAccountEntitlement, checkStoreEntitlement } from './entitlementChecks';
import type { CoreStores, Stores } from './Stores';

type RestoreResult = 'restored' | 'notFound' | 'cancelled';

interface EntitlementSnapshot {
  isPremium: boolean;
  /** The better of this device's store subscription and the signed-in account's. */
  entitlement: Entitlement;
  /** True if Premium comes only from the account, so this device's store cannot manage it. */
  isFromAccount: boolean;
  /** True if the server has, or once had, a subscription for the signed-in account. */
  hasAccountEntitlement: boolean;
  /** True if this device's purchase backs another account. `restore` moves it. */
  isLinkedElsewhere: boolean;
}

export interface EntitlementState extends EntitlementSnapshot {
  /** False until the first check since launch has ended. Ads wait for it. */
  isChecked: boolean;
  /** Checks the store, then links the purchase to the account. Never rejects. */
  refresh(): Promise<void>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  start(): () => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  stores: CoreStores & Pick<Stores, 'account'>,
): EntitlementStore {
  const { services, records, clock, device, account, diagnostics } = stores;
  // Separate queues, so that a slow server does not delay a purchase.
  const queues = { store: createTaskQueue(), account: createTaskQueue() };
  const sources: Record<keyof typeof queues, Entitlement['source']> = {
    store: 'cache',
    account: 'cache',
  };

  function readSnapshot(): EntitlementSnapshot {
    const nowMs = clock.getNowMs();
    const storeCache = storeEntitlementCache.read(records.getState());
    const accountCache = accountEntitlementCache.read(records.getState());
    const fromStore = storeCache
      ? toEntitlement(storeCache.subscription, sources.store, nowMs)
      : { ...NO_SUBSCRIPTION, source: sources.store };
    const fromAccount = accountCache
      ? [toEntitlement(accountCache.subscription, sources.account, nowMs)]
      : [];
    const entitlement = pickBestSubscription([fromStore, ...fromAccount]) ?? fromStore;
    return {
      isPremium: entitlement.premium,
      entitlement,
      isFromAccount: entitlement.premium && !fromStore.premium,
      hasAccountEntitlement: Boolean(accountCache?.subscription.productId),
      isLinkedElsewhere: accountCache?.isLinkedElsewhere ?? false,
    };
  }

  return createStore<EntitlementState>((set, get) => {
    function publishSnapshot() {
      const snapshot = readSnapshot();
      if (!deepEqual({ ...get(), ...snapshot }, get())) set(snapshot);
    }

    function runCheck(origin: keyof typeof queues, check: () => Promise<void>): Promise<void> {
      return queues[origin](async () => {
        try {
          await check();
          sources[origin] = 'store';
        } catch (error) {
          sources[origin] = 'cache';
          throw error;
        } finally {
          publishSnapshot();
        }
      });
    }

    function logCheckError(error: unknown) {
      if (device.getState().isOnline) diagnostics.getState().logError('entitlement.check', error);
    }

    const checkStore = () => runCheck('store', () => checkStoreEntitlement(stores));
    const checkAccount = (transfer: boolean) =>
      runCheck('account', () => checkAccountEntitlement(stores, transfer));

    async function refresh() {
      await checkStore().catch(logCheckError);
      await checkAccount(false).catch(logCheckError);
      if (!get().isChecked) set({ isChecked: true });
    }

    return {
      ...readSnapshot(),
      isChecked: false,
      refresh,

      async purchase(productId) {
        const result = await services.billing.purchase(productId);
        if (result !== 'purchased') return result;
        await checkStore().catch(logCheckError);
        void checkAccount(false).catch(logCheckError);
        // The user has paid, so a check that fails is not reported as a failed purchase.
        return get().isPremium ? 'purchased' : 'pending';
      },

      async restore() {
        if ((await services.billing.restore()) === 'cancelled') return 'cancelled';
        await checkStore();
        await checkAccount(true).catch((error) => {
          // Without the server's answer, neither "notFound" nor a transfer can be confirmed.
          if (!get().isPremium || get().isLinkedElsewhere) throw error;
          logCheckError(error);
        });
        return get().isPremium ? 'restored' : 'notFound';
      },

      start() {
        const stopFunctions = [
          services.billing.subscribe(refresh),
          account.subscribe((state, previous) => {
            if (state.user?.uid !== previous.user?.uid) void refresh();
          }),
          device.subscribe((state, previous) => {
            const isActive = state.isForeground;
            const hasReconnected = state.isOnline && !previous.isOnline;
            if (isActive && (!previous.isForeground || hasReconnected)) void refresh();
          }),
        ];
        void refresh();
        return () => stopFunctions.forEach((stop) => stop());
      },
    };
  });
}

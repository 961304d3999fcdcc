import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_SUBSCRIPTION } from '../src/domain/entitlement';
import { DAY_MS } from '../src/domain/time/localTime';
import type { BillingService, Plan, PurchaseResult } from '../src/services/billing/BillingService';
import type { KeyValueStore } from '../src/services/keyValueStore/KeyValueStore';
import type { FakeDevice } from './fakeDevice';
import type { FakePurchase } from './fakePurchase';

const STORAGE_KEY = 'fakeBilling';
const PERIOD_MS = 30 * DAY_MS;
const MONTHLY_PLAN: Plan = {
  productId: 'yonday_premium_monthly',
  title: 'Monthly',
  price: '€2.99',
};

/** `restorable` is an active subscription that the device learns of only through `restore`. */
export type FakeSubscriptionStatus = 'none' | 'active' | 'expired' | 'refunded' | 'restorable';

export interface FakeBillingConfig {
  plans: Plan[];
  purchaseResult: PurchaseResult | 'failed';
  isReachable: boolean;
  delayMs: number;
  status: FakeSubscriptionStatus;
  purchase: FakePurchase | null;
  managementOpenCount: number;
}

export interface FakeBilling extends BillingService {
  config: StoreApi<FakeBillingConfig>;
  setStatus(status: FakeSubscriptionStatus, productId?: string): void;
}

export function createFakeBilling(device: FakeDevice): FakeBilling {
  const config = createStore<FakeBillingConfig>(() => ({
    plans: [MONTHLY_PLAN],
    purchaseResult: 'purchased',
    isReachable: true,
    delayMs: 0,
    status: 'none',
    purchase: null,
    managementOpenCount: 0,
  }));

  async function connect(): Promise<FakeBillingConfig> {
    const { delayMs, isReachable } = config.getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!isReachable || !device.isOnline()) throw new Error('The fake store is unreachable');
    return config.getState();
  }

  async function readPurchase(): Promise<FakePurchase | null> {
    const { status, purchase } = await connect();
    return status === 'restorable' ? null : purchase;
  }

  function setStatus(status: FakeSubscriptionStatus, productId = MONTHLY_PLAN.productId) {
    const nowMs = Math.floor(device.getNowMs());
    const previous = config.getState().purchase;
    const purchase = {
      id: previous?.id ?? Math.random().toString(36).slice(2),
      productId,
      expiresAtMs: status === 'expired' ? nowMs - DAY_MS : nowMs + PERIOD_MS,
      isRevoked: status === 'refunded',
      // It increases even when the fake clock is set back.
      signedAtMs: Math.max(nowMs, (previous?.signedAtMs ?? 0) + 1),
    };
    config.setState({ status, purchase: status === 'none' ? null : purchase });
  }

  return {
    config,
    setStatus,
    getPlans: async () => (await connect()).plans,

    async purchase(productId) {
      const { purchaseResult } = await connect();
      if (purchaseResult === 'failed') throw new Error(`The fake store declined ${productId}`);
      if (purchaseResult === 'purchased') setStatus('active', productId);
      return purchaseResult;
    },

    async restore() {
      const { status, purchase } = await connect();
      if (status === 'restorable' || status === 'active') setStatus('active', purchase?.productId);
      return 'completed';
    },

    async getEntitlement() {
      const purchase = await readPurchase();
      if (!purchase) return { ...NO_SUBSCRIPTION, source: 'store' };
      return {
        premium: !purchase.isRevoked && device.getNowMs() < purchase.expiresAtMs,
        productId: purchase.productId,
        expiresAt: new Date(purchase.expiresAtMs).toISOString(),
        source: 'store',
      };
    },

    async getPurchaseProof() {
      const purchase = await readPurchase();
      return purchase && { store: 'appStore', token: JSON.stringify(purchase) };
    },

    async manageSubscription() {
      const { managementOpenCount } = await connect();
      config.setState({ managementOpenCount: managementOpenCount + 1 });
    },

    subscribe: (listener) =>
      config.subscribe((state, previous) => {
        if (state.purchase !== previous.purchase || state.isReachable !== previous.isReachable) {
          listener();
        }
      }),
  };
}

/** Loads the saved configuration and saves each change, so that a purchase survives a reload. */
export async function persistFakeBilling({ config }: FakeBilling, storage: KeyValueStore) {
  config.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  config.subscribe((state) => void storage.setItem(STORAGE_KEY, JSON.stringify(state)));
}

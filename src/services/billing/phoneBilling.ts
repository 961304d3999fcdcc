import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { applicationId } from 'expo-application';
import { openURL } from 'expo-linking';

import { loadBillingModule, type NativePurchase } from '../../../modules/billing';
import { NO_SUBSCRIPTION, pickBestSubscription, PRODUCT_IDS } from '../../domain/entitlement';
import type { BillingService } from './BillingService';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: `https://play.google.com/store/account/subscriptions?package=${applicationId}`,
};

/** Google Play gives the device no expiry, so it is the purchase's next monthly anniversary. */
function getExpiryMs({ expiresAtMs, purchasedAtMs }: NativePurchase): number {
  if (expiresAtMs) return expiresAtMs;
  const purchaseDate = new UTCDate(purchasedAtMs);
  return addMonths(purchaseDate, differenceInMonths(new UTCDate(), purchaseDate) + 1).getTime();
}

async function listMonthlyProducts() {
  const products = await loadBillingModule().getProducts(PRODUCT_IDS);
  return products.filter(({ period, offerId }) => period === 'P1M' && !offerId);
}

async function listCompletedPurchases() {
  const purchases = await loadBillingModule().getPurchases(PRODUCT_IDS);
  return purchases
    .filter(({ state }) => state === 'active' || state === 'inactive')
    .map((purchase) => ({
      ...purchase,
      premium: purchase.state === 'active',
      expiresAt: new Date(getExpiryMs(purchase)).toISOString(),
    }));
}

export function createPhoneBilling(): BillingService {
  return {
    async getPlans() {
      const products = await listMonthlyProducts();
      return products.map(({ productId, title, price }) => ({ productId, title, price }));
    },

    async purchase(productId) {
      const product = (await listMonthlyProducts()).find((item) => item.productId === productId);
      if (!product) throw new Error(`The store has no monthly plan with productId ${productId}`);
      return loadBillingModule().purchase(productId, product.offerToken ?? null);
    },

    restore: () => loadBillingModule().restore(),

    async getEntitlement() {
      const purchases = await listCompletedPurchases();
      // Google Play refunds a purchase that is not acknowledged within 3 days. A failed attempt
      // does not withhold the entitlement, and the next check repeats it.
      await Promise.allSettled(
        purchases
          .filter(({ isFinished }) => !isFinished)
          .map(({ id }) => loadBillingModule().finishPurchase(id)),
      );
      const { premium, productId, expiresAt } = pickBestSubscription(purchases) ?? NO_SUBSCRIPTION;
      return { premium, productId, expiresAt, source: 'store' };
    },

    async getPurchaseProof() {
      const purchase = pickBestSubscription(await listCompletedPurchases());
      return purchase ? { store: loadBillingModule().store, token: purchase.token } : null;
    },

    async manageSubscription() {
      await openURL(MANAGEMENT_URLS[loadBillingModule().store]);
    },

    subscribe(listener) {
      const subscription = loadBillingModule().addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

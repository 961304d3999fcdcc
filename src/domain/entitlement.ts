import { z } from 'zod';

import { DAY_MS } from './time/localTime';

/** The monthly subscription products. They have the same ids in the App Store and Google Play. */
export const PRODUCT_IDS = ['yonday_premium_monthly'];

/** How long a cached entitlement outlasts its expiry while it cannot be checked again. */
export const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** The content of `entitlements/{uid}`, and the response of the billing functions. */
export const subscriptionSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;

export interface Entitlement extends Subscription {
  source: 'store' | 'cache';
}

export const NO_SUBSCRIPTION: Subscription = { premium: false, productId: null, expiresAt: null };

/** `token` is a signed StoreKit transaction (JWS) or a Google Play purchase token. */
export const purchaseProofSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  token: z.string().min(1).max(20_000),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const verifyPurchaseRequestSchema = z.object({
  proof: purchaseProofSchema,
  /** True only when the user asks to move the purchase from another account. */
  transfer: z.boolean(),
});

export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

export const cachedSubscriptionSchema = subscriptionSchema.extend({ checkedAtMs: z.number() });

export type CachedSubscription = z.infer<typeof cachedSubscriptionSchema>;

function getExpiryMs({ expiresAt }: Subscription): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt);
}

/** An active subscription if there is one, and among equals the one that expires last. */
export function pickBestSubscription<Item extends Subscription>(items: Item[]): Item | undefined {
  return [...items].sort(
    (first, second) =>
      Number(second.premium) - Number(first.premium) || getExpiryMs(second) - getExpiryMs(first),
  )[0];
}

/**
 * During a store's billing grace period a subscription is active after `expiresAt`, so the offline
 * grace period counts from the later of the expiry and the last check.
 */
export function toEntitlement(
  cached: CachedSubscription,
  source: Entitlement['source'],
  nowMs: number,
): Entitlement {
  const validUntilMs = Math.max(getExpiryMs(cached), cached.checkedAtMs) + OFFLINE_GRACE_MS;
  return {
    premium: cached.premium && nowMs < validUntilMs,
    productId: cached.productId,
    expiresAt: cached.expiresAt,
    source,
  };
}

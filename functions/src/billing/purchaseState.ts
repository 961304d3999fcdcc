import { createHash } from 'node:crypto';

import type { PurchaseProof, Subscription } from '../../../src/domain/entitlement';

/** What a store has reported of one subscription, across all its renewals. */
export interface PurchaseState {
  productId: string;
  /** The start of the billing period that the report is about. */
  periodStartMs: number;
  expiresAtMs: number;
  /** Only an App Store notification reports this. `endMs` is 0 outside a billing grace period. */
  grace: { endMs: number; reportedAtMs: number } | null;
  /** Refunded, paused or on hold: no access, whatever the expiry. */
  isRevoked: boolean;
  /** When the store signed the report, or when it was requested. */
  reportedAtMs: number;
}

export interface VerifiedPurchase {
  /** The document id in `purchases`. */
  id: string;
  state: PurchaseState;
  /** An earlier purchase that this one supersedes, after a plan change on Google Play. */
  replacedId?: string;
}

/** Resolves only for a genuine, paid purchase of this app. It can be expired or revoked. */
export type PurchaseVerifier = (token: string) => Promise<VerifiedPurchase>;

/** The data is forged, malformed or for another app. Sending it again cannot succeed. */
export class VerificationError extends Error {}

/** A hash, because a Google Play token is too long and too sensitive to be a document id. */
export function getPurchaseId(store: PurchaseProof['store'], storeId: string): string {
  return `${store}-${createHash('sha256').update(storeId).digest('hex')}`;
}

function pickLaterReport<Report extends { reportedAtMs: number }>(first: Report, second: Report) {
  return first.reportedAtMs > second.reportedAtMs ? first : second;
}

/** The later period wins, then the later report, so the order of arrival does not matter. */
export function mergePurchaseStates(first: PurchaseState, second: PurchaseState): PurchaseState {
  if (first.periodStartMs !== second.periodStartMs) {
    return first.periodStartMs > second.periodStartMs ? first : second;
  }
  const grace = first.grace && second.grace && pickLaterReport(first.grace, second.grace);
  return { ...pickLaterReport(first, second), grace: grace ?? first.grace ?? second.grace };
}

export function toSubscription(state: PurchaseState, nowMs: number): Subscription {
  const accessEndMs = Math.max(state.expiresAtMs, state.grace?.endMs ?? 0);
  return {
    premium: !state.isRevoked && nowMs < accessEndMs,
    productId: state.productId,
    expiresAt: new Date(accessEndMs).toISOString(),
  };
}

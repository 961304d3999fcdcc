import type { Entitlement, PurchaseProof } from '../../domain/entitlement';

export interface Plan {
  productId: string;
  /** The product's name in the store's language. */
  title: string;
  /** The monthly price as the store formats it, such as "€2.99". */
  price: string;
}

/** A `pending` purchase awaits approval or payment, and completes through `subscribe`. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The App Store or Google Play. Each method rejects if the store is unreachable or refuses. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Reloads the store account's purchases. On iOS this can ask the user to sign in. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
  /** The latest completed purchase, for the server to verify; null if there is none. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
  /** Calls `listener` when a purchase changes: a renewal, an approval or a refund. */
  subscribe(listener: () => void): () => void;
}

import { createPurchaseFunctions } from '../../functions/src/billing/purchaseFunctions';
import {
  getPurchaseId,
  VerificationError,
  type VerifiedPurchase,
} from '../../functions/src/billing/purchaseState';
import type { FunctionDependencies } from '../../functions/src/common/dependencies';
import { type FakePurchase, fakePurchaseSchema } from '../fakePurchase';

function parseFakeToken(token: string): FakePurchase {
  try {
    return fakePurchaseSchema.parse(JSON.parse(token));
  } catch (cause) {
    throw new VerificationError('token is not a purchase of the fake store', { cause });
  }
}

async function verifyFakeToken(token: string): Promise<VerifiedPurchase> {
  const { id, productId, expiresAtMs, isRevoked, signedAtMs } = parseFakeToken(token);
  return {
    id: getPurchaseId('appStore', id),
    state: {
      productId,
      periodStartMs: 0,
      expiresAtMs,
      grace: null,
      isRevoked,
      reportedAtMs: signedAtMs,
    },
  };
}

/** The real purchase functions, with a verifier that accepts the fake store's unsigned tokens. */
export function createDevBillingFunctions(dependencies: FunctionDependencies) {
  return createPurchaseFunctions(dependencies, {
    appStore: verifyFakeToken,
    googlePlay: verifyFakeToken,
  });
}

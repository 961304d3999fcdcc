import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { type PurchaseProof, verifyPurchaseRequestSchema } from '../../../src/domain/entitlement';
import { HOUR_MS } from '../../../src/domain/time/localTime';
import { createSignedInCallable } from '../common/callable';
import type { FunctionDependencies } from '../common/dependencies';
import { enforceRateLimit } from '../common/rateLimit';
import { readEntitlement } from './entitlements';
import { linkPurchase } from './purchases';
import { type PurchaseVerifier, VerificationError } from './purchaseState';

const VERIFICATION_LIMIT = { name: 'verifyPurchase', maxCount: 60, windowMs: HOUR_MS };

/** The functions that the app calls. Both respond with the account's subscription. */
export function createPurchaseFunctions(
  dependencies: FunctionDependencies,
  verifiers: Record<PurchaseProof['store'], PurchaseVerifier>,
) {
  async function verifyProof({ store, token }: PurchaseProof) {
    try {
      return await verifiers[store](token);
    } catch (error) {
      if (error instanceof VerificationError)
        throw new HttpsError('invalid-argument', error.message);
      throw error;
    }
  }

  return {
    verifyPurchase: createSignedInCallable(
      dependencies,
      verifyPurchaseRequestSchema,
      async ({ proof, transfer }, { uid }) => {
        await enforceRateLimit(dependencies, VERIFICATION_LIMIT, uid);
        await linkPurchase(dependencies, await verifyProof(proof), { uid, transfer });
        return readEntitlement(dependencies, uid);
      },
    ),
    getEntitlement: createSignedInCallable(dependencies, z.object({}), (_data, { uid }) =>
      readEntitlement(dependencies, uid),
    ),
  };
}

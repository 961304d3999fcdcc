import { onRequest, type Request } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';

import type { FunctionDependencies } from '../common/dependencies';
import { recordPurchase } from './purchases';
import { VerificationError, type VerifiedPurchase } from './purchaseState';

/** An endpoint for a store's notifications. Any other error gives a 500, and the store retries. */
export function createNotificationFunction(
  dependencies: FunctionDependencies,
  readNotification: (request: Request) => Promise<VerifiedPurchase | null>,
) {
  return onRequest(async (request, response) => {
    try {
      const purchase = await readNotification(request);
      if (purchase) await recordPurchase(dependencies, purchase);
      response.sendStatus(200);
    } catch (error) {
      if (!(error instanceof VerificationError)) throw error;
      warn(`Refused a store notification: ${error.message}`);
      response.sendStatus(401);
    }
  });
}

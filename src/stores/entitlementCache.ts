import { z } from 'zod';

import { cachedSubscriptionSchema, purchaseProofSchema } from '../domain/entitlement';
import { defineDeviceValue } from './deviceValue';

/** The last answer of the App Store or Google Play. */
export const storeEntitlementCache = defineDeviceValue(
  'storeEntitlement',
  z
    .object({ subscription: cachedSubscriptionSchema, proof: purchaseProofSchema.nullable() })
    .nullable(),
  null,
);

/** The last answer of the server for the signed-in account. */
export const accountEntitlementCache = defineDeviceValue(
  'accountEntitlement',
  z
    .object({
      uid: z.string(),
      subscription: cachedSubscriptionSchema,
      /** Identifies the purchase and period last verified for `uid`, so that it is sent once. */
      verifiedKey: z.string().nullable(),
      isLinkedElsewhere: z.boolean(),
    })
    .nullable(),
  null,
);

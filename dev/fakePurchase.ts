import { z } from 'zod';

/** A fake purchase token is this object as JSON. Only the emulator's verifier accepts it. */
export const fakePurchaseSchema = z.object({
  id: z.string(),
  productId: z.string(),
  expiresAtMs: z.number(),
  isRevoked: z.boolean(),
  signedAtMs: z.number(),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

import type { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { PRODUCT_IDS } from '../../../src/domain/entitlement';
import { verifyAppleSignature } from './appleSignature';
import { getPurchaseId, VerificationError, type VerifiedPurchase } from './purchaseState';

export interface AppStoreConfig {
  rootCertificate: X509Certificate;
  bundleId: string;
  /** App Review and TestFlight buy in the sandbox. */
  allowsTestPurchases: boolean;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });

const notificationSchema = z.object({
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

export async function verifyAppStoreTransaction(
  { rootCertificate, bundleId, allowsTestPurchases }: AppStoreConfig,
  jws: string,
): Promise<VerifiedPurchase> {
  const transactionSchema = z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(allowsTestPurchases ? ['Production', 'Sandbox'] : ['Production']),
    productId: z.enum(PRODUCT_IDS),
    originalTransactionId: z.string(),
    purchaseDate: z.number(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
    signedDate: z.number(),
  });
  const transaction = await verifyAppleSignature(jws, rootCertificate, transactionSchema);
  return {
    id: getPurchaseId(
      'appStore',
      `${transaction.environment}:${transaction.originalTransactionId}`,
    ),
    state: {
      productId: transaction.productId,
      periodStartMs: transaction.purchaseDate,
      expiresAtMs: transaction.expiresDate,
      grace: null,
      isRevoked: transaction.revocationDate !== undefined,
      reportedAtMs: transaction.signedDate,
    },
  };
}

/**
 * Reads a version 2 server notification; null if it has no transaction, as a test one has not.
 * The notification's type is not needed, because its transaction holds the resulting state.
 */
export async function readAppStoreNotification(
  config: AppStoreConfig,
  body: unknown,
): Promise<VerifiedPurchase | null> {
  const { rootCertificate } = config;
  const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
  if (!signedPayload) throw new VerificationError('The request body has no signedPayload');

  const { data } = await verifyAppleSignature(signedPayload, rootCertificate, notificationSchema);
  if (!data?.signedTransactionInfo) return null;

  const purchase = await verifyAppStoreTransaction(config, data.signedTransactionInfo);
  if (!data.signedRenewalInfo) return purchase;
  const { gracePeriodExpiresDate = 0 } = await verifyAppleSignature(
    data.signedRenewalInfo,
    rootCertificate,
    renewalInfoSchema,
  );
  const grace = { endMs: gracePeriodExpiresDate, reportedAtMs: purchase.state.reportedAtMs };
  return { ...purchase, state: { ...purchase.state, grace } };
}

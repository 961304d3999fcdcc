import { errors as joseErrors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { PRODUCT_IDS } from '../../../src/domain/entitlement';
import { getPurchaseId, VerificationError, type VerifiedPurchase } from './purchaseState';

export interface GooglePlayConfig {
  /** The origin of the Google Play Developer API. */
  apiUrl: string;
  packageName: string;
  allowsTestPurchases: boolean;
  getAccessToken(): Promise<string>;
  getNowMs(): number;
  /** The Pub/Sub push subscription that delivers real-time developer notifications. */
  push: { audience: string; serviceAccountEmail: string; getKey: JWTVerifyGetKey };
}

const REQUEST_TIMEOUT_MS = 10_000;
/** The token is malformed, unknown, or expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription lasts until its expiry. In a grace period Google extends the expiry. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  /** Absent until the first payment has completed. */
  startTime: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
});

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const tokenHolderSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

async function fetchSubscriptionPurchase(config: GooglePlayConfig, token: string) {
  // Dot segments would survive URL encoding and change the path.
  if (!/^\w[\w.-]*$/.test(token)) throw new VerificationError('The purchase token is malformed');
  const response = await fetch(
    `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}` +
      `/purchases/subscriptionsv2/tokens/${token}`,
    {
      headers: { authorization: `Bearer ${await config.getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  );
  const message = `purchases.subscriptionsv2.get returned status ${response.status}`;
  if (INVALID_TOKEN_STATUSES.includes(response.status)) throw new VerificationError(message);
  if (!response.ok) throw new Error(message);
  return subscriptionPurchaseSchema.parse(await response.json());
}

export async function verifyGooglePlayToken(
  config: GooglePlayConfig,
  token: string,
): Promise<VerifiedPurchase> {
  const reportedAtMs = config.getNowMs();
  const purchase = await fetchSubscriptionPurchase(config, token);
  const { subscriptionState, startTime, linkedPurchaseToken } = purchase;
  const item = purchase.lineItems.find(({ productId }) => PRODUCT_IDS.includes(productId));
  if (!item) throw new VerificationError(`lineItems has none of ${PRODUCT_IDS.join(', ')}`);
  if (!startTime || !item.expiryTime) {
    throw new VerificationError(`The purchase is unpaid: subscriptionState ${subscriptionState}`);
  }
  if (purchase.testPurchase && !config.allowsTestPurchases) {
    throw new VerificationError('testPurchase is set, but allowsTestPurchases is false');
  }

  return {
    id: getPurchaseId('googlePlay', token),
    replacedId: linkedPurchaseToken && getPurchaseId('googlePlay', linkedPurchaseToken),
    state: {
      productId: item.productId,
      periodStartMs: Date.parse(startTime),
      expiresAtMs: Date.parse(item.expiryTime),
      grace: null,
      isRevoked: !STATES_WITH_ACCESS.includes(subscriptionState),
      reportedAtMs,
    },
  };
}

async function authenticatePush({ push, getNowMs }: GooglePlayConfig, authorization = '') {
  const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), push.getKey, {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: push.audience,
    algorithms: ['RS256'],
    currentDate: new Date(getNowMs()),
  }).catch((cause) => {
    if (!(cause instanceof joseErrors.JOSEError)) throw cause;
    throw new VerificationError(`Invalid Pub/Sub ID token: ${cause.code}`, { cause });
  });
  if (payload.email !== push.serviceAccountEmail || payload.email_verified !== true) {
    throw new VerificationError(`The ID token's email is not ${push.serviceAccountEmail}`);
  }
}

/**
 * Reads a real-time developer notification; null if it is about no valid subscription of this app.
 * The state is always fetched afresh, so a late notification cannot bring back an old one.
 */
export async function readGooglePlayNotification(
  config: GooglePlayConfig,
  authorization: string | undefined,
  body: unknown,
): Promise<VerifiedPurchase | null> {
  await authenticatePush(config, authorization);
  const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
  const notification = notificationSchema.parse(JSON.parse(json));
  const subject = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
  if (!subject || notification.packageName !== config.packageName) return null;

  try {
    return await verifyGooglePlayToken(config, subject.purchaseToken);
  } catch (error) {
    // Pub/Sub redelivers until it gets a success, which an invalid token could never give.
    if (error instanceof VerificationError) return null;
    throw error;
  }
}

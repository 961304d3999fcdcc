import { generateKeyPairSync } from 'node:crypto';

import {
  buildPlaySubscription,
  buildPushBody,
  createPushAuthorization,
  startGooglePlayServer,
} from '../../../tests/support/googlePlayServer';
import { readGooglePlayNotification, verifyGooglePlayToken } from './googlePlay';
import { toSubscription, VerificationError } from './purchaseState';

let play;

beforeEach(async () => {
  play = await startGooglePlayServer();
});

function verifySubscription(fields) {
  play.subscriptions.set('token', buildPlaySubscription(fields));
  return verifyGooglePlayToken(play.config, 'token');
}

describe('a purchase token', () => {
  test.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('in state %s gives premium=%s', async (name, expected) => {
    const { state } = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${name}` });
    expect(toSubscription(state, Date.now()).premium).toBe(expected);
  });

  test.each([
    ['another product', { productId: 'other_product' }],
    [
      'an unpaid purchase',
      { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', startTime: undefined },
    ],
    ['a test purchase', { testPurchase: {} }],
  ])('for %s is refused', async (_name, fields) => {
    await expect(verifySubscription(fields)).rejects.toThrow(VerificationError);
  });

  test('that Google does not know is refused', async () => {
    await expect(verifyGooglePlayToken(play.config, 'unknown')).rejects.toThrow(VerificationError);
  });

  test('that contains a path is refused', async () => {
    await expect(verifyGooglePlayToken(play.config, '../token')).rejects.toThrow('malformed');
  });

  test('is not refused for good while the API is failing', async () => {
    play.isFailing = true;
    const error = await verifySubscription().catch((reason) => reason);
    expect(error.message).toContain('503');
    expect(error).not.toBeInstanceOf(VerificationError);
  });
});

describe('a real-time notification', () => {
  const renewal = { subscriptionNotification: { notificationType: 2, purchaseToken: 'token' } };

  async function readNotification(notification, authorization = createPushAuthorization()) {
    return readGooglePlayNotification(
      play.config,
      await authorization,
      buildPushBody(notification),
    );
  }

  test.each([
    ['a late renewal', renewal],
    ['a refund', { voidedPurchaseNotification: { purchaseToken: 'token' } }],
  ])("of %s reports the subscription's current state", async (_name, notification) => {
    const subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    play.subscriptions.set('token', buildPlaySubscription({ subscriptionState }));
    expect((await readNotification(notification)).state.isRevoked).toBe(true);
  });

  test.each([
    ['a test', { testNotification: {} }],
    ['another package', { ...renewal, packageName: 'com.example.other' }],
    ['an unknown token', { subscriptionNotification: { purchaseToken: 'unknown' } }],
  ])('for %s reports no purchase', async (_name, notification) => {
    play.subscriptions.set('token', buildPlaySubscription());
    expect(await readNotification(notification)).toBeNull();
  });

  test('rejects while the API is failing, so that it is delivered again', async () => {
    play.isFailing = true;
    await expect(readNotification(renewal)).rejects.toThrow('503');
  });

  test.each([
    ['aud', 'https://other.example'],
    ['iss', 'https://other.example'],
    ['email', 'other@example.com'],
    ['email_verified', false],
    ['exp', 1],
  ])('is refused with the wrong %s claim', async (claim, value) => {
    const authorization = createPushAuthorization({ [claim]: value });
    await expect(readNotification(renewal, authorization)).rejects.toThrow(VerificationError);
  });

  test('is refused when another key signed its ID token', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const authorization = createPushAuthorization({}, privateKey);
    await expect(readNotification(renewal, authorization)).rejects.toThrow(VerificationError);
  });

  test('is refused without an ID token', async () => {
    await expect(readNotification(renewal, '')).rejects.toThrow(VerificationError);
  });
});

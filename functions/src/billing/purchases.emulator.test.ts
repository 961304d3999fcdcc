import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../../src/domain/time/localTime';
import { buildTransaction, createAppStoreSigner } from '../../../tests/support/appStoreSigner';
import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import {
  buildPlaySubscription,
  startGooglePlayServer,
} from '../../../tests/support/googlePlayServer';
import { getDeletionMarker } from '../common/deletedAccounts';
import { readAppStoreNotification, verifyAppStoreTransaction } from './appStore';
import { getEntitlementReference, hasPremium, readEntitlement } from './entitlements';
import { verifyGooglePlayToken } from './googlePlay';
import { createNotificationFunction } from './notificationFunction';
import { createPurchaseFunctions } from './purchaseFunctions';
import { recordPurchase } from './purchases';

jest.mock('firebase-functions/logger');

const apple = createAppStoreSigner();
let dependencies, play, uid, otherUid, transaction;

beforeEach(async () => {
  dependencies = createAdminDependencies();
  play = await startGooglePlayServer();
  [uid, otherUid] = [randomUUID(), randomUUID()];
  transaction = buildTransaction();
});

function callVerifyPurchase(callerUid, proof, transfer = false) {
  const { verifyPurchase } = createPurchaseFunctions(dependencies, {
    appStore: (token) => verifyAppStoreTransaction(apple.config, token),
    googlePlay: (token) => verifyGooglePlayToken(play.config, token),
  });
  return verifyPurchase.run({ auth: { uid: callerUid }, data: { proof, transfer } });
}

async function sendTransaction(callerUid, fields = {}, transfer = false) {
  const token = await apple.sign({ ...transaction, ...fields });
  return callVerifyPurchase(callerUid, { store: 'appStore', token }, transfer);
}

/** `sequenceNumber` orders the notifications by their signing time. Resolves to the status. */
async function sendNotification(sequenceNumber, fields, renewalInfo, signer = apple) {
  const signedDate = transaction.signedDate + sequenceNumber;
  const body = await signer.signNotification(
    { ...transaction, signedDate, ...fields },
    renewalInfo,
  );
  const endpoint = createNotificationFunction(dependencies, (request) =>
    readAppStoreNotification(apple.config, request.body),
  );
  const response = { sendStatus: jest.fn() };
  await endpoint({ body, headers: {}, header: () => undefined }, response);
  return response.sendStatus.mock.lastCall[0];
}

const getEntitlementDocument = () => getEntitlementReference(dependencies.firestore, uid).get();
const buildRenewal = () => ({
  purchaseDate: transaction.expiresDate,
  expiresDate: transaction.expiresDate + 30 * DAY_MS,
});

describe('verifyPurchase', () => {
  test("writes the caller's entitlement", async () => {
    await sendTransaction(uid);
    expect((await getEntitlementDocument()).data()).toEqual({
      premium: true,
      productId: 'yonday_premium_monthly',
      expiresAt: new Date(transaction.expiresDate).toISOString(),
    });
  });

  test('writes nothing for a refused transaction', async () => {
    await expect(sendTransaction(uid, { bundleId: 'com.example.other' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect((await getEntitlementDocument()).exists).toBe(false);
  });

  test('keeps an active subscription when an expired one is added', async () => {
    await sendTransaction(uid);
    const expired = { originalTransactionId: randomUUID(), expiresDate: Date.now() - 1 };
    expect(await sendTransaction(uid, expired)).toMatchObject({ premium: true });
  });

  test('refuses a purchase that backs another account', async () => {
    await sendTransaction(uid);
    await expect(
      sendTransaction(otherUid, { signedDate: transaction.signedDate + 1 }),
    ).rejects.toMatchObject({ code: 'already-exists' });
  });

  test('refuses a transfer with a replayed transaction', async () => {
    await sendTransaction(uid);
    await expect(sendTransaction(otherUid, {}, true)).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('moves Premium from the previous account on a transfer', async () => {
    await sendTransaction(uid);
    await sendTransaction(otherUid, { signedDate: transaction.signedDate + 1 }, true);
    expect(await hasPremium(dependencies, uid)).toBe(false);
    expect(await hasPremium(dependencies, otherUid)).toBe(true);
  });

  test('gives a purchase to one of two accounts that present it at once', async () => {
    const results = await Promise.allSettled([sendTransaction(uid), sendTransaction(otherUid)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('gives no Premium for a transaction replayed after its refund', async () => {
    await sendNotification(1, { revocationDate: Date.now() });
    expect(await sendTransaction(uid)).toMatchObject({ premium: false });
  });
});

describe('after a purchase', () => {
  beforeEach(() => sendTransaction(uid));

  test('Premium ends at the expiry without any notification', async () => {
    const later = { ...dependencies, clock: { getNowMs: () => transaction.expiresDate } };
    expect(await hasPremium(later, uid)).toBe(false);
  });

  test('a renewal extends the expiry', async () => {
    expect(await sendNotification(1, buildRenewal())).toBe(200);
    const { expiresAt } = await readEntitlement(dependencies, uid);
    expect(Date.parse(expiresAt)).toBe(buildRenewal().expiresDate);
  });

  test('a refund ends Premium', async () => {
    await sendNotification(1, { revocationDate: Date.now() });
    expect(await hasPremium(dependencies, uid)).toBe(false);
  });

  test('a grace period keeps Premium past the expiry', async () => {
    await sendNotification(1, {}, { gracePeriodExpiresDate: transaction.expiresDate + DAY_MS });
    const later = { ...dependencies, clock: { getNowMs: () => transaction.expiresDate } };
    expect(await hasPremium(later, uid)).toBe(true);
  });

  test('a renewal that arrives after its refund does not restore Premium', async () => {
    await sendNotification(2, { ...buildRenewal(), revocationDate: Date.now() });
    await sendNotification(1, buildRenewal());
    expect(await hasPremium(dependencies, uid)).toBe(false);
  });

  test('a refund of an earlier period leaves the current one', async () => {
    await sendNotification(1, buildRenewal());
    await sendNotification(2, { revocationDate: Date.now() });
    expect(await hasPremium(dependencies, uid)).toBe(true);
  });

  test('a forged notification is refused and changes nothing', async () => {
    const refund = { revocationDate: Date.now() };
    expect(await sendNotification(1, refund, {}, createAppStoreSigner())).toBe(401);
    expect(await hasPremium(dependencies, uid)).toBe(true);
  });

  test("a notification does not recreate a deleted account's entitlement", async () => {
    await getDeletionMarker(dependencies.firestore, uid).set({});
    await getEntitlementReference(dependencies.firestore, uid).delete();
    await sendNotification(1, buildRenewal());
    expect((await getEntitlementDocument()).exists).toBe(false);
  });
});

test("a Google Play purchase that replaces another takes over that one's account", async () => {
  const [oldToken, newToken] = [randomUUID(), randomUUID()];
  const expiresAtMs = Date.now() + DAY_MS;
  play.subscriptions.set(oldToken, buildPlaySubscription());
  play.subscriptions.set(
    newToken,
    buildPlaySubscription({ linkedPurchaseToken: oldToken, expiresAtMs }),
  );
  await callVerifyPurchase(uid, { store: 'googlePlay', token: oldToken });

  await recordPurchase(dependencies, await verifyGooglePlayToken(play.config, newToken));

  expect(await readEntitlement(dependencies, uid)).toMatchObject({
    premium: true,
    expiresAt: new Date(expiresAtMs).toISOString(),
  });
});

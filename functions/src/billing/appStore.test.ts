import { DAY_MS } from '../../../src/domain/time/localTime';
import {
  buildTransaction,
  CHAIN_EXTENSIONS,
  createAppStoreSigner,
} from '../../../tests/support/appStoreSigner';
import { readAppStoreNotification, verifyAppStoreTransaction } from './appStore';
import { toSubscription, VerificationError } from './purchaseState';

const apple = createAppStoreSigner();
const untrusted = createAppStoreSigner();

async function verifySubscription(fields, config = apple.config) {
  const { state } = await verifyAppStoreTransaction(
    config,
    await apple.sign(buildTransaction(fields)),
  );
  return toSubscription(state, Date.now());
}

describe('a signed transaction', () => {
  test('gives Premium until its expiry', async () => {
    const expiresDate = Date.now() + DAY_MS;
    expect(await verifySubscription({ expiresDate })).toEqual({
      premium: true,
      productId: 'yonday_premium_monthly',
      expiresAt: new Date(expiresDate).toISOString(),
    });
  });

  test.each([
    ['expired', { expiresDate: Date.now() - 1 }],
    ['revoked', { revocationDate: Date.now() }],
  ])('gives no Premium when %s', async (_name, fields) => {
    expect(await verifySubscription(fields)).toMatchObject({ premium: false });
  });

  test.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'other_product'],
    ['environment', 'Sandbox'],
    ['signedDate', Date.now() + 400 * DAY_MS],
  ])('is refused with the wrong %s', async (field, value) => {
    await expect(verifySubscription({ [field]: value })).rejects.toThrow(field);
  });

  test('from the sandbox is accepted when test purchases are allowed', async () => {
    const config = { ...apple.config, allowsTestPurchases: true };
    const subscription = await verifySubscription({ environment: 'Sandbox' }, config);
    expect(subscription.premium).toBe(true);
  });
});

describe('a forged transaction is refused', () => {
  async function replacePayload() {
    const [header, , signature] = (await apple.sign(buildTransaction())).split('.');
    const [, payload] = (await apple.sign(buildTransaction())).split('.');
    return [header, payload, signature].join('.');
  }
  const signWithChain = (x5c) => untrusted.sign(buildTransaction(), x5c);

  test.each([
    ['another root', () => signWithChain(untrusted.chain)],
    [
      'the trusted root appended',
      () => signWithChain([...untrusted.chain.slice(0, 2), apple.chain[2]]),
    ],
    ['another leaf', () => signWithChain([untrusted.chain[0], ...apple.chain.slice(1)])],
    ['the trusted chain and another key', () => signWithChain(apple.chain)],
    ['a changed payload', replacePayload],
    ['text that is not a JWS', () => 'receipt'],
  ])('with %s', async (_name, createJws) => {
    await expect(verifyAppStoreTransaction(apple.config, await createJws())).rejects.toThrow(
      VerificationError,
    );
  });

  test.each([
    ['a leaf that is not a receipt signer', { leaf: 'basicConstraints=CA:FALSE' }],
    ["an intermediate without Apple's extension", { intermediate: CHAIN_EXTENSIONS.root }],
    [
      'an intermediate that is not an authority',
      { intermediate: '1.2.840.113635.100.6.2.1=ASN1:NULL' },
    ],
  ])('with %s', async (_name, extensions) => {
    const { config, sign } = createAppStoreSigner(extensions);
    await expect(verifyAppStoreTransaction(config, await sign(buildTransaction()))).rejects.toThrow(
      'x5c',
    );
  });
});

describe('a server notification', () => {
  test('extends Premium to the end of a billing grace period', async () => {
    const gracePeriodExpiresDate = Date.now() + 16 * DAY_MS;
    const transaction = buildTransaction({ expiresDate: Date.now() - 1 });
    const body = await apple.signNotification(transaction, { gracePeriodExpiresDate });
    const { state } = await readAppStoreNotification(apple.config, body);
    expect(toSubscription(state, Date.now())).toMatchObject({
      premium: true,
      expiresAt: new Date(gracePeriodExpiresDate).toISOString(),
    });
  });

  test('without a transaction reports no purchase', async () => {
    const signedPayload = await apple.sign({ notificationType: 'TEST', signedDate: Date.now() });
    expect(await readAppStoreNotification(apple.config, { signedPayload })).toBeNull();
  });

  test('is refused when another root signed it', async () => {
    const body = await untrusted.signNotification(buildTransaction());
    await expect(readAppStoreNotification(apple.config, body)).rejects.toThrow(VerificationError);
  });

  test('is refused without signedPayload', async () => {
    await expect(readAppStoreNotification(apple.config, {})).rejects.toThrow('signedPayload');
  });
});

import { signInTestUser, TEST_USER } from '../../tests/support/fakeCloud';
import { simulateTimeout } from '../../tests/support/functionTimeout';
import { setPremium } from '../../tests/support/premium';
import { createTestServices } from '../../tests/support/testServices';
import { launchStores, openStores } from '../../tests/support/testStores';
import { NO_SUBSCRIPTION, OFFLINE_GRACE_MS } from '../domain/entitlement';
import { MINUTE_MS } from '../domain/time/localTime';
import { BackendError } from '../services/backend/Backend';

const PRODUCT_ID = 'yonday_premium_monthly';
const ACCOUNT_SUBSCRIPTION = {
  premium: true,
  productId: PRODUCT_ID,
  expiresAt: '2027-02-01T00:00:00.000Z',
};

let services;

beforeEach(() => {
  services = createTestServices();
});

async function readRefreshedState({ entitlement }) {
  await entitlement.getState().refresh();
  return entitlement.getState();
}

function waitForState({ entitlement }, isExpected) {
  return new Promise((resolve) => {
    entitlement.subscribe((state) => isExpected(state) && resolve(state));
  });
}

describe('a purchase', () => {
  test('gives Premium to a signed-out user without calling the server', async () => {
    const { entitlement } = await openStores(services);
    expect(await entitlement.getState().purchase(PRODUCT_ID)).toBe('purchased');
    expect(entitlement.getState().entitlement).toMatchObject({ premium: true, source: 'store' });
    expect(services.backend.calls).toEqual([]);
  });

  test('does not wait for the server', async () => {
    const stores = await openStores(services);
    await signInTestUser(stores);
    services.backend.handlers.verifyPurchase = () => new Promise(() => undefined);
    expect(await stores.entitlement.getState().purchase(PRODUCT_ID)).toBe('purchased');
  });

  test('that is approved later gives Premium then', async () => {
    const stores = await launchStores(services);
    services.billing.config.setState({ purchaseResult: 'pending' });
    await stores.entitlement.getState().purchase(PRODUCT_ID);
    expect(stores.entitlement.getState().isPremium).toBe(false);

    services.billing.setStatus('active');

    expect(await waitForState(stores, (state) => state.isPremium)).toMatchObject({
      isPremium: true,
    });
  });

  test('is sent to the server once', async () => {
    const stores = await openStores(services);
    await signInTestUser(stores);
    services.backend.handlers.verifyPurchase = () => ACCOUNT_SUBSCRIPTION;
    services.backend.handlers.getEntitlement = () => ACCOUNT_SUBSCRIPTION;
    await setPremium(stores);
    await readRefreshedState(stores);
    const functionNames = services.backend.calls.map(({ functionName }) => functionName);
    expect(functionNames).toEqual(['verifyPurchase', 'getEntitlement']);
  });
});

describe('when verifyPurchase times out', () => {
  let stores;

  beforeEach(async () => {
    stores = await openStores(services);
    await signInTestUser(stores);
    simulateTimeout(services, 'verifyPurchase');
    await setPremium(stores);
  });

  test('the device has Premium', () => {
    expect(stores.entitlement.getState().isPremium).toBe(true);
  });

  test('the next check links the purchase', async () => {
    services.backend.handlers.verifyPurchase = () => ACCOUNT_SUBSCRIPTION;
    expect((await readRefreshedState(stores)).hasAccountEntitlement).toBe(true);
  });

  test('a restore does not report a transfer from another account', async () => {
    services.backend.handlers.getEntitlement = () => NO_SUBSCRIPTION;
    services.backend.handlers.verifyPurchase = () => {
      throw new BackendError('already-exists', 'The purchase backs another account');
    };
    await readRefreshedState(stores);
    simulateTimeout(services, 'verifyPurchase');
    await expect(stores.entitlement.getState().restore()).rejects.toThrow('timed out');
  });
});

describe('the cached entitlement', () => {
  let stores, expiresAtMs;

  beforeEach(async () => {
    stores = await openStores(services);
    await setPremium(stores);
    expiresAtMs = Date.parse(stores.entitlement.getState().entitlement.expiresAt);
  });

  const setNowMs = (nowMs) => services.device.setNow(new Date(nowMs).toISOString());

  test('is known as soon as the stores open', async () => {
    const { entitlement } = await openStores(services);
    expect(entitlement.getState().entitlement).toMatchObject({ premium: true, source: 'cache' });
  });

  test('holds until the end of the grace period while the store is unreachable', async () => {
    services.billing.config.setState({ isReachable: false });
    setNowMs(expiresAtMs + OFFLINE_GRACE_MS - MINUTE_MS);
    const { entitlement } = await readRefreshedState(stores);
    expect(entitlement).toMatchObject({ premium: true, source: 'cache' });
  });

  test('ends with the grace period', async () => {
    services.billing.config.setState({ isReachable: false });
    setNowMs(expiresAtMs + OFFLINE_GRACE_MS + 1);
    expect((await readRefreshedState(stores)).isPremium).toBe(false);
  });

  test('ends at once when the store reports the expiry', async () => {
    setNowMs(expiresAtMs + 1);
    expect((await readRefreshedState(stores)).isPremium).toBe(false);
  });

  test("holds when an offline store's own cache reports no subscription", async () => {
    services.billing.getEntitlement = async () => ({
      premium: false,
      productId: null,
      expiresAt: null,
    });
    services.billing.getPurchaseProof = async () => null;
    services.device.overrides.setState({ isOnline: false });
    stores.device.getState().refresh();
    expect((await readRefreshedState(stores)).isPremium).toBe(true);
  });
});

test('an expiry is noticed when the app resumes', async () => {
  const stores = await launchStores(services);
  await setPremium(stores);
  services.device.overrides.setState({ isForeground: false });
  services.device.setNow('2027-03-01T00:00:00Z');

  services.device.overrides.setState({ isForeground: true });

  expect(await waitForState(stores, (state) => !state.isPremium)).toMatchObject({
    isPremium: false,
  });
});

describe("the account's entitlement", () => {
  let stores;

  beforeEach(async () => {
    services.backend.handlers.getEntitlement = () => ACCOUNT_SUBSCRIPTION;
    services.auth.setUser(TEST_USER);
    stores = await openStores(services);
    await readRefreshedState(stores);
  });

  test('gives Premium to a device with no purchase', () => {
    expect(stores.entitlement.getState()).toMatchObject({ isPremium: true, isFromAccount: true });
  });

  test('holds across a restart while the server is unreachable', async () => {
    services.device.overrides.setState({ isOnline: false });
    expect((await readRefreshedState(await openStores(services))).isPremium).toBe(true);
  });

  test('holds when getEntitlement times out', async () => {
    simulateTimeout(services, 'getEntitlement');
    const { entitlement } = await readRefreshedState(stores);
    expect(entitlement).toMatchObject({ premium: true, source: 'cache' });
  });

  test('ends at sign-out', async () => {
    await signInTestUser(stores, null);
    expect((await readRefreshedState(stores)).isPremium).toBe(false);
  });
});

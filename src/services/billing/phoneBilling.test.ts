import { openURL } from 'expo-linking';

import { loadBillingModule } from '../../../modules/billing';
import { createPhoneBilling } from './phoneBilling';

jest.mock('../../../modules/billing');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'com.yonday.app' }));

const productId = 'yonday_premium_monthly';
const MONTHLY = { productId, title: 'Monthly', price: '2,99 €', period: 'P1M', offerToken: 'base' };
const OFFERS = [
  { ...MONTHLY, offerId: 'trial', offerToken: 'trial' },
  { ...MONTHLY, period: 'P1Y', offerToken: 'yearly' },
  MONTHLY,
];

const billing = createPhoneBilling();
let nativeModule;

function setPurchases(...purchases) {
  const defaults = {
    id: 'id',
    productId,
    token: 'token',
    state: 'active',
    purchasedAtMs: Date.parse('2026-10-31T10:00:00Z'),
    isFinished: true,
  };
  nativeModule.getPurchases.mockResolvedValue(
    purchases.map((fields) => ({ ...defaults, ...fields })),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-10T00:00:00Z') });
  nativeModule = {
    store: 'googlePlay',
    getProducts: jest.fn().mockResolvedValue(OFFERS),
    purchase: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn(),
    finishPurchase: jest.fn(),
  };
  loadBillingModule.mockReturnValue(nativeModule);
});

afterEach(() => jest.useRealTimers());

test("the plans are the monthly base plans, with the store's price text", async () => {
  expect(await billing.getPlans()).toEqual([{ productId, title: 'Monthly', price: '2,99 €' }]);
});

test('a purchase buys the offer that was listed', async () => {
  await billing.purchase(productId);
  expect(nativeModule.purchase).toHaveBeenCalledWith(productId, 'base');
});

test('an unknown product cannot be bought', async () => {
  await expect(billing.purchase('other')).rejects.toThrow('productId other');
});

test("the expiry is StoreKit's when it gives one", async () => {
  setPurchases({ expiresAtMs: Date.parse('2027-03-01T00:00:00Z') });
  expect(await billing.getEntitlement()).toEqual({
    premium: true,
    productId,
    expiresAt: '2027-03-01T00:00:00.000Z',
    source: 'store',
  });
});

test("a Google Play purchase's expiry is its next monthly anniversary", async () => {
  setPurchases({});
  expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-28T10:00:00.000Z');
});

test.each(['inactive', 'pending', 'unverified'])(
  'a purchase in state %s gives no Premium',
  async (state) => {
    setPurchases({ state });
    expect((await billing.getEntitlement()).premium).toBe(false);
  },
);

test('only completed, unfinished purchases are finished', async () => {
  setPurchases(
    { id: 'new', isFinished: false },
    { id: 'finished' },
    { id: 'pending', state: 'pending', isFinished: false },
  );
  await billing.getEntitlement();
  expect(nativeModule.finishPurchase.mock.calls).toEqual([['new']]);
});

test('a failed acknowledgement does not withhold Premium', async () => {
  setPurchases({ isFinished: false });
  nativeModule.finishPurchase.mockRejectedValue(new Error('Service disconnected'));
  expect((await billing.getEntitlement()).premium).toBe(true);
});

test('the proof is that of the active purchase', async () => {
  setPurchases({ token: 'old', state: 'inactive' }, { token: 'current' });
  expect(await billing.getPurchaseProof()).toEqual({ store: 'googlePlay', token: 'current' });
});

test.each([
  ['appStore', 'https://apps.apple.com/account/subscriptions'],
  ['googlePlay', 'https://play.google.com/store/account/subscriptions?package=com.yonday.app'],
])('managing a subscription opens the %s page', async (store, expectedUrl) => {
  nativeModule.store = store;
  await billing.manageSubscription();
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
